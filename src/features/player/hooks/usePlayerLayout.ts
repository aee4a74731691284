import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlayerLayout, type PlayerLayout } from '../model/playerLayout';

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return getPlayerLayout(width - left - right, height - top - bottom);
}
