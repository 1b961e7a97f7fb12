import { FIELDS, type Field } from '../../schemas';
import { ENGINEERING } from './engineering';
import type { Entry } from './entry';
import { HEALTH } from './health';
import { HUMANITIES } from './humanities';
import { SCIENCES } from './sciences';
import { SOCIAL } from './social';

const TABLES: Record<Field, Entry[]> = {
  Sciences: SCIENCES,
  Engineering: ENGINEERING,
  Humanities: HUMANITIES,
  Social: SOCIAL,
  Health: HEALTH,
};

const listOf = (text: string | undefined, separator: string) => text?.split(separator).map((item) => item.trim()) ?? [];

export const SUBJECTS = FIELDS.flatMap((field) =>
  TABLES[field].map((entry) => ({
    field,
    title: entry.title,
    survey: entry.survey ?? false,
    prefixes: listOf(entry.prefixes, ' '),
    alsoUnder: listOf(entry.alsoUnder, ' '),
    names: listOf(entry.names, ','),
    topics: listOf(entry.topics, ';'),
  })),
);
export type Subject = (typeof SUBJECTS)[number];
