import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Waiting } from '../../ui/Waiting';

export function PlanningNote() {
  if (!useStore(useApp().voyages.state, (state) => state.planning)) return null;
  return (
    <View style={styles.floating}>
      <Card edge="accent">
        <Waiting text={t('voyage.planning')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: '35%', alignSelf: 'center', maxWidth: '90%', pointerEvents: 'none' },
});
