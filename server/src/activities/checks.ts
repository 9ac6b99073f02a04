import type { Attempt } from '@outdoor/contract/activities';
import { distanceM, type Point } from '@outdoor/contract/geo';
import { STALE_AFTER_MS } from '@outdoor/contract/signal';

import { findPost } from '../feed/queries';
import type { Db } from '../infra/database/tables';
import type { TaskRow } from '../infra/database/tables/activities';
import { conflict, invalid } from '../infra/errors';
import { fixOf, positionsOf } from '../tracking/queries';

/** A position may be this rough, or as rough as the place is wide. */
const USABLE_ACCURACY_M = 50;

interface Claim {
  task: TaskRow;
  attempt: Attempt;
  pupilId: string;
  /** On the server's clock. */
  madeAt: number;
}

/** Unicode gives these letters no separate accent to remove, and phones curl apostrophes. */
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', '’': "'", '‘': "'" };

/** Only Latin, Greek and Cyrillic accents go: in kana or Thai, a mark makes another word. */
const plain = (answer: string): string =>
  answer
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđ’‘]/g, letter => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, ' ');

const checkAnswer = ({ task, attempt }: Claim): void => {
  if (!attempt.answer) throw invalid('answer', 'Answer is required');
  if (plain(attempt.answer) !== plain(task.answer ?? '')) {
    throw conflict('wrong_answer', 'That is not the answer. Try again.', 'answer');
  }
};

const positionFor = async (db: Db, claim: Claim): Promise<Point & { accuracyM: number }> => {
  const { lat, lng, accuracyM } = claim.attempt;
  if (typeof lat === 'number' && typeof lng === 'number') {
    return { lat, lng, accuracyM: accuracyM ?? 0 };
  }
  const [row] = await positionsOf(db, [{ courseId: claim.task.courseId, userId: claim.pupilId }]);
  const known = fixOf(row);
  if (known && Math.abs(claim.madeAt - known.at) <= STALE_AFTER_MS) return known;
  throw conflict('no_position', 'Your position is not known. Turn on location and try again.');
};

const checkPlace = async (db: Db, claim: Claim): Promise<void> => {
  const { lat, lng, radiusM } = claim.task;
  if (lat === null || lng === null || radiusM === null) throw new Error('The task has no place');
  const position = await positionFor(db, claim);
  if (position.accuracyM > Math.max(USABLE_ACCURACY_M, radiusM)) {
    throw conflict('position_rough', 'Your position is too rough. Try again under open sky.');
  }
  if (distanceM(position, { lat, lng }) > radiusM + position.accuracyM) {
    throw conflict('too_far', 'You are not there yet. Get closer and try again.');
  }
};

const checkPhoto = async (db: Db, { task, attempt, pupilId }: Claim): Promise<void> => {
  const post = attempt.postId ? await findPost(db, attempt.postId) : undefined;
  if (post?.type !== 'photo' || post.authorId !== pupilId || post.courseId !== task.courseId) {
    throw invalid('postId', 'This task needs a photo that you posted in this course.');
  }
};

/** Throws the reason, in words for the pupil, unless the attempt does what the task asks. */
export const checkClaim = async (db: Db, claim: Claim): Promise<void> => {
  if (claim.task.kind === 'question') return checkAnswer(claim);
  return claim.task.kind === 'place' ? checkPlace(db, claim) : checkPhoto(db, claim);
};
