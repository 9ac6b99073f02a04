import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji sequences take 15 UTF-16 units; more than this per character is abuse. */
const UNITS_PER_CHARACTER = 16;

// PostgreSQL refuses NUL, and no other control character but a tab or line break belongs in text.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\u007F]/;

export const countCharacters = (value: string): number => countGraphemes(value);

/** Trimmed text of at most `max` characters, which may be empty. An emoji is one character. */
export const optionalText = (label: string, max: number) =>
  z
    .string(`${label} is required`)
    .trim()
    .refine(value => !CONTROL_CHARACTERS.test(value), `${label} has a character we cannot store`)
    .refine(
      value => value.length <= max * UNITS_PER_CHARACTER && countCharacters(value) <= max,
      `${label} can have at most ${max} characters`
    );

export const requiredText = (label: string, max: number) =>
  optionalText(label, max).min(1, `${label} is required`);

/** Phone keyboards for Chinese and Japanese type full-width letters; NFKC makes them plain. */
export const normaliseLogin = (value: string): string =>
  value.normalize('NFKC').trim().toLowerCase();

export const normaliseCode = (value: string): string =>
  value.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export const code = (label: string) =>
  requiredText(label, 100).overwrite(normaliseCode).min(1, `${label} is required`);

export const id = z.guid('Not a valid id').toLowerCase();
export const instant = z.iso.datetime({ offset: true, error: 'Not an ISO 8601 time' });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[0-9a-f-]{36}$/, 'Not a cursor from this list')
    .optional(),
});
