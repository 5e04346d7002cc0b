import { isRefusal } from '@hantar/core';

/** The server gave no answer, so a call that changes something may or may not have taken effect. */
export class ConnectionFailure extends Error {
  override readonly name = 'ConnectionFailure';

  constructor() {
    super('Hantar could not be reached. Check your connection and try again.');
  }
}

/** The reply was meant for a user who has since signed out, and was thrown away. */
export class UserChanged extends Error {
  override readonly name = 'UserChanged';

  constructor() {
    super('You were signed out before that finished.');
  }
}

/** A sentence to show the customer for any error. */
export function messageOf(error: unknown): string {
  if (isRefusal(error) || error instanceof ConnectionFailure || error instanceof UserChanged) {
    return error.message;
  }
  return 'Something went wrong on our side. Please try again.';
}
