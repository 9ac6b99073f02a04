import { z } from 'zod';

import { endpoint, serverEvent } from './endpoint';
import { code, id, instant, normaliseLogin, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';

export const roleSchema = z.enum(['teacher', 'pupil', 'parent'], 'Choose a role');
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id,
  role: roleSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  schoolName: z.string().nullable(),
  beaconNotify: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: instant,
  email: z.string().nullable(),
  /** Set for a school account, which has no e-mail. */
  username: z.string().nullable(),
  /** A pupil's code for their parents. */
  linkCode: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const displayNameSchema = requiredText('Name', LIMITS.displayName);

export const emailSchema = z
  .string('E-mail is required')
  .overwrite(normaliseLogin)
  .max(254, 'This e-mail address is too long')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, like name@example.org');

export const loginSchema = requiredText('E-mail or username', 254).overwrite(normaliseLogin);

export const newPasswordSchema = z
  .string('Password is required')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

const typedPassword = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(LIMITS.passwordMax, 'This password is too long');

const schoolName = optionalText('School', LIMITS.schoolName);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  role: roleSchema,
  displayName: displayNameSchema,
  schoolName: schoolName.nullish(),
  staffCode: optionalText('Staff code', 100).nullish(),
  childCode: optionalText('Link code', 100).nullish(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ login: loginSchema, password: typedPassword });

export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    schoolName: schoolName.nullable(),
    beaconNotify: z.boolean(),
  })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordSchema,
});

export const childCodeSchema = z.object({ childCode: code('Link code') });

const refreshTokenBody = z.object({ refreshToken: z.string().min(1).max(200) });

export const accountsApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account. A teacher needs the staff code.',
    body: signUpSchema,
    reply: sessionSchema,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an e-mail or a school username',
    body: signInSchema,
    reply: sessionSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Get a new access token. Safe to repeat.',
    body: refreshTokenBody,
    reply: sessionSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session that this refresh token belongs to',
    body: refreshTokenBody,
  }),
  me: endpoint({ method: 'GET', path: '/me', summary: 'Read your account', reply: userSchema }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your profile',
    body: profileChangeSchema,
    reply: userSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, which signs out your other devices',
    body: passwordChangeSchema,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. An owner first hands over or deletes their courses.',
  }),
};

export const accountEvents = {
  /** Your own account changed, on this device or another. */
  update: serverEvent('me.update', userSchema),
};
