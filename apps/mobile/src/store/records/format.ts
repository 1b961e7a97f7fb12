import * as z from 'zod';
import type { Entry } from '@/lib/entries/types';
import { TABLES, type Held, type Table } from './tables';

/** Raise it with any change to a stored row, and upgrade the older rows in `decode`. */
export const FORMAT_VERSION = 1;
export const RECORD_PREFIX = 'pilfer/';
/** Where an unreadable entry is copied before its key is written again. */
export const SALVAGE_PREFIX = 'pilfer-salvage/';

export const keyOf = (table: Table, id: string) => `${RECORD_PREFIX}${table}/${id}`;
export const notesFileOf = (stamp: string) => `notes-${stamp}.json`;

/** `unsent` is the outbox. It is part of the entry, so that a row cannot be saved without it. */
export type Stored = Held & { unsent: boolean };

export const encode = ({ table, row, unsent }: Stored): Entry => [
  keyOf(table, row.id),
  JSON.stringify({ v: FORMAT_VERSION, unsent, row }),
];

const envelopeSchema = z.object({ v: z.int(), unsent: z.boolean().default(false), row: z.unknown().optional() });
const isTable = (name = ''): name is Table => name in TABLES;

export function decode([key, value]: Entry): Stored | 'damaged' | 'too-new' {
  try {
    const { v, unsent, row } = envelopeSchema.parse(JSON.parse(value));
    if (v > FORMAT_VERSION) return 'too-new';
    const table = key.split('/')[1];
    return isTable(table) ? ({ table, row: TABLES[table].parse(row), unsent } as Stored) : 'damaged';
  } catch {
    return 'damaged';
  }
}
