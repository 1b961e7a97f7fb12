import { randomUUID } from 'node:crypto';
import { STAND_IN_CODE } from '../../apps/api/src/stand-in';
import { button, expect } from './fixtures';
import { storedRows } from './seed';

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Fills in the form that is showing, up to any question about the data already on the phone. */
export async function enterCode(page, email, code = STAND_IN_CODE) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
}

/** Signs in, agreeing to upload earlier notes, and resolves with the address. */
export async function signIn(page, email = newAddress()) {
  await page.goto('/sign-in');
  await enterCode(page, email);
  await expect(async () => {
    if (await button(page, 'Keep on this phone').isVisible()) await button(page, 'Upload').click();
    expect(await storedRows(page, 'account')).toMatchObject([{ state: 'signed-in' }]);
  }).toPass({ intervals: [100], timeout: 20_000 });
  await page.waitForURL((url) => url.pathname !== '/sign-in');
  return email;
}
