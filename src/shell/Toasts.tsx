import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { space, widthDp } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Layout';

const config: ToastConfig = {
  status: ({ text1, props, isVisible }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && (
      <Column role="status" style={styles.toast}>
        <Banner tone={props.tone} text={text1} textFace="toast" />
      </Column>
    ),
};

/** A toast lets taps through, so that it never blocks the buttons under it. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Column style={[StyleSheet.absoluteFill, styles.through]}>
      <Toast config={config} type="status" topOffset={top + space.sm} swipeable={false} />
    </Column>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: widthDp.sheet, paddingHorizontal: space.md, pointerEvents: 'none' },
});
