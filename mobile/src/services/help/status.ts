import { HELP_REPEAT_MS, type HelpRequest } from '@outdoor/contract/help';

export interface OwnHelp {
  /** A press that the server has not confirmed. */
  unsent?: { failed: boolean; refusal?: string };
  cancelling: boolean;
  request?: HelpRequest;
}

export interface OwnHelpStatus {
  tone: 'waiting' | 'answered' | 'alone';
  title: string;
  detail: string;
  canCancel: boolean;
}

const SENT = 'Help sent, the teacher is coming';
const FIND_ADULT = 'Find an adult near you.';

/** What the person who called is told. It says "sent" only of what the server has stored. */
export const describeOwnHelp = (
  { unsent, cancelling, request }: OwnHelp,
  serverNow: number
): OwnHelpStatus | null => {
  if (cancelling) {
    const detail = 'Your teachers are told as soon as there is a signal.';
    return { tone: 'waiting', title: 'Cancelling…', detail, canCancel: false };
  }
  const canCancel = request?.status !== 'acknowledged';
  if (unsent?.refusal || unsent?.failed) {
    const why = unsent.refusal ?? 'Keep this app open: it tries again every 10 seconds.';
    return { tone: 'alone', title: 'Help not sent yet', detail: `${FIND_ADULT} ${why}`, canCancel };
  }
  if (unsent) {
    const detail = 'If this takes long, find an adult near you.';
    return { tone: 'waiting', title: 'Sending your call for help…', detail, canCancel };
  }
  if (!request) return null;
  if (request.status === 'acknowledged') {
    const detail = `${request.ackByName ?? 'A teacher'} has answered. Stay where you are if it is safe.`;
    return { tone: 'answered', title: SENT, detail, canCancel };
  }
  if (request.responderCount === 0) {
    const detail = 'This course has no other teacher, so nobody was alerted. Phone for help.';
    return { tone: 'alone', title: 'No teacher to alert', detail, canCancel };
  }
  if (serverNow - Date.parse(request.waitingSince) >= HELP_REPEAT_MS) {
    return {
      tone: 'alone',
      title: SENT,
      detail: `Nobody has answered yet. ${FIND_ADULT}`,
      canCancel,
    };
  }
  const reached = request.reachedAt ? 'It reached a teacher’s phone. ' : '';
  return { tone: 'waiting', title: SENT, detail: `${reached}Waiting for an answer.`, canCancel };
};
