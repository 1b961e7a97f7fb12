import { expect, test } from 'vitest';
import { memoryDisk, openPhone } from '@/test/memoryPhone';
import { readPages } from '.';
import version1 from './fixtures/version-1.json';

// Never edit a fixture. When the format changes, add the next one beside it.
test('a phone that stored version 1 opens whole', async () => {
  const asText = (values) => new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
  const disk = { ...memoryDisk(), entries: asText(version1.entries), files: asText(version1.files) };
  const phone = await openPhone({ disk });
  const { status, damaged, tables, outbox } = phone.getState().records;

  expect({ status, damaged }).toEqual({ status: 'ready', damaged: [] });
  for (const [key, { row, unsent }] of Object.entries(version1.entries)) {
    expect(tables[key.split('/')[1]][row.id], key).toMatchObject(row);
    expect(key in outbox, key).toBe(unsent);
  }
  const texts = await Promise.all(Object.values(tables.notes).map((head) => phone.dispatch(readPages(head))));
  expect(texts).toEqual(Object.values(version1.files));
});
