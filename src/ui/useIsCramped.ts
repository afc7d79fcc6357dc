import { useWindowDimensions } from 'react-native';

import { widthDp } from '../theme/metrics';
import { useTextScale } from '../theme/textMetrics';

/** Large text on a narrow screen. Whatever only decorates then gives its room to the words. */
export function useIsCramped(neededDp: number = widthDp.cramped): boolean {
  return useWindowDimensions().width / useTextScale() < neededDp;
}
