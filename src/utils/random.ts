const UINT32_RANGE = 2 ** 32;

/** Returns the 32-bit FNV-1a hash of `text`. */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns a linear congruential generator of values in [0, 1), determined by `seed`. */
export function createSeededRandom(seed: string): () => number {
  let state = hashString(seed);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / UINT32_RANGE;
  };
}
