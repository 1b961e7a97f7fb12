import { writeQuestions } from '@pilfer/shared/writer';
import { button, expect, test } from './support/fixtures';
import { paste } from './support/locks';
import { NOTES } from './support/notes';
import { courseRow, pastedRows, seedPhone, storedRows } from './support/seed';

/** Waits for the writer's tagger, which the web build fetches apart from the app, then cuts the network. */
async function openThenGoOffline(page, rows, path) {
  const tagger = page.waitForResponse(/\/two-\w+\.js$/);
  await seedPhone(page, rows, path);
  await (await tagger).finished();
  await page.context().setOffline(true);
}

test('notes pasted offline give a session', async ({ page }) => {
  const course = courseRow();
  await openThenGoOffline(page, [course], `/course/${course.row.id}/add`);
  await paste(page, NOTES);
  await expect(button(page, 'Start session')).toBeEnabled();
});

test('More questions works offline, and keeps the earlier ones', async ({ page }) => {
  const course = courseRow();
  const { questions } = await writeQuestions([{ number: 1, text: NOTES }]);
  const [material, notes, bank] = await pastedRows(course, { drafts: questions.slice(0, 8) });
  await openThenGoOffline(page, [course, material, notes, bank], `/material/${material.row.id}`);
  await button(page, 'More questions').click();

  const stored = async () => (await storedRows(page, 'bank'))[0].questions;
  await expect.poll(async () => (await stored()).length).toBeGreaterThan(8);
  expect(await stored()).toEqual(expect.arrayContaining(bank.row.questions));
});
