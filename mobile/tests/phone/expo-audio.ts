import { useState } from 'react';

import { permission, system } from '../support/system';

export const setAudioModeAsync = async (mode: object) => void system.audioModes.push(mode);

export const createAudioPlayer = () => {
  const player = {
    loop: false,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener: () => undefined,
    remove: () => void (system.players = system.players.filter(other => other !== player)),
    release: () => undefined,
  };
  system.players.push(player);
  return player;
};

export const getRecordingPermissionsAsync = jest.fn(async () => permission(true, true));
export const requestRecordingPermissionsAsync = jest.fn(async () => permission(true, true));

interface SoundBuffer {
  data: ArrayBuffer;
  sampleRate: number;
  channels: number;
}

/** `deliver` is set while a stream is open. */
export const microphone = { deliver: null as ((buffer: SoundBuffer) => void) | null };

export const useAudioStream = ({ onBuffer }: { onBuffer: (buffer: SoundBuffer) => void }) => {
  const [stream] = useState(() => ({
    start: async () => void (microphone.deliver = onBuffer),
    stop: () => void (microphone.deliver = null),
  }));
  return { stream };
};
