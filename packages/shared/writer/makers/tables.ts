import { groupBy } from '../../basics';
import { fold } from '../../gate/words';
import type { Knowledge } from '../knowledge/survey';
import type { Statement } from '../prose/statements';
import { candidate, mcq, runsOf, shortened, type Maker } from './candidate';

type Row = { name: string; cells: string[]; statement: Statement };

const FEATURE_COLUMN =
  /^(?:|features?|property|properties|characteristics?|aspects?|criteri(?:on|a)|attributes?|factors?|merkmal)$/i;
const cellOf = ({ cells }: Row, column: number, most = 60) => shortened(cells[column] ?? '', most) ?? '';

/** The rows whose cell in this column is filled, and unlike any other row's. */
function tellingRows(rows: readonly Row[], column: number): Row[] {
  const byCell = groupBy(rows, (row) => fold(cellOf(row, column)));
  return [...byCell].flatMap(([cell, same]) => (cell && same.length === 1 ? same : []));
}

/** Each row is a thing, and each column says something of it. */
function* askOfRows(titles: readonly string[], rows: readonly Row[], { isEnglish, phrases }: Knowledge) {
  for (let column = 1; column < titles.length; column++) {
    const title = titles[column] ?? '';
    const telling = tellingRows(rows, column);
    for (const [at, row] of telling.entries()) {
      const others = [...telling.slice(at + 1, at + 4), ...telling.slice(Math.max(0, at - 3), at)].slice(0, 3);
      const prompt = isEnglish
        ? `Which ${title.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase())} goes with “${row.name}”?`
        : `${row.name} – ${title}?`;
      const body = mcq(
        prompt,
        cellOf(row, column),
        others.map((other) => cellOf(other, column)),
      );
      // Each cell is a fact of its own.
      yield candidate(body, row.name, [{ ...row.statement }], 7.4 - column * 0.1);
    }
    for (const run of runsOf(telling, 5)) {
      const pairs = run.map((row) => ({ left: row.name, right: cellOf(row, column) }));
      const payload = {
        prompt: titles[0]
          ? `${titles[0]} – ${title}: ${phrases.match.replace(/^Match each one.*/, 'match the pairs.')}`
          : phrases.match,
        pairs,
      };
      yield candidate(
        { type: 'match', payload },
        run[0]?.statement.sentence.topic ?? title,
        run.map(({ statement }) => statement),
        8,
      );
    }
  }
}

/** Each column is a thing, and each row compares them. A wrong option is true of another column only. */
function* askOfColumns(titles: readonly string[], rows: readonly Row[], { isEnglish, phrases }: Knowledge) {
  for (const row of rows) {
    const pairs = titles.slice(1).map((left, at) => ({ left, right: cellOf(row, at + 1) }));
    yield candidate(
      { type: 'match', payload: { prompt: `${row.name}: ${phrases.match}`, pairs } },
      row.name,
      [row.statement],
      7.5,
      `${titles.filter(Boolean).join(' – ')}\n${row.statement.quote}`,
    );
  }
  for (const [at, row] of rows.entries()) {
    const column = 1 + (at % (titles.length - 1));
    const rival = column === 1 ? 2 : 1;
    const differs = (each: Row) =>
      cellOf(each, column) && cellOf(each, rival) && fold(cellOf(each, column)) !== fold(cellOf(each, rival));
    const claim = (each: Row, side: number) => `${each.name}: ${cellOf(each, side)}`;
    const others = [...rows.slice(at + 1, at + 6), ...rows.slice(Math.max(0, at - 5), at)].filter(differs).slice(0, 3);
    const name = titles[column] ?? '';
    const prompt = isEnglish ? `Which is true of “${name}”?` : phrases.whichDescription(name);
    if (differs(row))
      yield candidate(
        mcq(
          prompt,
          claim(row, column),
          others.map((other) => claim(other, rival)),
        ),
        name,
        [row.statement],
        6.8,
        `${titles.filter(Boolean).join(' – ')}\n${row.statement.quote}`,
      );
  }
}

/** Tables of three columns or more. Two columns are read as terms and their meanings. */
export const tableQuestions: Maker = function* (knowledge) {
  const inTables = knowledge.statements.filter(
    ({ sentence: { block } }) => block.cells.length > 2 && block.header !== block,
  );
  for (const [header, statements] of groupBy(inTables, ({ sentence }) => sentence.block.header)) {
    const rows = statements
      .map((statement) => ({
        name: statement.sentence.block.cells[0] ?? '',
        cells: statement.sentence.block.cells,
        statement,
      }))
      .filter(({ name }) => /\p{L}/u.test(name));
    const titles = header?.cells.slice(0, 8) ?? [];
    if (titles.length < 3 || !titles.slice(1).every((title) => /\p{L}{2}/u.test(title))) continue;
    yield* (FEATURE_COLUMN.test(titles[0] ?? '') ? askOfColumns : askOfRows)(titles, rows, knowledge);
  }
};
