import { useStore } from 'zustand';

import { AnchorBadge } from '../features/anchor/AnchorBadge';
import { BrowserNote } from '../features/status/BrowserNote';
import { ImportButton } from '../features/transfer/ImportButton';
import { VoyageCard } from '../features/voyages/VoyageCard';
import { useRoutes } from '../hooks/routes';
import { useApp } from '../hooks/useApp';
import { t } from '../i18n/translate';
import { inListOrder } from '../lib/voyage/summary';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Empty } from '../ui/Empty';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Page } from '../ui/Page';

export function VoyagesScreen() {
  const { voyages, lifecycle } = useApp();
  const routes = useRoutes();
  const { summaries, activeId, known } = useStore(voyages.list);
  const create = { label: t('voyage.create'), icon: 'add', onPress: () => routes.navigate('Editor', {}) } as const;
  const retry = { label: t('common.retry'), onPress: lifecycle.upkeep };

  return (
    <Page
      title={t('voyage.title')}
      subtitle="Crew Watch"
      scroll={false}
      actions={<IconButton icon="settings" label={t('settings.title')} onPress={() => routes.navigate('Settings')} />}
      footer={summaries.length > 0 && <Button {...create} />}
    >
      <CardList
        data={inListOrder(summaries, activeId)}
        renderItem={({ item }) => <VoyageCard summary={item} active={item.id === activeId} />}
        ListHeaderComponent={
          <Column>
            <AnchorBadge />
            <Row wrap>
              <Button
                label={t('voyage.anchorWatch')}
                icon="anchor"
                look="secondary"
                grow
                onPress={() => routes.navigate('AnchorWatch')}
              />
              <ImportButton />
            </Row>
          </Column>
        }
        ListEmptyComponent={
          known ? (
            <Empty icon="sailing" title={t('voyage.first')} text={t('voyage.firstHint')} action={create} />
          ) : (
            <Empty icon="error" title={t('voyage.listUnreadable')} text={t('voyage.unreadableHint')} action={retry} />
          )
        }
        ListFooterComponent={<BrowserNote />}
      />
    </Page>
  );
}
