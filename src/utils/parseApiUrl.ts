/** Returns the base URL without a trailing slash. Only a development build accepts plain HTTP. */
export function parseApiUrl(value: string | undefined, isDevelopment: boolean): string {
  const pattern = isDevelopment ? /^https?:\/\/[^/\s]+/ : /^https:\/\/[^/\s]+/;
  if (!value || !pattern.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
