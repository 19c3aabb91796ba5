/** An error whose `message` is written for the owner and is shown unchanged. */
export class UserFacingError extends Error {}

/** Returns the message of a `UserFacingError`, or `defaultMessage` for any other `error`. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}

/** Logs the failure of background work that a later run repeats, such as a cleanup. */
export function logError(error: unknown): void {
  console.warn(error);
}
