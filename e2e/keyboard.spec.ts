import { button, expect, test, text } from './support/fixtures';
import { shownQuestion, tile } from './support/play';
import { courseRow, pastedRows, seedPhone } from './support/seed';

/** Tabs until the control has the focus, then presses Enter. */
async function reach(page, control) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 60 && !(await control.evaluate((node) => node === document.activeElement)); tabs++)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a session can be finished by keyboard alone', async ({ page }) => {
  const course = courseRow();
  await seedPhone(page, [course, ...(await pastedRows(course))]);
  await reach(page, button(page, 'Start session'));
  for (let answered = 0; answered < 8; answered++) {
    const { id, type, payload } = await shownQuestion(page);
    const sides = type === 'match' ? payload.pairs.flatMap(({ left, right }) => [left, right]) : [];
    for (const name of type === 'mcq' ? [payload.options[payload.answer]] : sides) await reach(page, tile(page, name));
    if (type !== 'match') await reach(page, button(page, 'Check'));
    await reach(page, button(page, /^(Next|Finish)$/));
    await expect(page.getByTestId(`question-${id}`)).toHaveCount(0);
  }
  await reach(page, button(page, 'Done'));
  await expect(text(page, 'Unlocked until midnight')).toBeVisible();
});
