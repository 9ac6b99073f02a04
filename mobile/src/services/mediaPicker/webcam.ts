import { create } from 'zustand';

import { stillOf } from '@/utils/stillOf';

import type { PickedMedia, PickRequest, PickResult } from './types';

export interface WebcamSession {
  stream: MediaStream;
  kind: 'photo' | 'video';
  mirrored: boolean;
  /** Releases the camera, and answers whoever asked for it. */
  finish: (result: PickResult) => void;
}

/** `WebcamSheet` shows the session that is open. */
export const useWebcamStore = create<{ session: WebcamSession | null }>(() => ({ session: null }));

const RECORDING_TYPES = ['video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm'];

export const WEBCAM_FAILED: PickResult = {
  status: 'failed',
  message: 'The camera is not available. Close other apps that use it, or choose from the album.',
};

const refusalOf = async (error: unknown, withSound: boolean): Promise<PickResult> => {
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotFoundError') {
    const device = withSound ? 'camera with a microphone' : 'camera';
    return { status: 'failed', message: `No ${device} was found. Choose from the album instead.` };
  }
  if (name !== 'NotAllowedError') return WEBCAM_FAILED;
  const camera = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  const permission = withSound && camera?.state === 'granted' ? 'microphone' : 'camera';
  return { status: 'denied', permission };
};

export const openWebcam = async (request: PickRequest): Promise<PickResult> => {
  const kind = request.kind === 'video' ? 'video' : 'photo';
  const facingMode = request.facing === 'front' ? 'user' : 'environment';
  let stream: MediaStream;
  try {
    stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: { ideal: 1280 }, height: { ideal: 720 } },
      audio: kind === 'video',
    });
  } catch (error) {
    return refusalOf(error, kind === 'video');
  }
  useWebcamStore.getState().session?.finish({ status: 'cancelled' });
  return new Promise(resolve => {
    const finish = (result: PickResult): void => {
      stream.getTracks().forEach(track => track.stop());
      useWebcamStore.setState(({ session }) =>
        session?.stream === stream ? { session: null } : {}
      );
      resolve(result);
    };
    useWebcamStore.setState({ session: { stream, kind, mirrored: facingMode === 'user', finish } });
  });
};

const picked = (blob: Blob, media: Omit<PickedMedia, 'uri' | 'mime'>): PickResult => ({
  status: 'picked',
  media: { ...media, uri: URL.createObjectURL(blob), mime: blob.type.replace(/;.*/, '') },
});

export const takeStill = async (video: HTMLVideoElement): Promise<PickResult> => {
  const still = await stillOf(video, 0.92);
  return still ? picked(still, { kind: 'photo', durationMs: null }) : WEBCAM_FAILED;
};

/** Records until the returned function is called, or the camera goes away. */
export const record = ({ stream, finish }: WebcamSession): (() => void) => {
  const mimeType = RECORDING_TYPES.find(type => MediaRecorder.isTypeSupported(type));
  const recorder = new MediaRecorder(stream, { mimeType, videoBitsPerSecond: 2_000_000 });
  const startedAt = performance.now();
  recorder.ondataavailable = ({ data }) => {
    const durationMs = Math.round(performance.now() - startedAt);
    finish(data.size ? picked(data, { kind: 'video', durationMs }) : WEBCAM_FAILED);
  };
  recorder.start();
  return () => recorder.stop();
};
