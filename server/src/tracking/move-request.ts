import { advance, type TimedFix } from './fix-rules';
import { helpLock, readRequest, reviseRequest, type NamedRequest } from '../help/queries';
import { exclusively } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';

/** Gives the help request if these fixes moved it. */
export const moveRequest = (
  db: Db,
  { id, userId }: NamedRequest,
  fixes: TimedFix[]
): Promise<NamedRequest | undefined> =>
  exclusively(db, helpLock(userId), async trx => {
    const { lat, lng, accuracyM, fixAt, resolvedAt } = await readRequest(trx, id);
    const known = lat !== null && lng !== null && fixAt !== null;
    const shown = known ? { lat, lng, accuracyM: accuracyM ?? Infinity, at: fixAt } : undefined;
    const next = advance(shown, fixes);
    if (!next || next === shown || resolvedAt !== null) return undefined;
    const place = { lat: next.lat, lng: next.lng, accuracyM: next.accuracyM, fixAt: next.at };
    await reviseRequest(trx, id, place).execute();
    return readRequest(trx, id);
  });
