/** Its message is written for the student. */
export class ShieldError extends Error {
  override name = 'ShieldError';
}
