import { BLANK_PLAN } from '@pilfer/shared/lock';
import { expect, it } from 'vitest';
import { noticesDue } from './due';

const at = (time, day = '01') => new Date(`2027-06-${day}T${time}`).getTime();
const span = (from, to) => ({ startsAt: at(from), endsAt: at(to) });
const due = (changes, now = at('12:10')) => noticesDue({ ...BLANK_PLAN, enabled: true, ...changes }, now);
const earned = { unlockedDates: ['2027-06-01'] };

it('has nothing to say while simply locked, or when off', () => {
  expect(due({})).toEqual([]);
  expect(due({ ...earned, enabled: false })).toEqual([]);
});

it('announces the relock after an earned day quietly, when it really comes', () => {
  expect(due(earned)).toMatchObject([{ id: 'relock', at: at('00:00', '02'), quiet: true, target: 'session' }]);
  expect(due({ ...earned, startMinute: 480, endMinute: 1020 })).toMatchObject([{ at: at('08:00', '02') }]);
});

it('says at the end of focus whether the apps are back', () => {
  const focus = span('12:00', '13:00');
  expect(due({ focus })).toMatchObject([
    { id: 'focus-end', at: focus.endsAt, body: expect.stringMatching(/still has/) },
  ]);
  expect(due({ ...earned, focus })[0].body).toMatch(/put your apps back/);
  expect(due({ focus }, at('13:00'))).toEqual([]);
});

it('announces the end of a trip only when the apps shut again', () => {
  const trip = span('12:08', '12:13');
  const ids = (changes) => due(changes).map((notice) => notice.id);
  expect(ids({ focus: span('12:00', '13:00'), trip })).toEqual(['focus-end', 'trip-end']);
  expect(ids({ ...earned, focus: span('11:00', '12:11'), trip })).toEqual(['focus-end', 'relock']);
});
