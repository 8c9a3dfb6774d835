import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** iOS keeps a level for the whole system, so it is restored as soon as the app turns inactive. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    void brightness.raise();
    return () => void brightness.restore();
  }, [brightness, isFocused, isAppActive]);
}
