import { randomUUID } from 'node:crypto';
import { reviseBank } from '@pilfer/shared/bank';
import { FIELDS, SYNCED_TABLES } from '@pilfer/shared/schemas';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { selectRanks } from '@/features/study/selectors';
import { CallFailure } from '@/lib/api/failure';
import { commit, ONLY, readPages } from '@/store/records';
import { linkedPhone, newAddress } from '@/test/linkedPhone';
import { startStandIn } from '../../../../api/src/stand-in';
import { aCourse, aMaterial, aSession, notesOf } from '../../../../api/src/testing/rows';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.close());

const DAY_MS = 86_400_000;

function diceOf(seed) {
  let state = seed * 7919;
  const roll = (sides) => Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * sides);
  return { roll, pick: (items) => items[roll(items.length)] };
}

function notesAndBank(material, text, stamp) {
  const notes = notesOf(material, text, { stamp: stamp() });
  return [
    { table: 'notes', row: notes },
    { table: 'bank', row: reviseBank(notes, [], undefined, stamp()) },
  ];
}

/** One thing that a student might do, given what their phone holds. */
function anEdit({ roll, pick }, { state, stamp }) {
  const { tables } = state.records;
  const [course, material, topic] = ['course', 'material', 'topic'].map((name) => pick(Object.values(tables[name])));
  const { deviceId } = tables.device[ONLY];
  const own = pick(Object.values(tables.session).filter((session) => session.deviceId === deviceId));
  const words = `Words ${roll(1000)}`;
  const edited = (table, row, fields) => [{ table, row: { ...row, ...fields, stamp: stamp() } }];
  const deleted = (of, { id }) => edited('deletion', { id, of });
  const answers = () => aSession(course.id).answers.map((one) => ({ ...one, field: course.field, stamp: stamp() }));
  const addCourse = () => edited('course', aCourse({ field: pick(FIELDS) }));
  const addMaterial = () => {
    const added = aMaterial({ courseId: course.id, kind: 'text' });
    return [...edited('material', added), ...notesAndBank(added, words, stamp)];
  };
  if (!course) return addCourse();
  const choices = [
    addCourse,
    addMaterial,
    addMaterial,
    () => edited('course', course, { name: words }),
    () =>
      edited('topic', topic ?? { id: randomUUID(), courseId: course.id, firstTitle: words }, {
        title: words,
        order: 1,
      }),
    () => edited('session', aSession(course.id), { deviceId, answers: answers() }),
    own && (() => edited('session', own, { answers: [...own.answers, ...answers()] })),
    material && (() => edited('material', material, { title: words })),
    material && (() => notesAndBank(material, words, stamp)),
    material && (() => deleted('material', material)),
    topic && (() => deleted('topic', topic)),
    roll(2) && (() => deleted('course', course)),
  ];
  return pick(choices.filter(Boolean))();
}

async function contentsOf(phone) {
  const tables = phone.tables();
  const pages = {};
  for (const head of Object.values(tables.notes)) pages[head.id] = await phone.dispatch(readPages(head));
  return { pages, ...Object.fromEntries(Object.keys(SYNCED_TABLES).map((name) => [name, tables[name]])) };
}

test.each(Array.from({ length: 20 }, (_, at) => at + 1))(
  'two phones end equal and lose nothing (seed %i)',
  async (seed) => {
    const dice = diceOf(seed);
    const email = newAddress();
    const clocks = [0, 1].map(() => (dice.roll(801) - 400) * DAY_MS).map((skew) => () => Date.now() + skew);
    const phones = await Promise.all(clocks.map((now) => linkedPhone(server.url, { now })));
    for (const phone of phones) await phone.signIn(email);
    const written = [];
    const edit = (phone) =>
      phone.dispatch(
        commit((tools) => {
          const writes = anEdit(dice, tools);
          written.push(...writes);
          return writes;
        }),
      );
    const unreliably = (phone) => async (_request, deliver) => {
      const fate = dice.pick(['offline', 'lost reply', 'edited meanwhile', 'fine', 'fine', 'fine']);
      const reply = fate === 'offline' ? null : await deliver();
      if (fate === 'offline' || fate === 'lost reply') throw new CallFailure('unreachable', 'Needs connection.');
      if (fate === 'edited meanwhile') await edit(phone);
      return reply;
    };

    for (let step = 0; step < 70; step++) {
      const at = dice.roll(2);
      const before = selectRanks(phones[at].getState());
      const move = dice.roll(10);
      phones[at].link.carry = unreliably(phones[at]);
      if (move < 6) await edit(phones[at]);
      else if (move < 9) await phones[at].sync();
      else phones[at] = await linkedPhone(server.url, { disk: phones[at].disk, now: clocks[at] });
      selectRanks(phones[at].getState()).forEach(({ points }, field) =>
        expect(points).toBeGreaterThanOrEqual(before[field].points),
      );
    }

    for (const phone of phones) phone.link.carry = (_request, deliver) => deliver();
    const newPhone = await linkedPhone(server.url);
    await newPhone.signIn(email);
    for (const phone of [...phones, phones[0], newPhone]) expect((await phone.sync()).finished).toBe(true);

    const contents = await contentsOf(phones[0]);
    expect(await contentsOf(phones[1])).toEqual(contents);
    expect(await contentsOf(newPhone)).toEqual(contents);
    expect(phones.flatMap((phone) => phone.outbox())).toEqual([]);

    const answerIds = (rows) => new Set(rows.flatMap((row) => row.answers ?? []).map(({ id }) => id));
    expect(answerIds(Object.values(contents.session))).toEqual(answerIds(written.map(({ row }) => row)));
    const gone = new Set(written.filter(({ table }) => table === 'deletion').map(({ row }) => row.id));
    for (const { table, row } of written.filter(({ table }) => table !== 'session' && table !== 'deletion'))
      expect(row.id in contents[table]).toBe(!gone.has(row.id) && !gone.has(row.courseId));
  },
);
