import { AxeBuilder } from '@axe-core/playwright';
import { dayOf } from '@pilfer/shared/basics';
import { expect, test } from './support/fixtures';
import { courseRow, pastedRows, seedPhone, sessionRow } from './support/seed';

const DAY = 86_400_000;
const LOOKS = [
  { width: 320, colorScheme: 'dark' },
  { width: 390, colorScheme: 'light' },
];

async function termSoFar() {
  const createdAt = Date.now() - 20 * DAY;
  const course = courseRow({ createdAt, examDate: dayOf(createdAt + 60 * DAY) });
  const rows = await pastedRows(course);
  const { questions } = rows[2].row;
  const sessions = [3, 6, 9, 13, 17, 18, 19].map((day, turn) => {
    const results = Array.from({ length: 8 }, (_, at) => [
      questions[(turn * 8 + at) % questions.length],
      (turn + at) % 4 > 0,
    ]);
    return sessionRow(course, results, createdAt + day * DAY);
  });
  return { courseId: course.row.id, materialId: rows[0].row.id, rows: [course, ...rows, ...sessions] };
}

// With SHOTS set to a folder, each screen is also saved there as a picture.
for (const { width, colorScheme } of LOOKS) {
  test(`no screen has a serious access fault or scrolls sideways at ${width} px, ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const { courseId, materialId, rows } = await termSoFar();
    await seedPhone(page, rows);
    const paths = {
      today: '/',
      ...Object.fromEntries(
        ['courses', 'map', 'settings', 'schedule', 'focus', 'paywall', 'sign-in', 'onboarding', 'session'].map(
          (name) => [name, `/${name}`],
        ),
      ),
      ...Object.fromEntries(
        ['edit', 'add', 'paste', 'scan', 'pace'].map((name) => [name, `/course/${courseId}/${name}`]),
      ),
      course: `/course/${courseId}`,
      material: `/material/${materialId}`,
    };

    const faults = [];
    for (const [name, path] of Object.entries(paths)) {
      await page.goto(path);
      await expect(page.getByRole('main').last()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, impact, nodes } of violations)
        if (impact === 'serious' || impact === 'critical')
          faults.push(`${name}: ${id} at ${nodes[0].html.slice(0, 160)}`);
      if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
        faults.push(`${name}: too wide`);
      if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${colorScheme}-${name}.png` });
    }
    expect(faults).toEqual([]);
  });
}
