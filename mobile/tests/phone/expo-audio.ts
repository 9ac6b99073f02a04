import { permission, system } from '../support/system';

export const setAudioModeAsync = async (mode: object) => void system.audioModes.push(mode);

export const createAudioPlayer = () => {
  const player = {
    loop: false,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    seekTo: async () => undefined,
  };
  system.players.push(player);
  return player;
};

export const getRecordingPermissionsAsync = jest.fn(async () => permission(true, true));
export const requestRecordingPermissionsAsync = jest.fn(async () => permission(true, true));
