/** A refusal whose message is fit to show to the student. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const signedOut = () => new Problem(401, 'signed-out', 'Sign in again to carry on.');
export const notFound = (what: string) => new Problem(404, 'not-found', `The server has no such ${what}.`);
export const deleted = (what: string) => new Problem(410, 'deleted', `This ${what} has been deleted.`);

/** Stops the server from starting, with a message that tells its operator what to do. */
export class StartFailure extends Error {}
