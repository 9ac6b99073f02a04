import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getPendingResultAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { holdAlertSounds } from '@/services/notifications/microphone';
import { currentUser } from '@/store/sessionStore';
import { logger } from '@/utils/logger';

import { openSystemPicker, resultOf } from './systemPicker';
import type { PickPermission, PickRequest, PickResult } from './types';

export type * from './types';

/** The note is written for one account, so that nobody gets a photo that another took. */
const noteKey = (): string => `picker:${currentUser()?.id}`;

/** Android films in its camera app. iOS does so inside ours, with our microphone and audio session. */
const usesOurMicrophone = ({ source, kind }: PickRequest): boolean =>
  source === 'camera' && kind === 'video' && Platform.OS === 'ios';

/** The album needs none: the system's own picker hands over just what was chosen. */
const missingPermission = async (request: PickRequest): Promise<PickPermission | null> => {
  if (request.source === 'album') return null;
  if (!(await requestCameraPermissionsAsync()).granted) return 'camera';
  const needsMicrophone = usesOurMicrophone(request);
  if (needsMicrophone && !(await requestRecordingPermissionsAsync()).granted) return 'microphone';
  return null;
};

const warn = (error: unknown): null => {
  logger.warn('The picker could not keep track of its work', error);
  return null;
};

/** Opens the camera or the album. Every outcome is a result: it never rejects. */
export const pickMedia = async (request: PickRequest): Promise<PickResult> => {
  const key = noteKey();
  // The camera hides a teacher's alarm screen, so their sound stays.
  const keepsQuiet = usesOurMicrophone(request) && currentUser()?.role !== 'teacher';
  const releaseSounds = keepsQuiet ? holdAlertSounds() : undefined;
  try {
    const permission = await missingPermission(request).catch(warn);
    if (permission) return { status: 'denied', permission };
    await AsyncStorage.setItem(key, request.purpose).catch(warn);
    return await openSystemPicker(request);
  } finally {
    releaseSounds?.();
    await AsyncStorage.removeItem(key).catch(warn);
  }
};

/** What the picker was open for when the system ended the app, if it did. Ask at launch. */
export const interruptedPurpose = (): Promise<string | null> =>
  AsyncStorage.getItem(noteKey()).catch(warn);

/** The outcome of an interrupted pick, once. Null when there was none for this purpose. */
export const recoverPick = async (purpose: string): Promise<PickResult | null> => {
  if ((await interruptedPurpose()) !== purpose) return null;
  await AsyncStorage.removeItem(noteKey()).catch(warn);
  const pending = await getPendingResultAsync().catch(warn);
  return pending && 'assets' in pending
    ? resultOf(pending)
    : { status: 'failed', message: 'The app was closed before it got your picture. Try again.' };
};
