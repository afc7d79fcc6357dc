import { corner, space, TOUCH_DP } from '../theme/metrics';
import type { Palette } from '../theme/palettes';

/** The box that every kind of input shares. */
export function inputBox(colors: Palette, invalid: boolean) {
  return {
    minHeight: TOUCH_DP,
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: invalid ? colors.danger : colors.outline,
    backgroundColor: colors.page,
  };
}
