import type { z } from 'zod';

import { logger } from '@/utils/logger';
import {
  accountsApi,
  type passwordChangeSchema,
  type ProfileChange,
} from '@outdoor/contract/accounts';

import { call } from './api/client';
import { forgetSession, updateAccount } from './api/credentials';
import { isRefusal, OfflineError } from './api/errors';
import { discardDraftsOf } from './feed/drafts';
import { sendQueue } from './queue/queue';

type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const changeProfile = async (body: ProfileChange): Promise<void> =>
  updateAccount(await call(accountsApi.updateMe, { body }));

/** Makes one change however often it is tried, since an unanswered attempt may have been stored. */
export const passwordChanger = (): ((change: PasswordChange) => Promise<void>) => {
  let unanswered: string | undefined;
  return async body => {
    try {
      await call(accountsApi.changePassword, { body });
    } catch (error) {
      if (error instanceof OfflineError) unanswered ??= body.newPassword;
      if (!isRefusal(error) || error.field !== 'currentPassword' || !unanswered) throw error;
      await call(accountsApi.changePassword, { body: { ...body, currentPassword: unanswered } });
    }
  };
};

/** Drafts and unsent items outlive a sign-out, but not the account that they belong to. */
export const deleteAccount = async (userId: string): Promise<void> => {
  await call(accountsApi.deleteMe, {});
  await Promise.all([
    ...sendQueue.view.getState().items.map(({ id }) => sendQueue.discard(id)),
    discardDraftsOf(userId),
  ]).catch(error => logger.warn('Unsent items not erased', error));
  await forgetSession();
};
