type Extras = { details?: Record<string, unknown>; retryAfterSec?: number };

/** An expected failure. Its message is fit to show a member. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }
}

/** Also the answer for another member's or gym's record, so that ids give nothing away. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} could not be found.`);
}

export function unauthorized(): Refusal {
  return new Refusal(401, 'unauthorized', 'Sign in to continue.');
}
