/** Thrown by a step that this machine cannot run. In CI it counts as a failure. */
export class Skipped extends Error {}

export type Steps = Record<string, () => Promise<unknown>>;

async function outcomeOf(name: string, step: Steps[string]): Promise<{ ok: boolean; line: string }> {
  console.log(`\n== ${name}`);
  const began = performance.now();
  try {
    await step();
    return { ok: true, line: `ok       ${name} (${Math.round((performance.now() - began) / 1000)} s)` };
  } catch (error) {
    const ok = error instanceof Skipped && !process.env.CI;
    const reason = error instanceof Error ? error.message : String(error);
    return { ok, line: `${ok ? 'SKIPPED' : 'FAILED '}  ${name}: ${reason}` };
  }
}

/** Runs the named steps, or all of them, to the end. Prints how each went and sets the exit code. */
export async function runSteps(steps: Steps, names: string[]): Promise<void> {
  const unknown = names.find((name) => !Object.hasOwn(steps, name));
  if (unknown !== undefined) {
    console.error(`There is no "${unknown}". Choose from: ${Object.keys(steps).join(', ')}.`);
    process.exit(2);
  }
  const outcomes = [];
  for (const [name, step] of Object.entries(steps))
    if (names.length === 0 || names.includes(name)) outcomes.push(await outcomeOf(name, step));
  console.log(['', ...outcomes.map(({ line }) => line)].join('\n'));
  process.exitCode = outcomes.every(({ ok }) => ok) ? 0 : 1;
}
