const BASE_PORT = Number(process.env.PORT ?? 8000);

// The offsets leave `npm run dev` free to run beside the tests.
export const PREVIEW_PORT = BASE_PORT + 10;

/** A server takes two ports: the API's and the fake pretix's. */
export function getApiPort(workerIndex: number): number {
  return BASE_PORT + 20 + 2 * workerIndex;
}
