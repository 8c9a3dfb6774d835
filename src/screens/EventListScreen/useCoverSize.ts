import { useIsNarrow } from '../../hooks/useIsNarrow';

const LARGE_COVER_SIZE = 92;
const SMALL_COVER_SIZE = 60;

export function useCoverSize(): number {
  return useIsNarrow() ? SMALL_COVER_SIZE : LARGE_COVER_SIZE;
}
