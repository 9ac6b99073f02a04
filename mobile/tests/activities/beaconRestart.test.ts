import { accountsApi } from '@outdoor/contract/accounts';
import { beaconsApi } from '@outdoor/contract/beacons';
import { DAY, SECOND } from '@outdoor/contract/time';

import { BRIDGE, FOUNTAIN } from '../../../server/tests/support/activities';
import { eventually, withPocket } from '../support/pocket';
import { isSearching, passBeacon, resetRadio } from '../support/radio';
import { system } from '../support/system';

jest.mock('@/services/beacons/coreLocation', () => jest.requireActual('../support/radio'));

const pocket = withPocket();

/** The cache is written, and its readers are told, on timers that the pocket has frozen. */
const soon = (check: () => unknown) =>
  eventually(() => {
    jest.advanceTimersByTime(SECOND / 10);
    return check();
  });
const noticesAre = (...resources) =>
  soon(() =>
    expect(system.shown.filter(shown => shown.identifier.startsWith('beacon:'))).toMatchObject(
      resources.map(({ title, body }) => ({ title, body }))
    )
  );

test('a beacon gives one notice a day, also after a restart with no signal', async () => {
  const { teacher, pupil } = await pocket.school.outing();
  for (const body of [FOUNTAIN, BRIDGE]) await teacher.call(beaconsApi.create, { body });
  const user = await pupil.call(accountsApi.updateMe, { body: { beaconNotify: true } });
  await pocket.open({ session: { ...pupil.session, user } });
  await soon(() => expect(isSearching()).toBe(true));

  passBeacon({ ...BRIDGE, beaconUuid: crypto.randomUUID() });
  [FOUNTAIN, FOUNTAIN, { ...BRIDGE, major: 7 }, { ...BRIDGE, minor: 2 }].forEach(passBeacon);
  await noticesAre(FOUNTAIN);
  await soon(async () =>
    expect(await pocket.disk.getItem(`queries:${user.id}`)).toContain(BRIDGE.title)
  );

  pocket.network.state = 'down';
  resetRadio();
  await pocket.launch('active');
  await soon(() => expect(isSearching()).toBe(true));
  [FOUNTAIN, BRIDGE].forEach(passBeacon);
  await noticesAre(FOUNTAIN, BRIDGE);

  await pocket.wait(DAY);
  passBeacon(FOUNTAIN);
  await noticesAre(FOUNTAIN, BRIDGE, FOUNTAIN);
});
