import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { factsText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import type { MapSize } from '../../lib/map/view';
import { corner, space } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { Bulkhead } from '../crashes/Bulkhead';
import type { LiveMapProps } from './LiveMap';
import { loadLiveMap } from './loadLiveMap';

type Props = LiveMapProps & {
  /** Must give a height or an aspect ratio. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** The route map and the anchor radar. Whatever goes wrong inside stays inside its frame. */
export function SeaMap({ style, testID, ...map }: Props) {
  const { name, colors } = useTheme();
  const { crashes } = useApp().services;
  const [code, setCode] = useState<typeof import('./LiveMap')>();
  const [size, setSize] = useState<MapSize>();
  const [failed, setFailed] = useState(false);

  const fail = useCallback(
    (error: unknown) => {
      crashes.report(error);
      setFailed(true);
    },
    [crashes],
  );

  useEffect(() => {
    if (!failed) loadLiveMap().then(setCode, fail);
  }, [failed, fail]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab measures nothing.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID={testID} style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.outline }, style]}>
      {failed ? (
        <Column grow role="status" style={styles.failure}>
          <Txt color="quiet" center>
            {t('map.failed')}
          </Txt>
          <Button look="secondary" label={t('common.retry')} onPress={() => setFailed(false)} />
        </Column>
      ) : (
        <>
          <View testID="map-area" onLayout={measure} style={[styles.area, { backgroundColor: colors.sea }]}>
            {/* A new theme gets a new map: swapping the style of a native map while its layers change is a race. */}
            <Bulkhead onError={fail}>
              {code && size && <code.LiveMap key={name} {...map} size={size} onFail={fail} />}
            </Bulkhead>
          </View>
          <Txt face="tiny" color="quiet" center style={styles.credit}>
            {factsText(t('map.notAChart'), t('map.credit'))}
          </Txt>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.card, borderWidth: 1, overflow: 'hidden' },
  area: { flex: 1, overflow: 'hidden' },
  credit: { flexShrink: 0, padding: space.xs },
  failure: { alignItems: 'center', justifyContent: 'center', padding: space.md },
});
