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
    const { lat, lng, accuracyM, fixAt, resolvedAt, ...request } = await readRequest(trx, id);
    // The account may have been deleted since these fixes arrived, and the place erased with it.
    if (resolvedAt !== null || request.userId === null) return undefined;
    const known = lat !== null && lng !== null && fixAt !== null;
    const shown = known ? { lat, lng, accuracyM: accuracyM ?? Infinity, at: fixAt } : undefined;
    const next = advance(shown, fixes);
    if (!next || next === shown) return undefined;
    const place = { lat: next.lat, lng: next.lng, accuracyM: next.accuracyM, fixAt: next.at };
    await reviseRequest(trx, id, place).execute();
    return readRequest(trx, id);
  });
