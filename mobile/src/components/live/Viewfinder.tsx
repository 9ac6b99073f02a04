import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { recordClips, type PhoneCamera } from '@/services/live/capture/phoneRecorder';
import type { CaptureSettings, ViewfinderProps } from '@/services/live/capture/types';
import { sleep } from '@/utils/sleep';
import { SECOND } from '@outdoor/contract/time';

/** The longest waits for `onCameraReady`. After a change of props, iOS never sends it again. */
const OPENING_MS = 4 * SECOND;
const CHANGING_MS = 0.6 * SECOND;

const setupOf = ({ facing, quality }: CaptureSettings) => ({ facing, bitrate: quality?.bitrate });

export const Viewfinder = ({ settings, sink }: ViewfinderProps) => {
  const view = useRef<CameraView>(null);
  const ready = useRef(new AbortController());
  // Android rebuilds its camera for a new bitrate, so the recorder decides when these change.
  const [setup, setSetup] = useState(() => setupOf(settings));
  const [generation, setGeneration] = useState(0);
  const currentSettings = useEffectEvent(() => settings);

  useEffect(() => {
    const unmounted = new AbortController();
    let applied = setupOf(currentSettings());
    let patienceMs = OPENING_MS;
    const expectReady = (withinMs: number): void => {
      ready.current = new AbortController();
      patienceMs = withinMs;
    };
    const camera: PhoneCamera = {
      prepare: async wanted => {
        const next = setupOf(wanted);
        if (next.facing !== applied.facing || next.bitrate !== applied.bitrate) {
          expectReady(CHANGING_MS);
          setSetup((applied = next));
        }
        if (!ready.current.signal.aborted) await sleep(patienceMs, ready.current.signal);
        ready.current.abort();
        return view.current;
      },
      restart: () => {
        expectReady(OPENING_MS);
        setGeneration(count => count + 1);
      },
    };
    void recordClips(camera, () => currentSettings(), sink, unmounted.signal);
    return () => {
      unmounted.abort();
      ready.current.abort();
    };
  }, [sink]);

  // A flip does not wait for the clip to run out.
  useEffect(() => {
    if (settings.facing !== setup.facing) view.current?.stopRecording();
  }, [settings.facing, setup.facing]);

  return (
    <CameraView
      key={generation}
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      mute
      facing={setup.facing}
      videoQuality="480p"
      videoBitrate={setup.bitrate}
      // Stabilisation holds frames back, which would put the picture behind the sound.
      videoStabilizationMode="off"
      onCameraReady={() => ready.current.abort()}
      onMountError={sink.failed}
    />
  );
};
