import { randomCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import { keptSecret } from '../infra/secrets';
import type { Settings } from '../infra/settings';

const STAFF_CODE_LENGTH = 10;

export const staffCodeOf = async (db: Db, settings: Settings): Promise<string> =>
  settings.staffCode ?? keptSecret(db, 'staff-code', () => randomCode(STAFF_CODE_LENGTH));
