/** The server could not be reached or did not answer in time. */
export class UnreachableError extends Error {}

/** For a failure that changes nothing for the caller. */
export const ignore = (): void => undefined;
