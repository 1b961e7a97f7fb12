import { button, expect, text } from './fixtures';
import { storedRows } from './seed';

const stage = (page) => page.getByTestId(/^question-/).filter({ visible: true });
const withAnyBadge = (name) => new RegExp(`^(.: )?${name.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')}$`);
export const tile = (page, name) =>
  stage(page)
    .getByRole('button', { name: withAnyBadge(name) })
    .first();
const pin = (page, at) => stage(page).getByRole('button', { name: new RegExp(`^Pin ${at + 1},`) });
const check = (page) => button(page, 'Check').click();

export const stepsShown = (page) =>
  stage(page)
    .getByRole('button')
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label').replace(/^\d: /, '')));

const PLAYERS = {
  async mcq(page, { options, answer }, right) {
    await tile(page, options[right ? answer : (answer + 1) % options.length]).click();
    await check(page);
  },
  async match(page, { pairs }, right) {
    const slip = { left: pairs.at(-1).left, right: pairs.at(-2).right };
    for (const pair of right ? pairs : [slip, ...pairs]) {
      await tile(page, pair.left).click();
      await tile(page, pair.right).click();
    }
  },
  async order(page, { steps }, right) {
    for (const [place, step] of right ? steps.entries() : []) {
      const there = (await stepsShown(page))[place];
      if (there === step) continue;
      await tile(page, step).click();
      await tile(page, there).click();
    }
    await check(page);
  },
  async fix(page, { spans, wrong, corrections, answer }, right) {
    await stage(page)
      .getByRole('button')
      .nth(right ? wrong : (wrong + 1) % spans.length)
      .click();
    await check(page);
    if (right) await PLAYERS.mcq(page, { options: corrections, answer }, true);
  },
  async label(page, { pins }, right) {
    for (const [at, { label }] of pins.entries()) {
      await tile(page, label).click();
      await pin(page, right ? at : (at + 1) % pins.length).click();
    }
    await check(page);
  },
};

/** The stored question that is on the screen. */
export async function shownQuestion(page) {
  const testId = await stage(page).getAttribute('data-testid');
  const banks = await storedRows(page, 'bank');
  return banks.flatMap((bank) => bank.questions).find(({ id }) => testId === `question-${id}`);
}

/** Answers the question on the screen and stops at its feedback. */
export async function answerQuestion(page, right = true) {
  const question = await shownQuestion(page);
  await PLAYERS[question.type](page, question.payload, right);
  await expect(text(page, right ? 'Correct' : 'Not quite')).toBeVisible();
  return question;
}

export async function leaveFeedback(page, question, by: string | RegExp = /^(Next|Finish)$/) {
  await button(page, by).click();
  await expect(page.getByTestId(`question-${question.id}`)).toHaveCount(0);
}

/** Plays from the question on the screen to the end screen, or until question `stopAt` shows. Gives the questions played. */
export async function playSession(page, { right = true, stopAt = 9 } = {}) {
  const played = [];
  for (let place = parseInt(await text(page, /^\d \/ 8$/).innerText()); place < stopAt; place++) {
    const question = await answerQuestion(page, right);
    await leaveFeedback(page, question);
    played.push(question);
  }
  await expect(stopAt > 8 ? button(page, 'Done') : text(page, `${stopAt} / 8`)).toBeVisible();
  return played;
}
