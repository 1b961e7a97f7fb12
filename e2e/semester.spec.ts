import { textPdf } from '../apps/api/src/services/reading/testing';
import { button, expect, openTab, test, text } from './support/fixtures';
import { onboard, paste } from './support/locks';
import { NOTES } from './support/notes';
import { playSession } from './support/play';
import { seedPhone, storedRows } from './support/seed';
import { signIn } from './support/signIn';

const PATIENT = { timeout: 60_000 };
const rowCount = async (page, table) => (await storedRows(page, table)).length;

async function studyOn(page, moment) {
  await page.clock.setSystemTime(new Date(moment));
  await expect(text(page, 'Locked')).toBeVisible();
  await button(page, 'Start session').click();
  await playSession(page);
  await button(page, 'Done').click();
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();
}

test('a semester, from a new install to deletion, loses nothing', async ({ page, context, browser, server }) => {
  test.slow();
  const [firstWeek, secondWeek] = NOTES.split(/(?=## Stages)/);
  await page.clock.install({ time: new Date('2027-03-15T09:00:00Z') });
  await onboard(page);
  await paste(page, firstWeek);
  await button(page, 'Go to Today').click();
  await studyOn(page, '2027-03-15T10:00:00Z');
  const [{ id: courseId }] = await storedRows(page, 'course');

  const email = await test.step('sign in later, set the exam and add a PDF', async () => {
    const address = await signIn(page);
    await page.goto(`/course/${courseId}/edit`);
    await page.getByLabel('Exam date').fill('2027-05-20');
    await button(page, 'Save course').click();
    await expect.poll(() => storedRows(page, 'course')).toMatchObject([{ examDate: '2027-05-20' }]);
    await page.goto(`/course/${courseId}/add`);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import PDF').click();
    await (await chooser).setFiles({ name: 'Week 2.pdf', mimeType: 'application/pdf', buffer: textPdf([secondWeek]) });
    await expect.poll(() => rowCount(page, 'bank'), PATIENT).toBe(2);
    await page.goto('/');
    return address;
  });

  await test.step('a week offline, over the change to summer time', async () => {
    await expect(text(page, 'Unlocked until midnight')).toBeVisible();
    await context.setOffline(true);
    await studyOn(page, '2027-03-22T18:00:00Z');
    await studyOn(page, '2027-03-28T22:30:00Z');
    await page.clock.setSystemTime(new Date('2027-03-28T23:00:05Z'));
    await expect(text(page, 'Locked')).toBeVisible();
    await context.setOffline(false);
  });

  await test.step('a second phone gets everything but the locks', async () => {
    const second = await (await browser.newContext({ baseURL: server.url })).newPage();
    await seedPhone(second, []);
    await signIn(second, email);
    const finished = async () => (await storedRows(second, 'session')).filter(({ finishedAt }) => finishedAt).length;
    await expect.poll(finished, PATIENT).toBe(3);
    await expect.poll(() => rowCount(second, 'bank'), PATIENT).toBe(2);
    await expect(text(second, 'Locked')).toBeVisible();
    await second.context().close();
  });

  await test.step('the exam passes, and the account is deleted', async () => {
    await page.clock.setSystemTime(new Date('2027-05-21T09:00:00Z'));
    await expect(text(page, /Exam done/)).toBeVisible();
    const [{ accountId }] = await storedRows(page, 'account');
    const storedFiles = () => server.fileKeys().filter((key) => key.startsWith(accountId));
    expect(storedFiles()).not.toEqual([]);
    await openTab(page, 'Settings');
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await expect(button(page, 'Get started')).toBeVisible();
    await expect.poll(storedFiles).toEqual([]);
    expect(await rowCount(page, 'session')).toBe(0);
  });
});
