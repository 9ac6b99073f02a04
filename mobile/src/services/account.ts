import { logger } from '@/utils/logger';
import { accountsApi, type ProfileChange, type User } from '@outdoor/contract/accounts';
import { parentsApi } from '@outdoor/contract/parents';

import { call } from './api/client';
import { forgetSession, updateAccount } from './api/credentials';
import { sendQueue } from './queue/queue';

export const changeProfile = async (body: ProfileChange): Promise<void> =>
  updateAccount(await call(accountsApi.updateMe, { body }));

export const replaceOwnLinkCode = async (user: User): Promise<void> => {
  const { linkCode } = await call(parentsApi.replaceLinkCode, { params: { id: user.id } });
  await updateAccount({ ...user, linkCode });
};

/** What waits in the queue outlives a sign-out, but not the account that it belongs to. */
export const deleteAccount = async (): Promise<void> => {
  await call(accountsApi.deleteMe, {});
  await Promise.all(sendQueue.view.getState().items.map(({ id }) => sendQueue.discard(id))).catch(
    error => logger.warn('Unsent items not erased', error)
  );
  await forgetSession();
};
