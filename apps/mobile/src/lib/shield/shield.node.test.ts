import { readFileSync } from 'node:fs';
import { ALL_DAY_SCHEDULE, lockStateOf } from '@pilfer/shared/lock';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLocalDriver } from './drivers/local';
import { missingDriver } from './drivers/missing';
import { appIdsOf } from './selection';
import { createShield, planInForce } from './shield';

const MINUTE = 60_000;
const at = (text) => new Date(text).getTime();
const MIDNIGHT = '2027-03-02T00:00';
let now;

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/London');
  now = at('2027-03-01T12:00');
});
afterEach(() => vi.unstubAllEnvs());

async function lockedPhone() {
  const { driver, preview } = createLocalDriver();
  const launch = () => createShield(driver, () => now);
  const shield = launch();
  await shield.requestPermission();
  const { token } = await shield.pickApps(null, async (apps) => [apps[0].id, apps[1].id]);
  await shield.apply(token, ALL_DAY_SCHEDULE);
  const state = async () => lockStateOf(planInForce(await shield.status()), now).kind;
  return { driver, preview, shield, launch, token, state, opens: () => preview.opens(preview.apps[0].id, now) };
}

describe('the daily lock', () => {
  it('shuts the picked apps only, opens them until midnight, and records the calls', async () => {
    const { shield, preview, token, opens } = await lockedPhone();
    expect(preview.apps.filter((app) => !preview.opens(app.id, now)).map((app) => app.id)).toEqual(
      expect.arrayContaining(appIdsOf(token)),
    );
    expect(preview.opens(preview.apps[2].id, now)).toBe(true);

    await shield.lift(at(MIDNIGHT));
    now = at(MIDNIGHT) - 1;
    expect(opens()).toBe(true);
    now += 1;
    expect(opens()).toBe(false);
    expect(preview.calls().map((call) => call.method)).toEqual(['requestPermission', 'pickApps', 'apply', 'lift']);
  });

  it('earns the same date from 23:59:59 as from midnight', async () => {
    const { shield } = await lockedPhone();
    await shield.lift(at('2027-03-01T23:59:59'));
    await shield.lift(at(MIDNIGHT));
    expect((await shield.status()).plan.unlockedDates).toEqual(['2027-03-01']);
  });

  it('keeps today’s unlock however many dates a wrong clock earned before', async () => {
    const { shield, opens } = await lockedPhone();
    for (let day = 10; day < 20; day++) await shield.lift(at(`2028-01-${day}T00:00`));
    await shield.lift(at(MIDNIGHT));
    expect(opens()).toBe(true);
    expect((await shield.status()).plan.unlockedDates).toHaveLength(4);
  });

  it('turns off at once, ending the block and keeping the earned day', async () => {
    const { shield, token, state } = await lockedPhone();
    await shield.lift(at(MIDNIGHT));
    await shield.hold(now + 30 * MINUTE);
    await shield.clear();
    expect(await state()).toBe('off');
    await shield.apply(token, ALL_DAY_SCHEDULE);
    expect(await state()).toBe('unlocked');
  });

  it('forgets everything when erased', async () => {
    const { shield, opens } = await lockedPhone();
    await shield.lift(at(MIDNIGHT));
    await shield.erase();
    expect(await shield.status()).toMatchObject({ token: null, plan: { enabled: false, unlockedDates: [] } });
    expect(opens()).toBe(true);
  });

  it('refuses a short window and an empty pick, and keeps what it had', async () => {
    const { shield, token } = await lockedPhone();
    const before = await shield.status();
    await expect(shield.apply(token, { days: [1], startMinute: 0, endMinute: 5 })).rejects.toThrow(/15 minutes/);
    await expect(shield.pickApps(null, async () => [])).rejects.toThrow('Pick at least one app.');
    expect(await shield.pickApps(null, async () => null)).toBeNull();
    expect(await shield.status()).toEqual(before);
  });
});

