import { logger } from '@/utils/logger';
import { sleep } from '@/utils/sleep';
import { stillOf } from '@/utils/stillOf';

import type { CaptureSettings, CaptureSink } from './types';

const H264 = 'video/mp4;codecs=avc1.42E01F';

/** Starts one clip, and returns the function that ends it. */
const startClip = (stream: MediaStream, bitrate: number, sink: CaptureSink): (() => void) => {
  const recorder = new MediaRecorder(stream, { mimeType: H264, videoBitsPerSecond: bitrate });
  recorder.start();
  return () => {
    const endedAt = performance.now();
    recorder.ondataavailable = ({ data }) => {
      if (data.size === 0) return;
      data.arrayBuffer().then(
        bytes => sink.clip(bytes, endedAt),
        error => logger.warn('Clip not read', error)
      );
    };
    recorder.stop();
  };
};

/** Records clips until `signal` fires. Each starts before the last stops, so no frame is lost. */
export const recordClips = async (
  stream: MediaStream,
  currentSettings: () => CaptureSettings,
  sink: CaptureSink,
  signal: AbortSignal
): Promise<void> => {
  let endClip: (() => void) | null = null;
  let height: number | undefined;
  while (!signal.aborted) {
    const { quality, clipMs } = currentSettings();
    if (quality && quality.height !== height) {
      // A recorder cannot change its size, so here the last clip has to end first.
      endClip?.();
      endClip = null;
      height = quality.height;
      await stream.getVideoTracks()[0]?.applyConstraints({ height, frameRate: 30 });
      continue;
    }
    const endLast = endClip;
    endClip = quality && startClip(stream, quality.bitrate, sink);
    endLast?.();
    await sleep(clipMs, signal);
  }
  endClip?.();
};

export const sendPoster = async (preview: HTMLVideoElement, sink: CaptureSink): Promise<void> => {
  const still = await stillOf(preview, 0.7);
  if (still) sink.poster(await still.arrayBuffer());
};

/** Opens a camera or microphone for `capture`. The returned function releases it. */
export const withDevice = (
  device: MediaStreamConstraints,
  sink: CaptureSink,
  capture: (stream: MediaStream, released: AbortSignal) => Promise<void>
): (() => void) => {
  const released = new AbortController();
  const open = async (): Promise<void> => {
    const stream = await navigator.mediaDevices.getUserMedia(device);
    const close = (): void => stream.getTracks().forEach(track => track.stop());
    if (released.signal.aborted) return close();
    released.signal.addEventListener('abort', close);
    await capture(stream, released.signal);
  };
  open().catch((error: unknown) => {
    if (released.signal.aborted) return;
    logger.warn('Capture failed', error);
    sink.failed();
  });
  return () => released.abort();
};
