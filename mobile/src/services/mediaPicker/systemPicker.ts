import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { logger } from '@/utils/logger';
import { FEED_LIMITS } from '@outdoor/contract/feed';
import { SECOND } from '@outdoor/contract/time';

import type { PickRequest, PickResult } from './types';

/** The picker reports a duration in seconds in a browser, and in milliseconds on phones. */
const DURATION_UNIT_MS = Platform.OS === 'web' ? SECOND : 1;

const FAILURES = {
  camera: 'The camera could not be used. Try again, or choose from the album.',
  album:
    'This item could not be opened. If it is kept in the cloud, connect to the internet and try again.',
};

export const resultOf = ({ assets }: ImagePickerResult): PickResult => {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // With limited album access, the type and name can be missing.
  const isVideo = asset.type ? asset.type === 'video' : !!asset.mimeType?.startsWith('video/');
  const durationMs = Math.round((asset.duration ?? 0) * DURATION_UNIT_MS);
  return {
    status: 'picked',
    media: {
      kind: isVideo ? 'video' : 'photo',
      uri: asset.uri,
      mime: asset.mimeType ?? (isVideo ? 'video/mp4' : 'image/jpeg'),
      durationMs: isVideo && durationMs > 0 && Number.isFinite(durationMs) ? durationMs : null,
    },
  };
};

const optionsFor = ({ kind, source, facing }: PickRequest): ImagePickerOptions => {
  const videos = kind === 'video' || (kind === 'any' && source === 'album');
  return {
    mediaTypes: kind === 'video' ? ['videos'] : videos ? ['images', 'videos'] : ['images'],
    cameraType: facing === 'front' ? CameraType.front : CameraType.back,
    videoMaxDuration: FEED_LIMITS.videoMs / SECOND,
    shouldDownloadFromNetwork: true,
  };
};

export const openSystemPicker = async (request: PickRequest): Promise<PickResult> => {
  const launch = request.source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    return resultOf(await launch(optionsFor(request)));
  } catch (error) {
    // Before Android 10, the camera also needs to write to the album.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied', permission: 'album' };
    }
    logger.warn('The picker failed', error);
    return { status: 'failed', message: FAILURES[request.source] };
  }
};
