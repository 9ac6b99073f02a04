import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { beginSession, forgetSession, restoreSession } from '@/services/api/credentials';
import { queryClient } from '@/services/api/queryClient';
import { onSocketConnected } from '@/services/socket/events';
import { startServices } from '@/services/start';
import { useSessionStore } from '@/store/sessionStore';

import { launchSchool, type LaunchedSchool as School } from '../../../server/tests/support/launch';

type Person = Awaited<ReturnType<School['signUp']>>;

/**
 * Call once at the top of a test file. It gives the file a real server and the app's services,
 * and signs out after each test. The returned school can be used from the first test on.
 */
export const withSchool = (): School => {
  const school = {} as School;

  beforeAll(async () => {
    Object.assign(school, await launchSchool());
    // A timer that waits to drop a cached query would keep Jest alive.
    const { queries, mutations } = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    startServices();
    await restoreSession();
  });
  beforeEach(() => useSessionStore.setState({ serverUrl: school.url }));
  afterEach(async () => {
    cleanup();
    await forgetSession();
  });
  afterAll(() => school.close());

  return school;
};

/** Signs in with no screen, and waits until the socket is open. */
export const signInAs = async (person: Person): Promise<void> => {
  let stop = () => {};
  const connected = new Promise<void>(resolve => (stop = onSocketConnected(resolve)));
  await beginSession(person.session);
  await connected;
  stop();
};

export const press = async (name: string | RegExp): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label: string, text: string): Promise<void> =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const navigate = (name: string, params?: object): void =>
  act(() => navigationRef.navigate(...([name, params] as never)));

/** Renders the whole app: signed out, on a person's Home, or on one of their screens. */
export const openApp = async (person?: Person, name?: string, params?: object): Promise<void> => {
  if (person) await signInAs(person);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (person) await screen.findByText('My courses');
  if (name) navigate(name, params);
};
