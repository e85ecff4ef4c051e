const DEV_SERVER_PORT = 8000;

/** The dev server runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL names another address. */
export function getDevApiUrl(bundleHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHostname}:${DEV_SERVER_PORT}`;
}
