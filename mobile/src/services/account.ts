import { logger } from '@/utils/logger';
import { accountsApi, type ProfileChange } from '@outdoor/contract/accounts';

import { call } from './api/client';
import { forgetSession, updateAccount } from './api/credentials';
import { discardDraftsOf } from './feed/drafts';
import { sendQueue } from './queue/queue';

export const changeProfile = async (body: ProfileChange): Promise<void> =>
  updateAccount(await call(accountsApi.updateMe, { body }));

/** Drafts and unsent items outlive a sign-out, but not the account that they belong to. */
export const deleteAccount = async (userId: string): Promise<void> => {
  await call(accountsApi.deleteMe, {});
  await Promise.all([
    ...sendQueue.view.getState().items.map(({ id }) => sendQueue.discard(id)),
    discardDraftsOf(userId),
  ]).catch(error => logger.warn('Unsent items not erased', error));
  await forgetSession();
};
