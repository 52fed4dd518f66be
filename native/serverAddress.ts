const HTTPS_ADDRESS = /^https:\/\/[a-z\d.-]+(:\d+)?(\/[^\s?#]*)?$/i;

/** The address that a release build talks to, without a trailing slash. Throws unless https. */
export function releaseServerAddress(setting: string | undefined): string {
  const address = setting?.trim() ?? '';
  if (!HTTPS_ADDRESS.test(address)) {
    const found = address ? `"${address}"` : 'not set';
    throw new Error(
      `A release build needs its server's https address in EXPO_PUBLIC_SERVER_URL, which is ${found}.`,
    );
  }
  return address.replace(/\/+$/, '');
}
