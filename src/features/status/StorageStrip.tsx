import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { listText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import { space } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';

const subjects = [
  [/^voyage\/[^/]+\/(head|plan)/, 'schedule'],
  [/^voyage\//, 'logbook'],
  [/^voyages/, 'list'],
  [/^settings/, 'settings'],
  [/^anchor/, 'anchor'],
  [/^weather/, 'weather'],
] as const;

function troubleText(trouble: 'unsaved' | 'unreadable' | 'setAside', keys: string[]): string {
  const names = keys.map((key) => subjects.find(([pattern]) => pattern.test(key))?.[1] ?? 'other');
  const what = listText([...new Set(names)].map((name) => t(`settings.storage.${name}`)));
  return t(`settings.storage.${trouble}`, { what });
}

/** Above every screen: what could not be saved or read. */
export function StorageStrip() {
  const { vault, lifecycle } = useApp();
  const { unsaved, unreadable, setAside } = useStore(vault.state);
  const loaded = useStore(lifecycle.state, (state) => state.loaded);
  if (loaded && unsaved.length + unreadable.length + setAside.length === 0) return null;

  const retry = { label: t('common.retry'), onPress: lifecycle.upkeep };
  const seen = { label: t('settings.storage.seen'), onPress: vault.acknowledgeSetAside };
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.content}>
      {!loaded && <Banner tone="caution" text={t('settings.storage.slow')} />}
      {unsaved.length > 0 && <Banner tone="danger" text={troubleText('unsaved', unsaved)} actions={[retry]} />}
      {unreadable.length > 0 && <Banner tone="danger" text={troubleText('unreadable', unreadable)} actions={[retry]} />}
      {setAside.length > 0 && <Banner tone="caution" text={troubleText('setAside', setAside)} actions={[seen]} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, maxHeight: '35%' },
  content: { padding: space.sm, gap: space.sm },
});
