import { countOf, dateOf } from '@pilfer/shared/basics';
import type { Advice, Obstacle, Running, Standing, WeakTopic } from '@pilfer/shared/pace';
import { format } from 'date-fns/format';

export const COLOUR_TONES = { green: 'good', amber: 'warn', red: 'bad' } as const;
export const COLOUR_WORDS = { green: 'On track', amber: 'Behind', red: 'Far behind' } as const;
const ODD_WORDS = {
  noExam: 'Set exam date',
  noNotes: 'Add notes',
  examDone: 'Exam done',
  examBeforeStart: 'Check exam date',
} as const;

export const standingWords = (standing: Standing) =>
  standing.kind === 'running' ? COLOUR_WORDS[standing.colour] : ODD_WORDS[standing.kind];

export function countdownWords(daysLeft: number): string {
  if (daysLeft === 0) return 'Exam today';
  return daysLeft === 1 ? 'Exam tomorrow' : `Exam in ${countOf(daysLeft, 'day')}`;
}

export const shortDate = (day: string) => format(dateOf(day), 'd MMM');

export const gapWords = ({ colour, expected, actual }: Running) =>
  colour === 'green'
    ? COLOUR_WORDS.green
    : `${COLOUR_WORDS[colour]} by ${Math.round(expected * 100) - Math.round(actual * 100)} points`;

export function rateWords(sessionsADay: number): string {
  if (sessionsADay >= 0.95) return `${countOf(Math.round(sessionsADay * 10) / 10, 'session')} a day`;
  const aWeek = Math.round(sessionsADay * 7);
  return aWeek > 0 ? `${countOf(aWeek, 'session')} a week` : 'hardly any sessions';
}

export function adviceWords(advice: Advice, { today, colour }: Running): string {
  if (!advice.reachable) return 'Green on exam day is out of reach for now, but every session lifts you.';
  const rate = rateWords(advice.sessionsADay);
  if (colour !== 'green') return `${rate} turns this green by ${shortDate(advice.greenOn)}.`;
  return advice.greenOn === today ? `${rate} keeps this green.` : `${rate} has this green on exam day.`;
}

export const OBSTACLE_WORDS: Record<Obstacle, { title: string; detail: string }> = {
  tooEarly: { title: 'Too early to tell', detail: 'The forecast starts after three sessions on this course.' },
  tooFar: { title: 'Too far off to tell', detail: 'The forecast starts a year before the exam.' },
  examToday: { title: 'Good luck today', detail: 'One last session on your weakest topic can still help.' },
};

export function weaknessWords({ unasked, missed }: WeakTopic): string {
  const reasons = [missed > 0 && `Getting ${missed} wrong`, unasked > 0 && `${unasked} not asked yet`];
  return reasons.filter(Boolean).join(' · ') || 'Going well, needs more rounds';
}
