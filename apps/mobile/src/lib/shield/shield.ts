import { BLANK_PLAN, type LockPlan } from '@pilfer/shared/lock';
import { createTurns } from '../turns';
import { withFocus, withoutFocus, withSchedule, withTrip, withUnlock } from './edits';
import { ShieldError } from './error';
import { NOTHING_STORED, parseStored } from './stored';
import type { Driver, Shield, ShieldStatus } from './types';

/** The plan as the phone enforces it: off when it has no permission, no apps or no way to lock. */
export function planInForce({ plan, permission, token, needsPick }: ShieldStatus): LockPlan {
  const canLock = (permission === 'granted' || permission === 'unknown') && token !== null && !needsPick;
  return canLock ? plan : { ...plan, enabled: false };
}

export function createShield(driver: Driver, clock: () => number = () => Date.now()): Shield {
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());
  driver.watch(announce);

  // Calls that wait for the student stay out of this queue, or an open picker would hold up every other call.
  const inTurn = createTurns();

  const write = (plan: LockPlan, token: string | null) =>
    driver.write(JSON.stringify({ ...NOTHING_STORED, plan, token }));

  async function currentStatus(): Promise<ShieldStatus> {
    const [health, stored] = await Promise.all([driver.health(), driver.read().then(parseStored)]);
    const { plan, token } = stored ?? NOTHING_STORED;
    const details = stored ? health.details : { ...health.details, 'Stored plan': 'unreadable' };
    const status = { ...health, details, driver: driver.kind, plan, token };
    if (health.permission !== 'denied' || !plan.focus) return status;
    // Revoking the permission cancels a block. If the write fails, the next look tries again.
    await write(withoutFocus(plan), token).catch(() => undefined);
    return { ...status, plan: withoutFocus(plan) };
  }

  // An unchanged plan is written too: that is what repairs a lost wake-up or a stopped service at launch.
  const edit = (change: (status: ShieldStatus) => LockPlan, newToken?: string | null) =>
    inTurn(async () => {
      const before = await currentStatus();
      const plan = change(before);
      const token = newToken === undefined ? before.token : newToken;
      await write(plan, token);
      if (token !== before.token || JSON.stringify(plan) !== JSON.stringify(before.plan)) announce();
    });

  const recorded =
    <Args extends unknown[], Result>(method: keyof Shield, call: (...args: Args) => Result) =>
    (...args: Args) => {
      driver.record?.({ method, args: args.filter((arg) => typeof arg !== 'function') });
      return call(...args);
    };

  return {
    requestPermission: recorded('requestPermission', async () => {
      await driver.requestPermission();
      announce();
      return (await driver.health()).permission;
    }),
    pickApps: recorded('pickApps', async (current, choose) => {
      const picked = await driver.pickApps(current, choose);
      if (picked && picked.apps + picked.categories + picked.sites === 0)
        throw new ShieldError('Pick at least one app.');
      return picked;
    }),
    apply: recorded('apply', (token, schedule) => edit(({ plan }) => withSchedule(plan, schedule), token)),
    lift: recorded('lift', (until) => edit(({ plan }) => withUnlock(plan, until))),
    hold: recorded('hold', (until) =>
      edit((status) => {
        if (!planInForce(status).enabled) throw new ShieldError('Turn the locks on before starting a focus block.');
        return withFocus(status.plan, Math.floor(until), clock());
      }),
    ),
    pause: recorded('pause', (until) => edit(({ plan }) => withTrip(plan, Math.floor(until), clock()))),
    release: recorded('release', () => edit(({ plan }) => withoutFocus(plan))),
    clear: recorded('clear', () => edit(({ plan }) => ({ ...withoutFocus(plan), enabled: false }))),
    erase: recorded('erase', () => edit(() => BLANK_PLAN, null)),
    openSettings: recorded('openSettings', (page) => driver.openSettings(page)),
    status: () => inTurn(currentStatus),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
