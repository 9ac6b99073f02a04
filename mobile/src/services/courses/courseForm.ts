import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  courseChangeSchema,
  GROUP_COLORS,
  groupInputSchema,
  meetingPointSchema,
  type Course,
  type CourseChange,
  type GroupInput,
} from '@outdoor/contract/courses';

import { scheduleFrom, scheduleOf, timesOf } from './schedule';

const rules = courseChangeSchema.required().shape;

export const scheduleSchema = z
  .object({ date: z.string(), start: z.string(), end: z.string() })
  .refine(({ date }) => rules.date.safeParse(date).success, 'Choose a date')
  .refine(({ start, end }) => start && end, 'Choose a start time and an end time')
  .refine(({ start, end }) => start !== end, 'The end must be later than the start');

/** Whole metres, as people type them: "1,500", "1 500 m". */
const typedMetres = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^$|^(\d+|\d{1,3}([, ]\d{3})+) ?m?$/, 'Enter whole metres')
  .transform(typed => (typed ? Number(typed.replace(/\D/g, '')) : null));

export const radiusOf = (typed: string): number | null =>
  typedMetres.pipe(rules.boundaryRadiusM).safeParse(typed).data ?? null;

export const courseFormSchema = z
  .object({
    title: rules.title,
    description: rules.description,
    schedule: scheduleSchema,
    activityType: rules.activityType,
    point: meetingPointSchema.omit({ label: true }).nullable(),
    pointLabel: meetingPointSchema.shape.label.unwrap(),
    boundaryRadiusM: typedMetres.pipe(rules.boundaryRadiusM),
    contactPhone: rules.contactPhone,
    groups: z.array(groupInputSchema),
  })
  .superRefine(({ point, pointLabel, boundaryRadiusM, groups }, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    if (!point && pointLabel) refuse('Also mark this place on the map', 'pointLabel');
    if (!point && boundaryRadiusM) refuse('Mark the meeting point first', 'boundaryRadiusM');
    const names = groups.map(({ name }) => name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) < index)
        refuse('Another group has this name', 'groups', index, 'name');
    });
  });
export type CourseFormValues = z.input<typeof courseFormSchema>;
type ParsedCourseForm = z.output<typeof courseFormSchema>;
export type CourseFormControl = Control<CourseFormValues, unknown, ParsedCourseForm>;

export const formValuesOf = (course: Course | undefined, now: number): CourseFormValues => ({
  title: course?.title ?? '',
  description: course?.description ?? '',
  schedule: course ? scheduleOf(course.startAt, course.endAt) : scheduleFrom(now),
  activityType: course?.activityType ?? 'free',
  point: course?.meetingPoint
    ? { lat: course.meetingPoint.lat, lng: course.meetingPoint.lng }
    : null,
  pointLabel: course?.meetingPoint?.label ?? '',
  boundaryRadiusM: String(course?.boundaryRadiusM ?? ''),
  contactPhone: course?.contactPhone ?? '',
  groups: course?.groups.map(({ id, name, color }) => ({ id, name, color })) ?? [],
});

export const fieldsOf = ({
  schedule,
  point,
  pointLabel,
  contactPhone,
  ...same
}: ParsedCourseForm) => ({
  ...same,
  ...timesOf(schedule),
  meetingPoint: point && { ...point, label: pointLabel },
  contactPhone: contactPhone || null,
});

/**
 * What to send for an edit that began from `opened`. Only what was changed goes, so that it undoes
 * nothing that happened to `course` meanwhile: an extension, or a class list's new groups.
 */
export const changeOf = (
  edited: ParsedCourseForm,
  opened: CourseFormValues,
  course: Course
): CourseChange => {
  const differs = (...names: (keyof CourseFormValues)[]): boolean =>
    names.some(name => JSON.stringify(edited[name]) !== JSON.stringify(opened[name]));
  const has = (groups: GroupInput[], id?: string): boolean => groups.some(group => group.id === id);
  const { date, startAt, endAt, ...fields } = fieldsOf(edited);
  const arrived = course.groups.filter(({ id }) => !has(opened.groups, id));
  // A save whose reply was lost has stored the new groups already.
  const idOf = ({ id, name }: GroupInput): string | undefined =>
    has(course.groups, id)
      ? id
      : arrived.find(group => group.name.toLowerCase() === name.toLowerCase())?.id;
  const mine = edited.groups.map(group => ({ ...group, id: idOf(group) }));
  const groups = [...mine, ...arrived.filter(({ id }) => !has(mine, id))];
  const radiusChanged = fields.boundaryRadiusM !== radiusOf(opened.boundaryRadiusM);
  return {
    ...(differs('title') && { title: fields.title }),
    ...(differs('description') && { description: fields.description }),
    ...(differs('schedule') && { date, startAt, endAt }),
    ...(differs('activityType') && { activityType: fields.activityType }),
    ...(differs('point', 'pointLabel') && { meetingPoint: fields.meetingPoint }),
    ...(radiusChanged && { boundaryRadiusM: fields.boundaryRadiusM }),
    ...(differs('contactPhone') && { contactPhone: fields.contactPhone }),
    ...(differs('groups') && { groups }),
  };
};

/** "Group A", "Group B"…, each in a colour that is not yet in use while there is one. */
export const nextGroup = (groups: GroupInput[]): GroupInput => {
  const nameAt = (index: number) =>
    `Group ${index < 26 ? String.fromCharCode(65 + index) : index + 1}`;
  let index = 0;
  while (groups.some(({ name }) => name === nameAt(index))) index++;
  const uses = (color: string) => groups.filter(group => group.color === color).length;
  const color = GROUP_COLORS.reduce((best, next) => (uses(next) < uses(best) ? next : best));
  return { name: nameAt(index), color };
};
