import { readFile } from 'node:fs/promises';
import { pastedTextProblem } from '@pilfer/shared/gate';
import { writeQuestions } from '@pilfer/shared/writer';

for (const file of process.argv.slice(2)) {
  const text = new TextDecoder().decode(await readFile(file));
  const error = pastedTextProblem(text);
  console.log(JSON.stringify(error ? { file, error } : { file, ...(await writeQuestions([{ number: 1, text }])) }));
}
