import { setAudioModeAsync, useAudioStream } from 'expo-audio';
import { useEffect, useRef } from 'react';

import type { MicrophoneProps } from '@/services/live/capture/types';
import { logger } from '@/utils/logger';
import { sleep } from '@/utils/sleep';
import { SOUND_RATE } from '@outdoor/contract/live-sound';
import { SECOND } from '@outdoor/contract/time';

const CHECK_MS = 1.5 * SECOND;

const allowRecording = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

export const Microphone = ({ sink }: MicrophoneProps) => {
  const heard = useRef(false);
  const { stream } = useAudioStream({
    sampleRate: SOUND_RATE,
    channels: 1,
    encoding: 'float32',
    // The hardware may overrule both the rate and the number of channels.
    onBuffer: ({ data, sampleRate, channels }) => {
      heard.current = true;
      const samples = new Float32Array(data);
      sink.sound(
        channels > 1 ? samples.filter((_, index) => index % channels === 0) : samples,
        sampleRate
      );
    },
  });

  useEffect(() => {
    const unmounted = new AbortController();
    const close = (): void => {
      try {
        stream.stop();
      } catch {
        // The hook has released the stream already, which stops it.
      }
    };
    const open = async (): Promise<void> => {
      close();
      sink.soundRestarted();
      await stream.start();
      // Starting puts iOS in a mode that silences all playback.
      if (unmounted.signal.aborted) close();
      else await allowRecording(true);
    };
    // After a phone call the stream goes quiet and reports nothing.
    const keepOpen = async (): Promise<void> => {
      while (!unmounted.signal.aborted) {
        if (!heard.current) await open().catch(error => logger.warn('No microphone', error));
        heard.current = false;
        await sleep(CHECK_MS, unmounted.signal);
      }
      await allowRecording(false);
    };
    keepOpen().catch(error => logger.warn('Sound mode not restored', error));
    return () => {
      unmounted.abort();
      close();
    };
  }, [sink, stream]);

  return null;
};
