import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { avatarChanges, queueAvatarRemoval } from '@/services/avatar/pending';
import { helpSender } from '@/services/help/actions';
import { signIn } from '@/services/session';
import { currentUser } from '@/store/sessionStore';
import { accountsApi } from '@outdoor/contract/accounts';

import { openApp, press, type, withSchool } from '../support/app';
import { resetSystem, system } from '../support/system';

const school = withSchool();
beforeEach(resetSystem);

test('the display name is checked, saved and shown', async () => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  await openApp(pupil, 'Account');
  await press('Name and school');
  await type('Display name', '  ');
  await press('Save');
  await screen.findByText('Name is required');
  await type('Display name', '林美');
  await press('Save');
  await screen.findByRole('heading', { name: '林美' });
  expect((await pupil.call(accountsApi.me, {})).displayName).toBe('林美');
});

test('a pupil replaces their link code', async () => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  const old = pupil.session.user.linkCode;
  await openApp(pupil, 'Account');
  await press('Replace the link code');
  await press('Replace code');
  await waitFor(() => expect(screen.queryByText(old)).toBeNull());
  expect(screen.getByText((await pupil.call(accountsApi.me, {})).linkCode)).toBeVisible();
});

test.each([
  [{ location: 'always' }, /^Always allowed/],
  [{ location: 'whileOpen' }, /^Allowed while the app is open/],
  [{ location: 'always', precise: false }, /^Approximate only/],
  [{ location: 'denied' }, /^Off\./],
])('the location row describes %j', async (permission, description) => {
  Object.assign(system, permission);
  await openApp(await school.signUp('pupil', 'Mei Lin'), 'Account');
  expect(await screen.findByText(description)).toBeVisible();
});

test('the password changes only with the right current one', async () => {
  const parent = await school.signUp('parent', 'Mr Lin');
  await openApp(parent, 'ChangePassword');
  await type('Current password', 'a wrong guess');
  await type('New password', 'otters hold hands');
  await press('Change password');
  await screen.findByText('This is not your current password.');
  await type('Current password', parent.password);
  await press('Change password');
  await screen.findByText('Password changed');
  await expect(signIn(parent.login, 'otters hold hands')).resolves.toBeUndefined();
});

test('a session that the server has ended returns to Sign-in, with its cache erased', async () => {
  const { pupil, course } = await school.outing({ start: false });
  await openApp(pupil);
  const cache = () => AsyncStorage.getItem(`queries:${pupil.id}`);
  await waitFor(async () => expect(await cache()).toContain(course.title));

  await pupil.call(accountsApi.signOut, { body: { refreshToken: pupil.session.refreshToken } });
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await cache()).toBeNull();
});

test('signing out warns of what is unsent, and above all of a help request', async () => {
  const { pupil, course } = await school.outing();
  await openApp(pupil, 'Account');
  await school.stop();
  try {
    await queueAvatarRemoval();
    await press('Sign out');
    await screen.findByText('1 item not sent yet');
    await press('Stay signed in');

    await helpSender.press(course.id);
    await press('Sign out');
    await screen.findByText('Your help request has not been sent');
    expect(currentUser()).not.toBeNull();
    await press('Sign out anyway');
    await waitFor(() => expect(currentUser()).toBeNull());
  } finally {
    await school.start();
  }
});

test('deleting the account ends it and leaves nothing of it on the phone', async () => {
  const pupil = await school.signUp('pupil', 'Mei Lin');
  const { id } = pupil;
  await openApp(pupil, 'Account');
  await avatarChanges.add({ picture: { name: 'lost.jpeg', mime: 'image/jpeg' } });
  await press('Delete account');
  await press('Delete');
  await waitFor(() => expect(currentUser()).toBeNull());
  await expect(pupil.call(accountsApi.me, {})).rejects.toMatchObject({ status: 401 });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(id));
});

test('an owner is told to hand over their courses before deleting', async () => {
  const { teacher } = await school.outing();
  await openApp(teacher, 'Account');
  await press('Delete account');
  await press('Delete');
  await screen.findByText(/hand over/i);
  expect(currentUser()).not.toBeNull();
});
