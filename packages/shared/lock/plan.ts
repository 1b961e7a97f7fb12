import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const FOCUS_MIN_MINUTES = 15;
export const FOCUS_MAX_MINUTES = 180;
export const TRIP_MINUTES = 5;
/** iOS refuses to watch a shorter interval. */
export const WINDOW_MIN_MINUTES = 15;

const DAY_MINUTES = 1440;
const NOT_A_TIME = 'Choose a time of day.';

const minuteSchema = z
  .int(NOT_A_TIME)
  .min(0, NOT_A_TIME)
  .max(DAY_MINUTES - 1, NOT_A_TIME);
const weekdaysSchema = z.array(z.int().min(0).max(6));

/** Epoch milliseconds, with the end excluded. */
export const spanSchema = z.object({ startsAt: z.int(), endsAt: z.int() });
export type Span = z.infer<typeof spanSchema>;

export const lockPlanSchema = z.object({
  enabled: z.boolean(),
  /** 0 is Sunday. An overnight window belongs to the day it starts on. */
  days: weekdaysSchema,
  /** Minutes on the local wall clock. Equal start and end mean all day. */
  startMinute: minuteSchema,
  endMinute: minuteSchema,
  /** The last few local dates earned. */
  unlockedDates: z.array(z.iso.date()),
  focus: spanSchema.nullable(),
  /** Stays after it ends, as the record that the block's one trip is spent. */
  trip: spanSchema.nullable(),
});
export type LockPlan = z.infer<typeof lockPlanSchema>;

export const scheduleSchema = z
  .object({ days: weekdaysSchema.min(1, 'Pick at least one day.'), startMinute: minuteSchema, endMinute: minuteSchema })
  .refine(
    ({ startMinute, endMinute }) =>
      startMinute === endMinute || (endMinute - startMinute + DAY_MINUTES) % DAY_MINUTES >= WINDOW_MIN_MINUTES,
    { path: ['endMinute'], error: `A lock has to last at least ${WINDOW_MIN_MINUTES} minutes.` },
  );
export type Schedule = z.infer<typeof scheduleSchema>;

export const ALL_DAY_SCHEDULE: Schedule = { days: [0, 1, 2, 3, 4, 5, 6], startMinute: 0, endMinute: 0 };

export const BLANK_PLAN: LockPlan = { enabled: false, ...ALL_DAY_SCHEDULE, unlockedDates: [], focus: null, trip: null };

export const isRunning = (span: Span | null, now: number): boolean =>
  span !== null && span.startsAt <= now && now < span.endsAt;
