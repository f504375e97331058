import { useSafeAreaFrame } from 'react-native-safe-area-context';

const minRegularWidth = 360;

export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < minRegularWidth;
}
