import { answerLog, progressOf, ranksOf } from '@pilfer/shared/study';
import { FIX, LABEL, MATCH, ORDER, QUIZZES, seedDrafts } from './support/drafts';
import { button, expect, test, text } from './support/fixtures';
import { answerQuestion, leaveFeedback, playSession, shownQuestion, stepsShown, tile } from './support/play';
import { courseRow, pastedRows, seedPhone, sessionRow, storedRows } from './support/seed';

const EVERY_TYPE = [ORDER, LABEL, MATCH, FIX, ...QUIZZES];

async function drag(page, from, to) {
  await from.hover();
  const { x, y, width, height } = await to.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

test('check 2: quitting at question 5 keeps the lock, and the session resumes', async ({ page }) => {
  const course = courseRow();
  await seedPhone(page, [course, ...(await pastedRows(course))]);
  await button(page, 'Start session').click();
  await playSession(page, { stopAt: 5 });
  await button(page, 'Quit session').click();
  await button(page, 'Quit').click();
  await expect(text(page, 'Locked')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Locked')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(text(page, '5 / 8')).toBeVisible();
  await playSession(page);
  await expect(text(page, 'Fine. Have them back.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();
  await expect(button(page, 'Practise')).toBeVisible();
});

test('check 8: a session of wrong answers leaves level and points alone', async ({ page }) => {
  const course = courseRow();
  const rows = await pastedRows(course);
  const { questions } = rows[2].row;
  const earlier = [0, 1, 2, 3].map((round) => {
    const results = Array.from({ length: 8 }, (_, at) => [questions[(round * 8 + at) % questions.length], true]);
    return sessionRow(course, results, Date.now() - 86_400_000);
  });
  await seedPhone(page, [course, ...rows, ...earlier], '/session');
  await playSession(page, { right: false });

  await expect(text(page, '0 of 8')).toBeVisible();
  await expect(text(page, '+0')).toBeVisible();
  const log = answerLog(await storedRows(page, 'session'));
  expect(log).toHaveLength(40);
  expect(ranksOf(progressOf(log))).toContainEqual({ field: 'Sciences', points: 320, level: 2 });
});

test('all five types play by tapping, and a bad question brings another', async ({ page }) => {
  await seedDrafts(page, EVERY_TYPE);
  const played = await playSession(page, { stopAt: 6 });
  expect(new Set(played.map(({ type }) => type)).size).toBe(5);

  await leaveFeedback(page, await answerQuestion(page, false), 'Bad question');
  await expect(text(page, '6 / 8')).toBeVisible();
  await playSession(page);
  await expect(text(page, '8 of 8')).toBeVisible();
  await expect(text(page, '0% to 30%')).toBeVisible();
});

test('steps and labels can be dragged, and a match runs out of time', async ({ page }) => {
  await page.clock.install();
  await seedDrafts(page, EVERY_TYPE);

  const order = await shownQuestion(page);
  for (const [place, step] of ORDER.payload.steps.entries()) {
    const there = ORDER.payload.steps.indexOf((await stepsShown(page))[place]);
    if (there !== place) await drag(page, page.getByTestId(`handle-${place}`), page.getByTestId(`handle-${there}`));
    await expect.poll(async () => (await stepsShown(page))[place]).toBe(step);
  }
  await button(page, 'Check').click();
  await expect(text(page, 'Correct')).toBeVisible();
  await leaveFeedback(page, order);

  const label = await shownQuestion(page);
  for (const [at, pin] of LABEL.payload.pins.entries()) {
    await drag(page, tile(page, pin.label), button(page, `Pin ${at + 1}, empty`));
    await expect(button(page, `Pin ${at + 1}, ${pin.label}`)).toBeVisible();
  }
  await button(page, 'Check').click();
  await expect(text(page, 'Correct')).toBeVisible();
  await leaveFeedback(page, label);

  await page.clock.runFor(31_000);
  await expect(text(page, 'Time is up')).toBeVisible();
  await expect(text(page, 'Not quite')).toBeVisible();
});

test('with five questions Start is disabled and says why', async ({ page }) => {
  const course = courseRow();
  await seedPhone(page, [course, ...(await pastedRows(course, { drafts: QUIZZES }))], '/session');
  await expect(text(page, '5 of 8 questions')).toBeVisible();
  await expect(button(page, 'Start session')).toBeDisabled();
  await expect(button(page, 'Turn locks off in Settings')).toBeVisible();
});
