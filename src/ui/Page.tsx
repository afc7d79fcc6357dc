import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/translate';
import { space, TOUCH_DP, widthDp } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Deferred } from './Deferred';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Txt } from './Txt';
import { useIsCramped } from './useIsCramped';

/** About the width of a letter of the largest title. A title that would not fit one line gets smaller type. */
const LETTER_DP = 16;

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  backLabel?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False for a child that scrolls itself, such as a long list. It then fills the page, inside the side margins. */
  scroll?: boolean;
  /** When this changes, the page returns to its top, where the news is. */
  stage?: string;
  children: ReactNode;
};

export function Page({ title, subtitle, onBack, backLabel, actions, footer, scroll = true, stage, children }: Props) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const cramped = useIsCramped(Math.max(widthDp.cramped, title.length * LETTER_DP + 2 * TOUCH_DP));
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [stage]);
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page, paddingBottom: aboveTabs ? 0 : bottom }]}>
      <Row gap="none" style={[styles.column, styles.header, onBack && styles.withBack]}>
        {onBack && <IconButton icon="arrow-back" label={backLabel ?? t('common.back')} onPress={onBack} />}
        <Column gap="none" grow>
          <Txt face={cramped ? 'longTitle' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Txt>
          {subtitle ? (
            <Txt face="barCaption" color="quiet" numberOfLines={1}>
              {subtitle}
            </Txt>
          ) : null}
        </Column>
        {actions}
      </Row>
      <Deferred>
        {scroll ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column grow style={styles.column}>
            {children}
          </Column>
        )}
        {footer ? <Column style={[styles.column, styles.footer]}>{footer}</Column> : null}
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: widthDp.content, alignSelf: 'center', paddingHorizontal: space.lg },
  header: { minHeight: TOUCH_DP + space.xl, paddingVertical: space.sm, paddingRight: space.xs },
  withBack: { paddingLeft: space.xs },
  content: { gap: space.lg, paddingBottom: space.xl },
  footer: { paddingVertical: space.md },
});
