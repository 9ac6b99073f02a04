import { useEffect } from 'react';

import { withDevice } from '@/services/live/capture/browserRecorder';
import type { MicrophoneProps } from '@/services/live/capture/types';
import { SOUND_RATE } from '@outdoor/contract/live-sound';

const WORKLET_PATH = '/app/microphone-worklet.js';

/** A browser's filters are made for calls, and would remove a river or birdsong as noise. */
const UNFILTERED = { echoCancellation: false, noiseSuppression: false, channelCount: 1 };

export const Microphone = ({ sink }: MicrophoneProps) => {
  useEffect(
    () =>
      withDevice({ audio: UNFILTERED }, sink, async (stream, signal) => {
        const context = new AudioContext({ sampleRate: SOUND_RATE });
        signal.addEventListener('abort', () => void context.close());
        await context.audioWorklet.addModule(WORKLET_PATH);
        const node = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0 });
        node.port.onmessage = ({ data }) => sink.sound(data, context.sampleRate);
        sink.soundRestarted();
        context.createMediaStreamSource(stream).connect(node);
      }),
    [sink]
  );
  return null;
};
