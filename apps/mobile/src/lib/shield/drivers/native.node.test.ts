import { ALL_DAY_SCHEDULE } from '@pilfer/shared/lock';
import { expect, it, vi } from 'vitest';
import { ShieldError } from '../error';
import { appIdsOf } from '../selection';
import { createShield, planInForce } from '../shield';
import { createNativeDriver } from './native';

function phone(platform, overrides = {}) {
  let json = null;
  const health = { permission: 'granted', missing: [], stalled: false, needsPick: false, details: {} };
  const native = {
    platform,
    read: async () => json,
    write: vi.fn(async (next) => void (json = next)),
    health: async () => health,
    addListener: vi.fn(),
    ...overrides,
  };
  return { native, health, shield: createShield(createNativeDriver(native)) };
}

const picking = (counts) => ({
  presentPicker: async () => ({ token: 'new', apps: 0, categories: 0, sites: 0, ...counts }),
});

it('takes 50 apps on iOS, and refuses the 51st with the old selection kept', async () => {
  expect(await phone('ios', picking({ apps: 50, sites: 50 })).shield.pickApps(null, vi.fn())).toMatchObject({
    apps: 50,
  });

  const { shield } = phone('ios', picking({ apps: 51 }));
  await shield.apply('old', ALL_DAY_SCHEDULE);
  await expect(shield.pickApps(null, vi.fn())).rejects.toThrow('An iPhone can guard 50 apps, and you picked 51.');
  expect((await shield.status()).token).toBe('old');
});

it('counts a lone category as a selection', async () => {
  const { shield } = phone('ios', picking({ categories: 1 }));
  await shield.apply((await shield.pickApps(null, vi.fn())).token, ALL_DAY_SCHEDULE);
  expect(planInForce(await shield.status()).enabled).toBe(true);
});

it('leaves out of an Android token any app that the module did not offer', async () => {
  const listApps = async () => [{ id: 'app.feed', name: 'Feed', category: 'Social', icon: null }];
  const picked = await phone('android', { listApps }).shield.pickApps(null, async () => [
    'com.android.settings',
    'app.feed',
  ]);
  expect([appIdsOf(picked.token), picked.apps]).toEqual([['app.feed'], 1]);
});

it('keeps a block while the permission is unknown, and counts voided apps as off', async () => {
  const { shield, health } = phone('ios');
  await shield.apply('apps', ALL_DAY_SCHEDULE);
  await shield.hold(Date.now() + 3_600_000);
  health.permission = 'unknown';
  expect(planInForce(await shield.status())).toMatchObject({ enabled: true, focus: expect.any(Object) });
  Object.assign(health, { permission: 'granted', needsPick: true });
  expect(planInForce(await shield.status()).enabled).toBe(false);
});

it('hands over an unchanged plan too, so that the phone can repair itself', async () => {
  const { shield, native } = phone('android');
  await shield.apply('["app.feed"]', ALL_DAY_SCHEDULE);
  await shield.apply('["app.feed"]', ALL_DAY_SCHEDULE);
  expect(native.write).toHaveBeenCalledTimes(2);
});

it('words the phone’s refusals for the student', async () => {
  const write = () => Promise.reject(new Error('MonitoringError 3'));
  const { shield } = phone('ios', { write, requestPermission: async () => 'no-passcode' });
  await expect(shield.requestPermission()).rejects.toThrow(/needs a passcode/);
  const failure = await shield.apply('apps', ALL_DAY_SCHEDULE).catch((error) => error);
  expect(failure).toBeInstanceOf(ShieldError);
  expect(failure.message).toMatch(/nothing has changed/);
});

it('passes on the phone’s changes until told to stop', () => {
  const { shield, native } = phone('ios');
  const [[, emit]] = native.addListener.mock.calls;
  const changed = vi.fn();
  const stop = shield.onChange(changed);
  emit();
  stop();
  emit();
  expect(changed).toHaveBeenCalledOnce();
});
