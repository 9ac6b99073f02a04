import { call } from '@/services/api/client';
import { updateAccount } from '@/services/api/credentials';
import { currentUser } from '@/store/sessionStore';
import { parentsApi } from '@outdoor/contract/parents';

import { refreshFamilies } from './cache';

export const requestLink = (childCode: string): Promise<void> =>
  call(parentsApi.request, { body: { childCode } }).then(refreshFamilies);

export const confirmLink = (id: string): Promise<void> =>
  call(parentsApi.confirm, { params: { id } }).then(refreshFamilies);

export const revokeLink = (id: string): Promise<void> =>
  call(parentsApi.revoke, { params: { id } }).then(refreshFamilies);

export const replaceLinkCode = async (pupilId: string): Promise<void> => {
  const { linkCode } = await call(parentsApi.replaceLinkCode, { params: { id: pupilId } });
  const user = currentUser();
  if (user?.id === pupilId) await updateAccount({ ...user, linkCode });
  await refreshFamilies();
};
