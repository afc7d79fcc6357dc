import { View } from 'react-native';

import { Icon } from '../../ui/Icon';

/** Flies with the wind. */
export function WindArrow({ dirDeg, size }: { dirDeg: number; size: number }) {
  return (
    <View style={{ transform: [{ rotate: `${dirDeg}deg` }] }}>
      <Icon name="south" color="accent" size={size} />
    </View>
  );
}
