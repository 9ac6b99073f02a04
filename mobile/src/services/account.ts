import { logger } from '@/utils/logger';
import { accountsApi, type ProfileChange } from '@outdoor/contract/accounts';

import { call } from './api/client';
import { forgetSession, updateAccount } from './api/credentials';
import { sendQueue } from './queue/queue';

export const changeProfile = async (body: ProfileChange): Promise<void> =>
  updateAccount(await call(accountsApi.updateMe, { body }));

/** What waits in the queue outlives a sign-out, but not the account that it belongs to. */
export const deleteAccount = async (): Promise<void> => {
  await call(accountsApi.deleteMe, {});
  await Promise.all(sendQueue.view.getState().items.map(({ id }) => sendQueue.discard(id))).catch(
    error => logger.warn('Unsent items not erased', error)
  );
  await forgetSession();
};
