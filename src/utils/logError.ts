/** Logs the message only: an axios error object also holds the token and the request body. */
export function logError(error: unknown): void {
  console.warn(String(error));
}
