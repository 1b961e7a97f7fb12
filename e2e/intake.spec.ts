import sharp from 'sharp';
import { SAMPLE_NOTES, startStandInModel } from '../apps/api/src/services/model/testing';
import { labelledDiagram, passwordPdf, photoOf, textPdf } from '../apps/api/src/services/reading/testing';
import { scrawl } from '../apps/api/src/services/reading/testing/photos';
import { startStandIn } from '../apps/api/src/stand-in';
import { WEB_DIR } from '../scripts/lib/webBuild';
import { button, expect, test, text } from './support/fixtures';
import { NOTES } from './support/notes';
import { playSession } from './support/play';
import { courseRow, pastedRows, seedPhone, storedRows } from './support/seed';
import { signIn } from './support/signIn';

const READING = { timeout: 150_000 };
test.describe.configure({ timeout: 240_000 });

const HALVES = NOTES.split(/(?=## Stages)/);
const pdf = (name, buffer = textPdf(HALVES)) => ({ name, mimeType: 'application/pdf', buffer });
const jpeg = (buffer) => ({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });

async function openAddMaterial(page, { signedIn = true, course = courseRow(), rows = [] } = {}) {
  const path = `/course/${course.row.id}/add`;
  await seedPhone(page, [course, ...rows], signedIn ? '/blank' : path);
  if (!signedIn) return;
  await signIn(page);
  await page.goto(path);
}

async function choose(page, control, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles(files);
}

async function paste(page, notes) {
  await page.getByLabel('Your notes').fill(notes);
  await button(page, 'Write questions').click();
}

async function playToTheEnd(page) {
  await button(page, 'Start session').click(READING);
  await playSession(page);
  await expect.poll(() => storedRows(page, 'session')).toMatchObject([{ finishedAt: expect.any(Number) }]);
}

test('pasted notes give a session, and bad text is refused and kept', async ({ page }) => {
  await openAddMaterial(page, { signedIn: false });
  await button(page, 'Paste text').click();
  await paste(page, ' \n ');
  await expect(text(page, /only blank space/)).toBeVisible();
  await paste(page, 'a'.repeat(50_002));
  await expect(text(page, /2 characters over the limit/)).toBeVisible();
  expect(await page.getByLabel('Your notes').inputValue()).toHaveLength(50_002);
  await paste(page, 'Osmosis is the movement of water through a membrane.');
  await expect(text(page, /a session needs 8/)).toBeVisible();
  await button(page, 'Paste text').click();
  await paste(page, NOTES);
  await expect(text(page, '2 of 5 free materials')).toBeVisible();
  await playToTheEnd(page);
});

test('several PDFs: the good one gives a session, and each bad one its reason', async ({ page }) => {
  await openAddMaterial(page);
  await choose(
    page,
    'Import PDF',
    pdf('empty.pdf', Buffer.alloc(0)),
    pdf('细胞 λ.pdf'),
    pdf('copy.pdf'),
    pdf('page.pdf', Buffer.from('<html></html>')),
    pdf('locked.pdf', await passwordPdf()),
  );
  for (const reason of [/empty.pdf: This file is empty/, /copy.pdf: .*“细胞 λ.pdf”/, /page.pdf: .*not really a PDF/])
    await expect(text(page, reason)).toBeVisible();
  await expect(text(page, /needs a password/)).toBeVisible(READING);
  await expect(text(page, '1 of 5 free materials')).toBeVisible();
  await button(page, /细胞 λ.pdf/).click();
  await expect(text(page, 'Pages covered: 1–2 of 2')).toBeVisible(READING);
  await button(page, 'Back').click();
  await playToTheEnd(page);
});

test('photos give a session, and their diagram is kept on the phone', async ({ page }) => {
  await openAddMaterial(page);
  await choose(page, 'Import photos', jpeg(await photoOf(NOTES, 2600)), jpeg(await labelledDiagram()));
  await expect.poll(() => storedRows(page, 'picture'), READING).toMatchObject([{ keys: [expect.any(String)] }]);
  await playToTheEnd(page);
});

test('a scan is retaken, turned, reordered and trimmed, then gives a session', async ({ page }) => {
  const [first, second] = await Promise.all(HALVES.map((half) => photoOf(half)));
  await openAddMaterial(page);
  await button(page, 'Scan pages').click();
  await choose(page, 'Take a photo', jpeg(first));
  await choose(page, 'Retake page 1', jpeg(await sharp(second).rotate(270).toBuffer()));
  await button(page, 'Rotate page 1').click();
  await choose(page, 'Add a page', jpeg(second));
  await choose(page, 'Add a page', jpeg(first));
  await button(page, 'Move page 3 up').click();
  await button(page, 'Move page 2 up').click();
  await button(page, 'Remove page 3').click();
  await button(page, 'Read 2 pages').click();
  await playToTheEnd(page);
  const [{ questions }] = await storedRows(page, 'bank');
  const pageOf = (word) => questions.find(({ source }) => source.quote.includes(word)).source.page;
  expect([pageOf('Ribosome'), pageOf('Apoptosis')]).toEqual([1, 2]);
});

test('handwriting is checked beside its photo before any question is written', async ({ page }) => {
  await openAddMaterial(page);
  await choose(page, 'Import photos', jpeg(await scrawl(SAMPLE_NOTES.slice(17, 420))));
  await button(page, 'Check text').click(READING);
  await expect(page.getByLabel('Photo of page 1').first()).toBeVisible();
  expect((await storedRows(page, 'bank')).flatMap((bank) => bank.questions)).toEqual([]);
  await page.getByLabel('Page 1', { exact: true }).fill(NOTES);
  await button(page, 'Save and write questions').click();
  await expect(button(page, 'Start session')).toBeVisible();
});

test('signed out, a PDF stays on the phone, and can be pasted, renamed and deleted', async ({ page }) => {
  const posts = [];
  page.on('request', (request) => request.method() !== 'GET' && posts.push(request.url()));
  await openAddMaterial(page, { signedIn: false });
  await choose(page, 'Import PDF', pdf('Lecture 6.pdf'));
  await expect(button(page, 'Sign in to read this')).toBeVisible();
  await button(page, 'Paste the text instead').click();
  await paste(page, NOTES);
  await expect(text(page, '1 of 5 free materials')).toBeVisible();
  await button(page, /Lecture 6.pdf/).click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Cells');
  await button(page, 'Save').click();
  await expect(text(page, 'Cells')).toBeVisible();
  await button(page, 'Delete material').click();
  await expect(text(page, /That leaves 0 questions/)).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, '0 of 5 free materials')).toBeVisible();
  expect(posts).toEqual([]);
});

