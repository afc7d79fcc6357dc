import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Bulkhead } from '../features/crashes/Bulkhead';
import { useApp } from '../hooks/useApp';
import { t } from '../i18n/translate';
import { space } from '../theme/metrics';
import { Empty } from '../ui/Empty';
import { dismissSheets } from '../ui/sheets';

/** Only screens are lost in a crash. The stores live on, so mounting the screens afresh is a full way back. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashes } = useApp().services;
  const [crashed, setCrashed] = useState(false);

  function onError(error: unknown) {
    crashes.report(error);
    dismissSheets();
    setCrashed(true);
  }

  if (!crashed) return <Bulkhead onError={onError}>{children}</Bulkhead>;
  return (
    <ScrollView role="alert" contentContainerStyle={styles.page}>
      <Empty
        icon="error-outline"
        title={t('map.crash.title')}
        text={t('map.crash.text')}
        action={{ label: t('map.crash.back'), onPress: () => setCrashed(false) }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center', padding: space.lg } });
