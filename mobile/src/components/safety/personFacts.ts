import { accuracyOf, SIGNAL_LOOKS } from '@/components/map/signalLook';
import type { IconName, Tone } from '@/components/ui';
import type { BoardEntry } from '@/services/safety/board';
import type { Person } from '@/services/safety/people';
import { formatAge } from '@/utils/format';
import { formatHeading } from '@/utils/formatHeading';
import type { CourseStatus } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';
import type { HelpRequest } from '@outdoor/contract/help';
import { WARNING_LABELS, type WarningKind } from '@outdoor/contract/safety';

interface Flag {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** All that one row shows, as plain values that are cheap to compare. */
export interface PersonFacts {
  id: string;
  name: string;
  avatarUrl: string | null;
  groupColor?: string;
  lines: string[];
  flags: Flag[];
  /** From 0 to 1. */
  battery: number | null;
}

const WARNING_ICONS: Record<WarningKind, IconName> = {
  silent: 'cloud-offline',
  low_battery: 'battery-dead',
  far_from_group: 'walk',
  outside_boundary: 'exit',
};

const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const groupLabel = ({ role, group, isMe }: Person): string =>
  joined(isMe ? 'You' : role === 'teacher' && 'Teacher', group?.name);

const helpFlags = (help: HelpRequest | null | undefined): Flag[] => {
  if (!help) return [];
  const answered = `${help.ackByName ?? 'A teacher'} is on the way`;
  const label = help.status === 'open' ? 'Needs help' : answered;
  return [{ label, tone: 'danger', icon: 'alert-circle' }];
};

export const personFacts = (
  person: Person,
  help: HelpRequest | null | undefined,
  here: Point | null,
  now: number
): PersonFacts => {
  const { position, contact, state } = person;
  const { label, tone, icon } = SIGNAL_LOOKS[state];
  const attending = state !== 'not_attending';
  const contactApart = attending && contact && (!position || state === 'position_old');
  return {
    id: person.id,
    name: person.name,
    avatarUrl: person.avatarUrl,
    groupColor: person.group?.color,
    lines: [
      joined(groupLabel(person), position && here && !person.isMe && formatHeading(here, position)),
      joined(
        state === 'live' && label,
        position && formatAge(position.at, now),
        position && accuracyOf(position)
      ),
      joined(contactApart && `Last contact ${formatAge(contact.lastContactAt, now)}`),
    ].filter(Boolean),
    flags: [...helpFlags(help), ...(state === 'live' ? [] : [{ label, tone, icon }])],
    battery: attending ? (contact?.battery ?? null) : null,
  };
};

/** Outside the outing nobody is expected to share, so a row says only who they are. */
const plainFacts = ({ id, name, person, help, attendance }: BoardEntry): PersonFacts => ({
  id,
  name,
  avatarUrl: person?.avatarUrl ?? null,
  groupColor: person?.group?.color,
  lines: [person ? groupLabel(person) : 'No phone'].filter(Boolean),
  flags: [
    ...helpFlags(help),
    ...(attendance === 'not_attending' ? [SIGNAL_LOOKS[attendance]] : []),
  ],
  battery: null,
});

export const entryFacts = (
  entry: BoardEntry,
  { status, here, now }: { status: CourseStatus; here: Point | null; now: number }
): PersonFacts => {
  const { person, attendance, warnings, obstacles } = entry;
  const facts =
    person && status === 'active' ? personFacts(person, entry.help, here, now) : plainFacts(entry);
  const ready =
    status === 'draft' &&
    person?.isMe === false &&
    attendance !== 'not_attending' &&
    !obstacles.length;

  const flags: Flag[] = [
    ...(attendance === 'missing'
      ? [{ label: 'Missing', tone: 'danger', icon: 'help-circle' } as const]
      : []),
    ...facts.flags,
    ...warnings.map((kind): Flag => ({
      label: WARNING_LABELS[kind],
      tone: 'warning',
      icon: WARNING_ICONS[kind],
    })),
    ...obstacles.map((label): Flag => ({ label, tone: 'warning', icon: 'warning' })),
    ...(ready ? [{ label: 'Ready', tone: 'success', icon: 'checkmark' } as const] : []),
  ];
  // Silence is both a state and a warning.
  return { ...facts, flags: [...new Map(flags.map(flag => [flag.label, flag])).values()] };
};
