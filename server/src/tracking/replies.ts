import type { Notice } from '@outdoor/contract/notices';
import { AFTER_END_MS } from '@outdoor/contract/reporting';
import { toIso } from '@outdoor/contract/time';
import type { CheckInReply } from '@outdoor/contract/tracking';

import { isSharing } from './next-position';
import { positionsIn } from './queries';
import type { Grant } from '../access/access';
import { isTeacher, isTrackedPupil, peopleIn } from '../access/visibility';
import type { Announcements } from '../announcements/service';
import type { Core } from '../core';
import { autoEndOf } from '../courses/views';
import type { NamedRequest } from '../help/queries';
import type { Help } from '../help/routes';
import { takesHelp } from '../help/service';

/** Tells a phone that has checked in what it must know now. */
export class Replies {
  constructor(
    private readonly core: Core,
    private readonly help: Help,
    private readonly announcements: Announcements
  ) {}

  /** `requests` are the course's unresolved ones; `notices`, those this phone has not confirmed. */
  async to(grant: Grant, requests: NamedRequest[], notices: Notice[]): Promise<CheckInReply> {
    const { course } = grant.roster;
    const now = this.core.clock.now();
    const asksForHelp =
      takesHelp(course, now) && requests.some(({ userId }) => userId === grant.viewer.userId);
    const announced = notices
      .filter(({ kind, courseId }) => kind === 'announcement' && courseId === course.id)
      .map(notice => notice.subjectId);

    return {
      status: course.status,
      serverTime: toIso(now),
      autoEndAt: toIso(autoEndOf(course)),
      shareLocation: isSharing(grant) || asksForHelp,
      keepCheckingIn:
        course.status === 'active' ||
        asksForHelp ||
        (isTeacher(grant.viewer) && (requests.length > 0 || (await this.awaitsPupils(grant, now)))),
      helpRequests: this.help.service.visibleTo(grant, requests),
      announcements: announced.length > 0 ? await this.announcements.byIds(grant, announced) : [],
      notices,
    };
  }

  /** A phone that has not heard of the end may still hold a call for help. */
  private async awaitsPupils({ roster }: Grant, now: number): Promise<boolean> {
    const { id, endedAt } = roster.course;
    if (endedAt === null || now >= endedAt + AFTER_END_MS) return false;
    const positions = await positionsIn(this.core.db, id);
    const heard = new Set(positions.filter(row => row.heardEnd).map(row => row.userId));
    return peopleIn(roster, isTrackedPupil).some(pupil => !heard.has(pupil.userId));
  }
}
