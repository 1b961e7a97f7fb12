import { readFile } from 'node:fs/promises';
import { button, expect, test, text } from './support/fixtures';
import { NOTES } from './support/notes';
import { courseRow, pastedRows, seedPhone, storedRows } from './support/seed';
import { enterCode, newAddress, signIn } from './support/signIn';

const IN_SYNC = 'Backed up and in sync';

async function seedNotes(page, path = '/settings') {
  const course = courseRow();
  await seedPhone(page, [course, ...(await pastedRows(course))], path);
}

async function signInWithNotes(page) {
  await seedNotes(page);
  const email = await signIn(page);
  await page.goto('/settings');
  await expect(text(page, IN_SYNC)).toBeVisible();
  return email;
}

async function expectNewInstall(page) {
  await expect(page).toHaveURL(/\/onboarding/);
  expect(await storedRows(page, 'course')).toEqual([]);
  expect(await storedRows(page, 'lock')).toEqual([]);
}

test('sign-in explains a bad address, a lost connection and a refused code, and keeps what was typed', async ({
  page,
}) => {
  await seedPhone(page, [], '/settings');
  await button(page, /^Sign in/).click();
  const address = page.getByLabel('E-mail address');
  await address.fill('sam@');
  await button(page, 'Send code').click();
  await expect(text(page, 'That does not look like an e-mail address.')).toBeVisible();
  await expect(address).toHaveValue('sam@');

  const email = newAddress();
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await address.fill(` ${email.toUpperCase()} `);
  await button(page, 'Send code').click();
  await expect(text(page, 'Needs connection.')).toBeVisible();
  await button(page, 'Retry').click();

  const code = page.getByLabel('Code', { exact: true });
  await code.fill('654321');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert').filter({ hasText: /code/ })).toBeVisible();
  await expect(code).toHaveValue('654321');

  await button(page, 'Send a new code').click();
  await expect(text(page, /We sent a new code/)).toBeVisible();
  await code.fill('123 456');
  await button(page, 'Sign in').click();
  await expect(text(page, IN_SYNC)).toBeVisible();
  await expect(text(page, email)).toBeVisible();
});

test('a silent server shows a spinner, then a time-out with Retry', async ({ page }) => {
  await seedPhone(page, [], '/sign-in');
  await page.route('**/auth/code', () => {}, { times: 1 });
  await page.getByLabel('E-mail address').fill(newAddress());
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Working')).toBeVisible();
  await expect(text(page, 'The server took too long to answer.')).toBeVisible({ timeout: 30_000 });
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
});

test('earlier notes reach a second phone only once the student uploads them', async ({ page, browser, baseURL }) => {
  const email = newAddress();
  await seedNotes(page);
  await button(page, /^Sign in/).click();
  await enterCode(page, email);
  await button(page, 'Keep on this phone').click();
  await expect(text(page, IN_SYNC)).toBeVisible();

  const second = await browser.newPage({ baseURL });
  await seedPhone(second, []);
  await signIn(second, email);
  await expect.poll(() => storedRows(second, 'course')).toHaveLength(1);
  expect(await storedRows(second, 'material')).toEqual([]);

  await button(page, /^Upload earlier notes/).click();
  const pushed = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Upload').click();
  await pushed;
  await second.goto('/courses');
  await expect(text(second, 'Cell Biology')).toBeVisible();
  await expect.poll(() => storedRows(second, 'bank')).toEqual(await storedRows(page, 'bank'));
  await second.close();
});

test('signing out keeps the data, and another account must erase it first', async ({ page }) => {
  await signInWithNotes(page);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Sign out?')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, /^Sign in/).click();
  const other = newAddress();
  await enterCode(page, other);
  await button(page, 'Cancel').click();
  expect(await storedRows(page, 'course')).toHaveLength(1);

  await enterCode(page, other);
  await button(page, 'Erase and sign in').click();
  await expect.poll(() => storedRows(page, 'account')).toMatchObject([{ email: other, state: 'signed-in' }]);
  await expectNewInstall(page);
});

test('deleting the account waits for the server, then clears the phone', async ({ page }) => {
  const email = await signInWithNotes(page);
  const deleteAccount = async () => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
  };
  await page.route('**/account', (route) => route.abort(), { times: 1 });
  await deleteAccount();
  await expect(text(page, 'Could not delete your account. Needs connection.')).toBeVisible();
  expect(await storedRows(page, 'course')).toHaveLength(1);

  await deleteAccount();
  await expectNewInstall(page);
  await seedPhone(page, []);
  await signIn(page, email);
  await page.goto('/settings');
  await expect(text(page, IN_SYNC)).toBeVisible();
  expect(await storedRows(page, 'course')).toEqual([]);
});

test('without an account, the data can be exported and erased', async ({ page }) => {
  await seedNotes(page);
  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.materials[0].pages[0].text).toBe(NOTES);

  await button(page, "Erase this phone's data").click();
  await button(page, 'Erase').click();
  await expectNewInstall(page);
});
