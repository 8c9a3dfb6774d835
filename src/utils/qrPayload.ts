const PAYLOAD_PREFIX = 'app://m/';
const TOKEN_PATTERN = /^[\w-]{32}$/;

export function buildQrPayload(qrToken: string): string {
  return PAYLOAD_PREFIX + qrToken;
}

/** Returns the member's token, or null when `payload` is not one of the app's codes. */
export function parseQrPayload(payload: string): string | null {
  const qrToken = payload.slice(PAYLOAD_PREFIX.length);
  return payload.startsWith(PAYLOAD_PREFIX) && TOKEN_PATTERN.test(qrToken) ? qrToken : null;
}
