// Builds and tests the Swift and Kotlin cores of the locks, and parses and lints every native file.
// The files that call iOS or Android are not compiled: that takes the vendors' SDKs.
import { kotlinChecks } from '../native/kotlin';
import { swiftChecks } from '../native/swift';
import { type Check, single, Unavailable } from '../native/tools';

const total = { passed: 0, failed: 0 };

function report({ name, ok, output, passed, failed }: Check) {
  total.passed += passed;
  total.failed += failed;
  console.log(ok ? `ok      ${name}${passed > 1 ? ` (${passed})` : ''}` : `FAILED  ${name}\n${output}`);
}

async function runAll(language: string, checks: AsyncIterable<Check>) {
  try {
    for await (const check of checks) report(check);
  } catch (error) {
    if (!(error instanceof Unavailable)) throw error;
    if (process.env.CI) report(single(`${language} toolchain`, { ok: false, output: error.message }));
    else console.log(`SKIPPED every ${language} check: ${error.message}`);
  }
}

await Promise.all([runAll('Swift', swiftChecks()), runAll('Kotlin', kotlinChecks())]);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
