import { CLASS_LIST_MAX_CHARACTERS, schoolAccountsApi } from '@outdoor/contract/school-accounts';

import type { Core } from '../core';
import { SchoolAccounts } from './service';

// A character takes up to four bytes.
const LIST_BODY = { bodyLimit: 4 * CLASS_LIST_MAX_CHARACTERS };

export const installSchoolAccounts = (core: Core): void => {
  const { route } = core;
  const accounts = new SchoolAccounts(core);

  route(
    schoolAccountsApi.preview,
    ({ actor, params, body }) => accounts.preview(actor, params.id, body.text),
    LIST_BODY
  );
  route(
    schoolAccountsApi.create,
    async ({ actor, params, body }) => ({
      items: await accounts.create(actor, params.id, body),
    }),
    LIST_BODY
  );
  route(schoolAccountsApi.resetPassword, ({ actor, params }) =>
    accounts.resetPassword(actor, params.id, params.userId)
  );
};
