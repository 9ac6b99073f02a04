import { call, type CallOptions } from '@/services/api/client';
import { ingestApi } from '@outdoor/contract/live';

import type { SoundRun } from './soundTrack';

/** Where a host's media goes. */
export interface Ingest {
  clip(bytes: ArrayBuffer, endMs: number, signal: AbortSignal): Promise<{ durationMs: number }>;
  sound(run: SoundRun, noPictureBeforeMs: number, signal: AbortSignal): Promise<void>;
  poster(bytes: ArrayBuffer, signal: AbortSignal): Promise<void>;
}

export const ingestFor = (id: string, ownerId: string): Ingest => {
  const params = { id };
  const binary = (data: ArrayBuffer, signal: AbortSignal): CallOptions => ({
    data,
    signal,
    ownerId,
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  return {
    clip: (bytes, endMs, signal) =>
      call(ingestApi.clip, { params, query: { endMs } }, binary(bytes, signal)),
    sound: ({ firstSample, samples }, noPictureBeforeMs, signal) => {
      const query = { firstSample, noPictureBeforeMs };
      return call(ingestApi.sound, { params, query }, binary(samples.buffer, signal));
    },
    poster: (bytes, signal) => call(ingestApi.poster, { params }, binary(bytes, signal)),
  };
};
