import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from '../hooks/routes';
import { t } from '../i18n/translate';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { afterPaint } from '../ui/afterPaint';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Txt } from '../ui/Txt';

const icons: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'timer',
  Schedule: 'calendar-view-week',
  Crew: 'groups',
  Logbook: 'menu-book',
  Anchor: 'anchor',
};

/** Along the bottom of a phone, or upright beside the page on a wide screen. */
export function TabStrip({ state, navigation, insets, upright }: BottomTabBarProps & { upright: boolean }) {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.card, borderColor: colors.outline, paddingBottom: insets.bottom };
  const marked = { borderColor: colors.accent, backgroundColor: colors.accentFill };
  const [tapped, setTapped] = useState<number>();

  // The tab is marked a frame before its screen is laid out.
  async function open(index: number, name: keyof TabRoutes) {
    setTapped(index);
    await afterPaint();
    navigation.navigate(name);
    setTapped(undefined);
  }

  return (
    <View role="tablist" style={[upright ? styles.rail : styles.bar, look]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const chosen = index === (tapped ?? state.index);
        const ink = chosen ? 'accent' : 'quiet';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={chosen}
            aria-busy={index === tapped}
            aria-label={t(`voyage.tabs.${name}`)}
            onPress={() => open(index, name)}
            style={[styles.tab, upright ? styles.railTab : styles.barTab, chosen && marked]}
          >
            <Icon name={icons[name]} color={ink} />
            <Txt face="tiny" color={ink} numberOfLines={1}>
              {t(`voyage.tabs.${name}`)}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 96, borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 2, borderColor: 'transparent' },
  barTab: { flex: 1, paddingVertical: space.sm, borderTopWidth: 3 },
  railTab: { paddingVertical: space.md, borderLeftWidth: 3 },
});
