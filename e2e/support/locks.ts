import { button, expect, openTab, text } from './fixtures';
import { GUARDED } from './seed';

/** Taps each guarded app on Today's pretend home screen and checks what happens. */
export async function expectApps(page, state, names = GUARDED) {
  await openTab(page, 'Today');
  for (const name of names) {
    await button(page, `Open ${name}`).click();
    await expect(text(page, `${name} is ${state}`)).toBeVisible();
    await button(page, 'Home').click();
  }
}

/** From a fresh install to Add material, without an account. */
export async function onboard(page, url = '/') {
  await page.goto(url);
  await button(page, 'Get started').click();
  await button(page, 'Allow screen time').click();
  await button(page, 'Pick apps').click();
  for (const name of GUARDED) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Guard 2 apps').click();
  await button(page, 'Next').click();
  await page.getByLabel('Course name').fill('Cell Biology');
  await button(page, 'Save course').click();
  await button(page, 'Skip for now').click();
  await expect(text(page, 'Add material')).toBeVisible();
}

export async function paste(page, notes) {
  await button(page, 'Paste text').click();
  await page.getByLabel('Your notes').fill(notes);
  await button(page, 'Write questions').click();
}
