import { useContext, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/translate';
import { corner, space, widthDp } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { DismissScope } from './sheets';
import { Txt } from './Txt';
import { useBackKey } from './useBackKey';
import { useIsCramped } from './useIsCramped';

type Props = {
  title: string;
  subtitle?: string;
  /** Asked before the sheet is dismissed. Pass `confirmDiscard` while it holds typed text. */
  mayDismiss?: () => Promise<boolean>;
  /** Buttons that stay in view, unless large text would then leave no room for the rest. */
  footer?: ReactNode;
  /** False for a child that scrolls itself, such as a long list. */
  scroll?: boolean;
  children?: ReactNode;
};

/** The frame for whatever `presentSheet` shows. */
export function Sheet({ title, subtitle, mayDismiss, footer, scroll = true, children }: Props) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width >= widthDp.medium;
  const pinned = !(useIsCramped() && scroll);
  const dismiss = useContext(DismissScope);
  const leave = async () => (!mayDismiss || (await mayDismiss())) && dismiss();
  useBackKey(() => void leave());

  const look = { backgroundColor: colors.card, borderColor: colors.outline, paddingBottom: bottom + space.lg };
  const intro = subtitle ? <Txt color="quiet">{subtitle}</Txt> : null;
  return (
    <View style={[styles.stage, floating && styles.centred, { backgroundColor: colors.scrim }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={leave} style={StyleSheet.absoluteFill} />
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, floating && styles.floating, look]}>
        <Row style={styles.header}>
          <Txt face="sheetTitle" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Txt>
          <IconButton icon="close" label={t('common.close')} color="quiet" onPress={leave} />
        </Row>
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {intro}
            {children}
            {!pinned && footer ? <Column gap="sm">{footer}</Column> : null}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrink]}>
            {intro}
            {children}
          </View>
        )}
        {pinned && footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: widthDp.sheet,
    maxHeight: '94%',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderWidth: 1,
  },
  floating: { borderRadius: corner.sheet },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg },
  shrink: { flexShrink: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
