import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a calendar date, 'YYYY-MM-DD', never milliseconds divided: days last 23 to 25 hours.

/** The date on the device's wall calendar. */
export const dayOf = (instant: number | Date): string => lightFormat(instant, 'yyyy-MM-dd');
/** The first moment of the day on this device. */
export const dateOf = (day: string): Date => parseISO(day);
export const daysBetween = (from: string, to: string): number => differenceInCalendarDays(dateOf(to), dateOf(from));
export const dayPlus = (day: string, days: number): string => dayOf(addDays(dateOf(day), days));
