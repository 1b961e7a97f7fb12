import { textPdf } from '../apps/api/src/services/reading/testing';
import { button, expect, test, text } from './support/fixtures';
import { NOTES } from './support/notes';
import { courseRow, pastedRows, seedPhone, storedRows, SUBSCRIBED } from './support/seed';
import { signIn } from './support/signIn';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const choice = (page, name) => page.getByRole('radio', { name });
const topics = (page) => page.getByRole('listitem').filter({ visible: true });

test('check 5: a second course opens the paywall, and a purchase carries on', async ({ page }) => {
  await seedPhone(page, [courseRow()], '/courses');
  await button(page, 'Add course').click();
  await expect(text(page, 'The free plan holds 1 course.')).toBeVisible();
  await expect(text(page, /7 days free, then .* Nothing is charged/)).toBeVisible();
  await choice(page, /Monthly/).click();
  await expect(text(page, /^£3.99 a month\. Nothing/)).toBeVisible();

  await choice(page, 'Fails').click();
  await expect(choice(page, 'Fails')).toBeChecked();
  await button(page, 'Subscribe').click();
  await expect(text(page, /did not go through/)).toBeVisible();
  expect(await storedRows(page, 'entitlement')).toEqual([]);

  await choice(page, 'Succeeds').click();
  await expect(choice(page, 'Succeeds')).toBeChecked();
  await button(page, 'Subscribe').click();
  await field(page, 'Course name').fill('Microeconomics');
  await expect(choice(page, 'Social')).toBeChecked();
  await button(page, 'Save course').click();
  await expect(button(page, 'Add material')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Microeconomics/)).toBeVisible();
  await expect(button(page, /Cell Biology/)).toBeVisible();
});

test('check 6: a subscriber drafts an outline, and edits its topics', async ({ page }) => {
  await seedPhone(page, [SUBSCRIBED]);
  await signIn(page);
  await page.goto('/course/new');
  await field(page, 'Course name').fill('Chemistry');
  await field(page, 'Course code').fill('CHM135H');
  await field(page, 'University').fill('University of Toronto');
  await button(page, 'Draft outline').click();
  await expect(text(page, /typical for .* not your university's syllabus/)).toBeVisible();
  const count = await topics(page).count();
  expect(count).toBeGreaterThan(4);
  await expect(topics(page).getByText('Draft', { exact: true })).toHaveCount(count);

  await topics(page)
    .first()
    .getByRole('button', { name: /^Rename/ })
    .click();
  await field(page, 'Name').fill('My own start');
  await button(page, 'Save').click();
  await button(page, 'Move My own start down').click();
  await expect(topics(page).nth(1)).toContainText('My own start');
  await topics(page)
    .first()
    .getByRole('button', { name: /^Delete/ })
    .click();
  await button(page, 'Delete topic').click();
  await expect(topics(page)).toHaveCount(count - 1);

  await button(page, 'Draft outline').click();
  await expect(text(page, /no more typical topics/)).toBeVisible();
  await button(page, 'Save course').click();
  await expect(button(page, 'Add material')).toBeVisible();
  await expect(text(page, 'My own start')).toBeVisible();
  expect(await storedRows(page, 'course')).toHaveLength(1);
});

test('check 12: deleting a course removes its topics, questions and stored files', async ({ page, server }) => {
  const course = courseRow();
  await seedPhone(page, [SUBSCRIBED, course]);
  await signIn(page);
  const before = await server.fileKeys();
  const uploaded = async () => (await server.fileKeys()).filter((key) => !before.includes(key));

  await page.goto(`/course/${course.row.id}/add`);
  for (const week of [1, 2, 3]) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import PDF').click();
    const buffer = textPdf([`Week ${week}\n\n${NOTES}`]);
    await (await chooser).setFiles({ name: `Week ${week}.pdf`, mimeType: 'application/pdf', buffer });
    await expect.poll(() => storedRows(page, 'bank'), { timeout: 60_000 }).toHaveLength(week);
  }
  expect((await uploaded()).length).toBeGreaterThanOrEqual(3);

  await page.goto(`/course/${course.row.id}`);
  await button(page, 'Edit course').click();
  await button(page, 'Add topic').click();
  await field(page, 'Name').fill('Revision');
  await button(page, 'Save').click();
  await expect(topics(page).last()).toContainText('Revision');
  await button(page, 'Delete course').click();
  await expect(text(page, /That leaves 0 of the 8 questions/)).toBeVisible();
  await button(page, 'Delete for good').click();

  await expect(text(page, 'No courses yet')).toBeVisible();
  for (const table of ['course', 'topic', 'material', 'notes', 'bank'])
    expect(await storedRows(page, table), table).toEqual([]);
  await expect.poll(uploaded).toEqual([]);
});

test('a wrong name is explained, and what was typed is kept', async ({ page }) => {
  await seedPhone(page, [], '/courses');
  await button(page, 'Add course').click();
  await field(page, 'Course code').fill('BIO 130');
  await button(page, 'Save course').click();
  await expect(text(page, 'Give the course a name.')).toBeVisible();
  await field(page, 'Course name').fill('x'.repeat(81));
  await expect(text(page, 'Keep the name to 80 characters.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Course code')).toHaveValue('BIO 130');
});

test('a draft that the paywall interrupted runs after the purchase', async ({ page }) => {
  const course = courseRow();
  await seedPhone(page, [course, ...(await pastedRows(course))], '/courses');
  await button(page, /Cell Biology/).click();
  await button(page, 'Edit course').click();
  await field(page, 'University').fill('Leeds');
  await button(page, 'Draft outline').click();
  await button(page, 'Start free trial').click();
  await expect(text(page, /These drafts are typical/)).toBeVisible();
  expect(await storedRows(page, 'course')).toMatchObject([{ university: 'Leeds' }]);

  await button(page, 'Delete course').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, 'No courses yet')).toBeVisible();
});
