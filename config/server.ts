/** The trade server's origin, inlined at build time. A build without one behaves as if offline. */
export const SERVER_URL: string | null =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, "") || null;

export const REQUEST_TIMEOUT_MS = 10_000;

/** Enough for a photo of 1 MB at 70 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 120_000;