test('check 9: offline, a session unlocks the apps and a PDF waits for connection', async ({ page, context }) => {
  const course = courseRow();
  await openAddMaterial(page, { course, rows: await pastedRows(course) });
  await expect(button(page, 'Start session')).toBeVisible();
  await context.setOffline(true);
  await choose(page, 'Import PDF', pdf('Lecture 6.pdf'));
  await expect(text(page, 'Waiting for connection')).toBeVisible();
  await playToTheEnd(page);
  await button(page, 'Done').click();
  await expect(text(page, /Unlocked/)).toBeVisible();
  expect(await storedRows(page, 'upload')).toHaveLength(1);
  await context.setOffline(false);
  await expect.poll(() => storedRows(page, 'bank'), READING).toHaveLength(2);
  expect(await storedRows(page, 'upload')).toEqual([]);
});

test.describe('with a model that spoils 3 items', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    baseURL: async ({}, provide) => {
      const model = await startStandInModel({ malformed: 3 });
      const server = await startStandIn({ modelUrl: model.url, webDir: WEB_DIR });
      await provide(server.url);
      await server.close();
      await model.close();
    },
  });

  test('check 10: only 9 of its 12 questions are saved', async ({ page }) => {
    await openAddMaterial(page);
    await button(page, 'Paste text').click();
    await paste(page, SAMPLE_NOTES);
    await button(page, /The water cycle/).click();
    await expect(text(page, 'Written by the cat’s model')).toBeVisible(READING);
    await expect(text(page, /^9 questions/)).toBeVisible();
    expect((await storedRows(page, 'bank'))[0].questions).toHaveLength(9);
  });
});
