import { BLANK_PLAN } from '@pilfer/shared/lock';

// Notifee's own JavaScript runs here, with its checks on every notice. Only its native half is replaced.
jest.unmock('@notifee/react-native');

const focusing = () => ({
  ...BLANK_PLAN,
  enabled: true,
  focus: { startsAt: Date.now(), endsAt: Date.now() + 900_000 },
});
const settled = () => new Promise((resolve) => setTimeout(resolve));

function launch({ linked = true, shieldModule = null } = {}) {
  jest.resetModules();
  const { NativeModules, DeviceEventEmitter } = require('react-native');
  const methods = ['addListener', 'removeListeners', 'createChannel', 'createTriggerNotification', 'requestPermission'];
  const cancels = ['cancelAllNotificationsWithIds', 'cancelTriggerNotificationsWithIds'];
  const cancel = jest.fn(async () => undefined);
  const native = Object.fromEntries([
    ...methods.map((name) => [name, jest.fn(async () => undefined)]),
    ...cancels.map((name) => [name, cancel]),
  ]);
  NativeModules.NotifeeApiModule = linked ? { ...native, ANDROID_API_LEVEL: 36 } : undefined;
  jest.doMock('../../../modules/shield', () => ({ shieldModule }));
  const tap = (target) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: 1,
      detail: { notification: { data: { target } } },
    });
  return { notices: require('./notices').notices, native, cancel, tap };
}

it('replaces the pending notices, with no alarm', async () => {
  const { notices, native, cancel } = launch();
  const plan = focusing();
  await notices.schedule(plan, Date.now());
  const [[notice, trigger]] = native.createTriggerNotification.mock.calls;
  expect(notice).toMatchObject({ id: 'focus-end', title: 'Focus block finished' });
  expect(trigger.timestamp).toBe(plan.focus.endsAt);
  expect(trigger.alarmManager).toBeUndefined();

  await notices.schedule(BLANK_PLAN, Date.now());
  expect(cancel).toHaveBeenCalledTimes(2);
  expect(cancel.mock.calls[1][0]).toContain('focus-end');
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('carries on when notices are refused or fail', async () => {
  const { notices, native, cancel } = launch();
  native.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  native.requestPermission.mockResolvedValueOnce({ authorizationStatus: 1 });
  expect([await notices.askPermission(), await notices.askPermission()]).toEqual([false, true]);

  cancel.mockRejectedValueOnce(new Error('refused'));
  await notices.schedule(focusing(), Date.now());
  await notices.schedule(focusing(), Date.now());
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('does nothing in a build without Notifee', async () => {
  const { notices } = launch({ linked: false });
  await notices.schedule(focusing(), Date.now());
  expect(await notices.askPermission()).toBe(false);
});

it('keeps the tap that launched the app for the first listener', () => {
  const { notices, tap } = launch();
  const [first, second] = [jest.fn(), jest.fn()];
  tap('session');
  notices.onOpen(first)();
  notices.onOpen(second);
  tap('today');
  expect([first.mock.calls, second.mock.calls]).toEqual([[['session']], [['today']]]);
});

it('leads from the iOS shield’s Study button to the session, at launch and on return', async () => {
  const takeStudyRequest = jest.fn(async () => false).mockResolvedValueOnce(true);
  const addListener = jest.fn();
  const { notices } = launch({ shieldModule: { platform: 'ios', takeStudyRequest, addListener } });
  await settled();
  const opened = jest.fn();
  notices.onOpen(opened);
  const [[, becameActive]] = addListener.mock.calls;
  await becameActive();
  takeStudyRequest.mockResolvedValueOnce(true);
  await becameActive();
  expect(opened.mock.calls).toEqual([['session'], ['session']]);
});
