import { button, expect, openTab, test, text } from './support/fixtures';
import { expectApps, onboard, paste } from './support/locks';
import { NOTES } from './support/notes';
import { playSession } from './support/play';
import { courseRow, pastedRows, seedPhone, storedRows, SUBSCRIBED } from './support/seed';

const WEDNESDAY_EVENING = new Date('2027-01-06T21:00:00Z');

async function lockedPhone(page, extra = []) {
  await page.clock.install({ time: WEDNESDAY_EVENING });
  const course = courseRow({ createdAt: WEDNESDAY_EVENING.getTime() });
  await seedPhone(page, [course, ...(await pastedRows(course)), ...extra]);
  await expect(text(page, 'Locked')).toBeVisible();
}

async function finishSession(page) {
  await button(page, 'Start session').click();
  await playSession(page);
  await button(page, 'Done').click();
}

test('check 1: the first session on a new install unlocks both apps', async ({ page, context }) => {
  const calls = [];
  page.on(
    'request',
    (request) =>
      ['xhr', 'fetch'].includes(request.resourceType()) && request.method() !== 'GET' && calls.push(request.url()),
  );
  await onboard(page);
  await paste(page, NOTES.slice(0, 1500));
  await button(page, 'Go to Today').click();
  await context.setOffline(true);
  await expect(text(page, 'Locked')).toBeVisible();
  await expectApps(page, 'locked');
  await expectApps(page, 'open', ['Doomfeed']);

  await finishSession(page);
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();
  await expectApps(page, 'open');
  expect((await storedRows(page, 'session')).map(({ answers, purpose }) => [answers.length, purpose])).toEqual([
    [8, 'dailyUnlock'],
  ]);
  expect(calls).toEqual([]);
});

test('check 3: the shields are back at midnight, without a tap', async ({ page }) => {
  await lockedPhone(page);
  await finishSession(page);
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();

  // As if the app had died between saving the last answer and lifting the shield.
  await page.evaluate(() => localStorage.removeItem('pilfer.preview.plan'));
  await page.reload();
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();

  await page.clock.fastForward('03:00:00');
  await expect(text(page, 'Locked')).toBeVisible();
  await expectApps(page, 'locked');
});

test('check 4: the master toggle opens the apps at once', async ({ page }) => {
  await lockedPhone(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Lock my apps' }).click();
  await expectApps(page, 'open');
  await expect(text(page, 'Locks off')).toBeVisible();
  expect(await storedRows(page, 'lock')).toMatchObject([{ enabled: false }]);
});

test('check 7: a focus block gives one five-minute trip for a session', async ({ page }) => {
  await lockedPhone(page, [SUBSCRIBED]);
  await finishSession(page);
  await button(page, /Focus block/).click();
  await button(page, 'Start focus').click();
  await expect(button(page, 'Trip out')).toBeDisabled();
  await button(page, 'Back').click();
  await expectApps(page, 'locked');

  await button(page, /Focus block/).click();
  await finishSession(page);
  await page.goto('/focus');
  await button(page, 'Trip out').click();
  await expect(text(page, /^Trip out until/)).toBeVisible();
  await button(page, 'Back').click();
  await expectApps(page, 'open');

  await page.clock.fastForward('05:00');
  await expect(text(page, /^Focus until/)).toBeVisible();
  await expectApps(page, 'locked');
  await button(page, /Focus block/).click();
  await expect(button(page, 'Trip out')).toBeDisabled();
  await button(page, 'Back').click();

  await page.clock.fastForward('45:00');
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();
});

test('a revoked permission shows a banner and counts as off', async ({ page }) => {
  await lockedPhone(page);
  await button(page, 'Preview: revoke permission').click();
  await expect(text(page, /Screen-time permission is off/)).toBeVisible();
  await expect(text(page, 'Locks off')).toBeVisible();
  await expectApps(page, 'open');
  await button(page, 'Open phone settings').click();
  await expect(text(page, 'Locked')).toBeVisible();
});

test('a denied permission is explained in onboarding, and can be mended', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Get started').click();
  await button(page, 'Preview: deny permission').click();
  await button(page, 'Try again').click();
  await expect(text(page, /Without that permission/)).toBeVisible();
  await button(page, 'Open phone settings').click();
  await button(page, 'Allow screen time').click();
  await expect(button(page, 'Pick apps')).toBeEnabled();
});

test('a schedule under 15 minutes is refused, and Today names the next lock', async ({ page }) => {
  await lockedPhone(page);
  await openTab(page, 'Settings');
  await button(page, /Schedule/).click();
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await page.getByLabel('Until', { exact: true }).fill('08:10');
  await expect(text(page, /at least 15 minutes/)).toBeVisible();
  await page.getByLabel('Until', { exact: true }).fill('17:00');
  await button(page, 'Save').click();
  await expectApps(page, 'open');
  await expect(text(page, 'Next lock Thu 08:00')).toBeVisible();
});
