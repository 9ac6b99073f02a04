import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';

import { dropCameraClips, dropScratchFile } from '@/services/scratchFiles';
import { logger } from '@/utils/logger';
import { sleep } from '@/utils/sleep';
import { SECOND } from '@outdoor/contract/time';

import { withoutPadding } from './padding';
import type { CaptureSettings, CaptureSink } from './types';

export interface PhoneCamera {
  /** Applies the settings if they are new, and resolves once the camera can record. */
  prepare(settings: CaptureSettings): Promise<Pick<CameraView, 'recordAsync'> | null>;
  /** Replaces a camera that has stopped answering. */
  restart(): void;
}

/** No event marks a clip's last frame. It is taken to be this long before the file is closed. */
const CLOSING_MS = 50;
/** On iOS, a recording that the camera cannot start never settles. */
const PATIENCE_MS = 4 * SECOND;
const RETRY_MS = SECOND / 4;
const MOST_FAILURES = 5;

const takeFile = (uri: string): Promise<Uint8Array<ArrayBuffer>> =>
  new File(uri).bytes().finally(() => dropScratchFile(uri));

const posterOf = async (uri: string): Promise<ArrayBuffer> => {
  // expo-video could make one too, but any player of its resets the microphone's audio session.
  const { firstFrameOf } = await import('@/services/feed/video');
  return (await takeFile(await firstFrameOf(uri))).buffer;
};

/** Records clips back to back until `signal` fires. Settings change only between two clips. */
export const recordClips = async (
  camera: PhoneCamera,
  currentSettings: () => CaptureSettings,
  sink: CaptureSink,
  signal: AbortSignal
): Promise<void> => {
  let needsPoster = true;
  signal.addEventListener('abort', dropCameraClips);

  const deliver = async (uri: string): Promise<void> => {
    const endedAt = performance.now() - CLOSING_MS;
    if (signal.aborted) return dropScratchFile(uri);
    if (needsPoster) {
      needsPoster = false;
      await posterOf(uri).then(sink.poster, error => logger.warn('No poster', error));
    }
    const bytes = await takeFile(uri);
    if (!signal.aborted) sink.clip(withoutPadding(bytes), endedAt);
  };

  const record = async (view: Pick<CameraView, 'recordAsync'>, clipMs: number) => {
    // Without a codec, iOS records HEVC and ignores the bitrate.
    const clip = await view.recordAsync({ maxDuration: clipMs / SECOND, codec: 'avc1' });
    if (!clip) throw new Error('The camera gave no file');
    // The next clip starts while this one is read.
    deliver(clip.uri).catch(error => logger.warn('Clip not read', error));
    return true;
  };

  for (let failures = 0; !signal.aborted;) {
    const settings = currentSettings();
    const view = await camera.prepare(settings);
    if (signal.aborted) return;
    if (!settings.quality) {
      await sleep(RETRY_MS, signal);
      continue;
    }
    const watchdog = new AbortController();
    const callOff = (): void => watchdog.abort();
    signal.addEventListener('abort', callOff);
    const recorded = await Promise.race([
      view && record(view, settings.clipMs).catch(() => false),
      sleep(settings.clipMs + PATIENCE_MS, watchdog.signal),
    ]);
    signal.removeEventListener('abort', callOff);
    callOff();
    failures = recorded ? 0 : failures + 1;
    if (recorded || signal.aborted) continue;
    if (failures >= MOST_FAILURES) return sink.failed();
    // A clip that was cut off for a flip fails if it had no frame yet; that needs no new camera.
    if (failures > 1 || recorded === undefined) camera.restart();
    await sleep(RETRY_MS, signal);
  }
};
