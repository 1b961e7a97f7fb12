import { dayOf } from '@pilfer/shared/basics';
import { button, expect, test, text } from './support/fixtures';
import { courseRow, pastedRows, seedPhone, sessionRow, storedRows } from './support/seed';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const inDays = (days) => NOW + days * 86_400_000;
const gauge = (page) =>
  page
    .getByRole('img', { name: /^Pace gauge/ })
    .filter({ visible: true })
    .last();

const drafts = (from, count) =>
  Array.from({ length: count }, (_, at) => ({
    type: 'mcq',
    concept: `Enzyme ${from + at}`,
    topic: ['Mitosis', 'Membranes', 'Respiration'][(from + at) % 3],
    source: { quote: `Enzyme ${from + at} works in the cytosol.`, page: 1 },
    payload: {
      prompt: `Where does enzyme ${from + at} work?`,
      options: ['Cytosol', 'Nucleus', 'Wall', 'Golgi'],
      answer: 0,
    },
  }));

/** A course made 50 days ago. Each round answers the first `asked` concepts rightly, on a day of its own. */
async function studied({ concepts = 30, asked = concepts, rounds = 0, examIn = 50 }) {
  const course = courseRow({ createdAt: inDays(-50), examDate: examIn === null ? null : dayOf(inDays(examIn)) });
  if (!concepts) return [course];
  const material = await pastedRows(course, { drafts: drafts(0, concepts) });
  const results = material[2].row.questions.slice(0, asked).map((question) => [question, true]);
  const eights = Array.from({ length: Math.ceil(asked / 8) }, (_, at) => results.slice(at * 8, at * 8 + 8));
  const days = Array.from({ length: rounds }, (_, round) => inDays(-3 - 6 * (rounds - 1 - round)));
  const sessions = days.flatMap((at) => eights.map((eight) => sessionRow(course, eight, at)));
  return [course, ...material, ...sessions];
}

const openPace = (page, rows) => seedPhone(page, rows, `/course/${rows[0].row.id}/pace`);

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

test('check 11: at day 50 of 100 with mean mastery 0.2 the gauge is red', async ({ page }) => {
  await seedPhone(page, await studied({ asked: 20, rounds: 1 }), '/map');
  await expect(gauge(page)).toHaveAccessibleName(/red, far behind\. 20% mastered, 50% expected/);
  await gauge(page).click();
  await expect(text(page, 'Far behind by 30 points')).toBeVisible();
  await expect(text(page, 'Too early to tell')).toBeVisible();
  await expect(text(page, '20 of 30')).toBeVisible();
});

test('an amber gauge explains a drop, says what it takes and tries other rates', async ({ page }) => {
  const rows = await studied({ rounds: 2 });
  await openPace(page, [...rows, ...(await pastedRows(rows[0], { drafts: drafts(30, 15), createdAt: inDays(-1) }))]);
  await expect(gauge(page)).toHaveAccessibleName(/amber, behind\. 34% mastered/);
  await expect(text(page, /15 new concepts on 5 Jan took you from 51% to 34%/)).toBeVisible();
  await expect(text(page, /a day turns this green by/)).toBeVisible();
  const range = text(page, /^\d+–\d+% on exam day$/);
  const own = parseInt(await range.innerText());
  await page.getByRole('radio', { name: '3 a day' }).click();
  await expect(text(page, /Assumes 3 sessions a day/)).toBeVisible();
  expect(parseInt(await range.innerText())).toBeGreaterThan(own);
  await button(page, /^Mitosis.*5 not asked yet/).click();
  await expect(page).toHaveURL(/\/session\?course=.+&topic=.+/);
});

test('a green gauge says what keeps it green, and follows a moved exam', async ({ page }) => {
  await openPace(page, await studied({ rounds: 2 }));
  await expect(gauge(page)).toHaveAccessibleName(/green, on track\. 51% mastered/);
  await expect(text(page, '1 session a day keeps this green.')).toBeVisible();
  await button(page, 'Change exam date').click();
  await page.getByLabel('Exam date', { exact: true }).fill(dayOf(inDays(1)));
  await button(page, 'Save').click();
  await expect(gauge(page)).toHaveAccessibleName(/red, far behind/);
  await expect(text(page, /out of reach/)).toBeVisible();
  await expect(text(page, /^1 a day: \d+% · 2 a day: \d+% · 3 a day: \d+%$/)).toBeVisible();
});

test('without an exam date the gauge asks for one, and refuses one in the past', async ({ page }) => {
  await seedPhone(page, await studied({ examIn: null }), '/map');
  await button(page, 'Set exam date').click();
  await page.getByLabel('Exam date', { exact: true }).fill(dayOf(inDays(-1)));
  await button(page, 'Save').click();
  await expect(text(page, 'Choose today or a later date.')).toBeVisible();
  await page.getByLabel('Exam date', { exact: true }).fill(dayOf(inDays(150)));
  await button(page, 'Save').click();
  await expect(gauge(page)).toHaveAccessibleName(/25% expected/);
  expect(await storedRows(page, 'course')).toMatchObject([{ examDate: dayOf(inDays(150)) }]);
});

for (const [state, course, words] of [
  ['no notes', { concepts: 0 }, 'Add notes'],
  ['the exam today', { examIn: 0, rounds: 2 }, 'Good luck today'],
  ['the exam over', { examIn: -1, rounds: 2 }, 'Set next exam'],
  ['an exam before the course began', { examIn: -60 }, 'Check the exam date'],
]) {
  test(`with ${state} the Pace screen says "${words}"`, async ({ page }) => {
    await openPace(page, await studied(course));
    await expect(text(page, words)).toBeVisible();
  });
}

test('the map opens a concept, and ranks count right answers', async ({ page }) => {
  await seedPhone(page, await studied({ rounds: 2 }), '/map');
  await expect(page.getByTestId('rank-Sciences')).toContainText('Level 3 · 600 points');
  await button(page, /^Membranes/).click();
  await button(page, /^Enzyme 4/).click();
  await expect(text(page, '51% mastered · 1 question · last asked 3 Jan')).toBeVisible();
});
