import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { View } from 'react-native';

export interface CameraProps {
  facing?: string;
  videoBitrate?: number;
  onCameraReady?: () => void;
  onMountError?: () => void;
  ref?: Ref<unknown>;
}

type Recorder = (options: { maxDuration: number; codec?: string }) => Promise<{ uri: string }>;

const untouched = () => ({
  /** The props of the camera that is open now. */
  open: null as CameraProps | null,
  denied: [] as string[],
  /** What `recordAsync` does. By default it never ends. */
  record: (() => new Promise(() => undefined)) as Recorder,
  stopRecording: () => undefined as void,
});

export const camera = untouched();
export const resetCamera = () => void Object.assign(camera, untouched());

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: !camera.denied.includes('camera') }),
  requestMicrophonePermissionsAsync: async () => ({
    granted: !camera.denied.includes('microphone'),
  }),
};

export const CameraView = ({ ref, ...props }: CameraProps) => {
  const onReady = useRef(props.onCameraReady);
  useImperativeHandle(ref, () => ({
    recordAsync: (options: Parameters<Recorder>[0]) => camera.record(options),
    stopRecording: () => camera.stopRecording(),
  }));
  useEffect(() => {
    camera.open = props;
    return () => void (camera.open = null);
  });
  useEffect(() => onReady.current?.(), []);
  return <View testID="camera" />;
};
