import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Position } from '../../lib/geo/position';
import type { Overlay } from '../../lib/map/overlay';

type Props = {
  overlay: Overlay;
  label: string;
  locked?: boolean;
  onMarkerPress?: (id: string) => void;
  onPositionPress?: (position: Position) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function SeaMap({ label, style, testID }: Props) {
  return <View accessible role="img" aria-label={label} style={style} testID={testID} />;
}
