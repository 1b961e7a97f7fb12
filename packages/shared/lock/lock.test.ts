import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BLANK_PLAN, isShielded, lockPlanSchema, lockStateOf, nextChangeAt, nextLockAt, scheduleSchema } from '.';
import vectors from './vectors/lock.json';

const MINUTE = 60_000;
const at = (text) => new Date(text).getTime();
const plan = (changes = {}) => ({ ...BLANK_PLAN, enabled: true, ...changes });
const hours = (from, to) => ({ startMinute: from * 60, endMinute: to * 60 });

beforeEach(() => vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => vi.unstubAllEnvs());

describe('isShielded', () => {
  it('agrees with the vectors that Swift and Kotlin pass, in a named zone and in the device’s own', () => {
    expect(vectors.length).toBeGreaterThan(500);
    for (const vector of vectors) {
      const parsed = lockPlanSchema.parse(vector.plan);
      expect(isShielded(parsed, vector.now, vector.zone), JSON.stringify(vector)).toBe(vector.shielded);
      vi.stubEnv('TZ', vector.zone);
      expect(isShielded(parsed, vector.now), JSON.stringify(vector)).toBe(vector.shielded);
    }
  });

  it('never counts yesterday’s unlock today', () => {
    const earned = plan({ unlockedDates: ['2027-03-01'] });
    expect(isShielded(earned, at('2027-03-01T23:59:59.999'))).toBe(false);
    expect(isShielded(earned, at('2027-03-02T00:00'))).toBe(true);
  });

  it.each(['2027-03-28', '2027-10-31'])('keeps 22:30 at 22:30 on %s, when the clocks change', (day) => {
    const evenings = plan(hours(22.5, 23.5));
    expect(isShielded(evenings, at(`${day}T22:29`))).toBe(false);
    expect(isShielded(evenings, at(`${day}T22:30`))).toBe(true);
  });

  it('runs Saturday night’s window into a Sunday that is off, and no further', () => {
    const nights = plan({ ...hours(23, 7.5), days: [1, 2, 3, 4, 5, 6] });
    const sunday = ['07:29', '07:30', '09:00', '23:30'].map((time) => isShielded(nights, at(`2027-03-07T${time}`)));
    expect(sunday).toEqual([true, false, false, false]);
  });

  it('does not stretch a trip when the clock is put back', () => {
    const start = at('2027-03-01T12:00');
    expect(isShielded(plan({ trip: { startsAt: start, endsAt: start + 5 * MINUTE } }), start - 60 * MINUTE)).toBe(true);
  });
});

describe('lockStateOf', () => {
  it('goes from focus to a trip, back to focus, to the earned day and to the lock', () => {
    const busy = plan({
      unlockedDates: ['2027-03-01'],
      focus: { startsAt: at('2027-03-01T12:00'), endsAt: at('2027-03-01T13:00:07') },
      trip: { startsAt: at('2027-03-01T12:20'), endsAt: at('2027-03-01T12:25') },
    });
    const states = [];
    for (let now = busy.focus.startsAt; states.length < 5; now = nextChangeAt(busy, now)) {
      states.push(lockStateOf(busy, now));
    }
    expect(states).toEqual([
      { kind: 'focus', until: busy.focus.endsAt },
      { kind: 'trip', until: busy.trip.endsAt },
      { kind: 'focus', until: busy.focus.endsAt },
      { kind: 'unlocked', until: at('2027-03-02T00:00') },
      { kind: 'locked' },
    ]);
  });

  it('names the next lock, or none', () => {
    const friday = at('2027-03-05T18:00');
    const next = at('2027-03-08T08:00');
    expect(lockStateOf(plan({ ...hours(8, 17), days: [1, 5] }), friday)).toEqual({ kind: 'waiting', nextLockAt: next });
    expect(lockStateOf(plan({ days: [] }), friday)).toEqual({ kind: 'waiting', nextLockAt: null });
    expect(lockStateOf(BLANK_PLAN, friday)).toEqual({ kind: 'off' });
  });

  it('finds a window that starts in a skipped hour, and one that starts twice', () => {
    expect(nextLockAt(plan(hours(1.5, 6)), at('2027-03-28T00:10Z'))).toBe(at('2027-03-28T01:00Z'));
    expect(nextLockAt(plan(hours(1.5, 6)), at('2027-10-31T01:05Z'))).toBe(at('2027-10-31T01:30Z'));
  });

  it('claims a lock exactly when there is one, and holds until nextChangeAt', () => {
    for (const { plan, now, zone, shielded } of vectors) {
      vi.stubEnv('TZ', zone);
      const { kind } = lockStateOf(plan, now);
      expect(['locked', 'focus'].includes(kind)).toBe(shielded);
      const change = nextChangeAt(plan, now);
      expect(change).toBeGreaterThan(now);
      expect(lockStateOf(plan, change - 1).kind).toBe(kind);
      const isNewDay = new Date(change).getDate() !== new Date(now).getDate();
      expect(isNewDay || lockStateOf(plan, change).kind !== kind).toBe(true);
    }
  });
});

describe('scheduleSchema', () => {
  const problem = (startMinute, endMinute, days = [1]) =>
    scheduleSchema.safeParse({ days, startMinute, endMinute }).error?.issues[0].message;

  it('takes all day, overnight and exactly 15 minutes', () => {
    expect([problem(480, 480), problem(1320, 360), problem(1430, 5)]).toEqual([undefined, undefined, undefined]);
  });

  it('says what is wrong', () => {
    expect(problem(480, 494)).toMatch(/at least 15 minutes/);
    expect(problem(1435, 5)).toMatch(/at least 15 minutes/);
    expect(problem(0, 0, [])).toBe('Pick at least one day.');
    expect(problem(NaN, 0)).toBe('Choose a time of day.');
  });
});