describe('a focus block', () => {
  it('overrides the earned day, gives one 5-minute trip across a crash, then gives the day back', async () => {
    const { shield, launch, opens } = await lockedPhone();
    await shield.lift(at(MIDNIGHT));
    await shield.hold(now + 60 * MINUTE);
    expect(opens()).toBe(false);

    await shield.pause(now + 50 * MINUTE);
    expect(opens()).toBe(true);
    now += 5 * MINUTE;
    expect(opens()).toBe(false);
    await expect(launch().pause(now + 5 * MINUTE)).rejects.toThrow(/had this block’s trip/);

    now += 55 * MINUTE;
    expect(opens()).toBe(true);
    await shield.hold(now + 15 * MINUTE);
    await shield.pause(now + 5 * MINUTE);
    expect(opens()).toBe(true);
  });

  it('does not spend the trip when the relock cannot be registered', async () => {
    const { shield, driver, opens } = await lockedPhone();
    await shield.hold(now + 60 * MINUTE);
    vi.spyOn(driver, 'write').mockRejectedValueOnce(new Error('refused'));
    await expect(shield.pause(now + 5 * MINUTE)).rejects.toThrow('refused');
    expect(opens()).toBe(false);
    await shield.pause(now + 5 * MINUTE);
    expect(opens()).toBe(true);
  });

  it.each([14, 181, -5, NaN])('refuses %s minutes', async (minutes) => {
    const { shield } = await lockedPhone();
    await expect(shield.hold(now + minutes * MINUTE)).rejects.toThrow(/15 to 180 minutes/);
  });

  it.each([15, 180])('takes %s minutes, counted from a tap a moment ago', async (minutes) => {
    const { shield, state } = await lockedPhone();
    await shield.hold(now - 200 + minutes * MINUTE);
    expect(await state()).toBe('focus');
  });

  it('cannot be shortened by a second block, only released', async () => {
    const { shield, state } = await lockedPhone();
    await shield.hold(now + 60 * MINUTE);
    await expect(shield.hold(now + 15 * MINUTE)).rejects.toThrow(/already running/);
    await shield.release();
    expect(await state()).toBe('locked');
    await expect(shield.pause(now + 5 * MINUTE)).rejects.toThrow(/needs a running focus block/);
  });

  it('is cancelled by a revoked permission, which counts as off', async () => {
    const { shield, preview, state, opens } = await lockedPhone();
    await shield.hold(now + 60 * MINUTE);
    preview.setPermission('denied');
    expect([await state(), opens(), await shield.requestPermission()]).toEqual(['off', true, 'denied']);
    await expect(shield.hold(now + 60 * MINUTE)).rejects.toThrow(/Turn the locks on/);
    preview.setPermission('granted');
    expect(await state()).toBe('locked');
  });
});

describe('the stored plan', () => {
  it('is unchanged and unannounced when every call is repeated at launch', async () => {
    const { shield, token } = await lockedPhone();
    const [focusEnd, tripEnd] = [now + 60 * MINUTE, now + 5 * MINUTE];
    const replay = () =>
      Promise.all([
        shield.apply(token, ALL_DAY_SCHEDULE),
        shield.lift(at(MIDNIGHT)),
        shield.hold(focusEnd),
        shield.pause(tripEnd),
      ]);
    const changed = vi.fn();
    shield.onChange(changed);
    await replay();
    const first = await shield.status();
    expect(first.plan).toMatchObject({ unlockedDates: ['2027-03-01'], trip: { endsAt: tripEnd } });

    now += 10 * MINUTE;
    await replay();
    expect(await shield.status()).toEqual(first);
    expect(changed).toHaveBeenCalledTimes(3);
  });

  it('can be read and changed while the picker is open', async () => {
    const { shield, state } = await lockedPhone();
    void shield.pickApps(null, () => new Promise(() => undefined));
    await shield.clear();
    expect(await state()).toBe('off');
  });

  it('is reported and left alone when unreadable, until the settings are applied again', async () => {
    const { shield, driver, token, state } = await lockedPhone();
    await driver.write('{"version":2}');
    expect((await shield.status()).details['Stored plan']).toBe('unreadable');
    expect(await driver.read()).toBe('{"version":2}');
    await shield.apply(token, ALL_DAY_SCHEDULE);
    expect(await state()).toBe('locked');
  });

  it('is written as the fixture that Swift and Kotlin read', async () => {
    const { shield, driver } = await lockedPhone();
    await shield.apply('["app.clips","app.feed"]', { days: [1, 2, 3, 4, 5], startMinute: 480, endMinute: 1020 });
    await shield.lift(at(MIDNIGHT));
    await shield.hold(now + 60 * MINUTE);
    const fixture = new URL('../../../modules/shield/tests/fixtures/stored.json', import.meta.url);
    expect(await driver.read()).toBe(readFileSync(fixture, 'utf8'));
  });
});

it('never pretends to lock in a build without the native module', async () => {
  const shield = createShield(missingDriver, () => now);
  await shield.apply('["app.feed"]', ALL_DAY_SCHEDULE);
  await shield.lift(at(MIDNIGHT));
  expect(await shield.status()).toMatchObject({ driver: 'missing', plan: { enabled: false } });
  expect(await shield.requestPermission()).not.toBe('granted');
  await expect(shield.pickApps(null, async () => [])).rejects.toThrow(/cannot lock apps/);
});
