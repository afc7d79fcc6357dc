import { useCallback, useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { GlanceScope, useVoyageById, VoyageScope } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { Empty } from '../../ui/Empty';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';

/** Opens a voyage, and puts it in scope for its tabs. */
export function VoyageGate({ voyageId, children }: { voyageId: string; children: ReactNode }) {
  const { voyages } = useApp();
  const routes = useRoutes();
  const record = useVoyageById(voyageId);
  // An edit redraws every tab that has been opened. In slices, that does not hold up the answer to the tap.
  const drawn = useDeferredValue(record);
  const [glance] = useState(() => voyages.glanceAt(voyageId));
  const [failed, setFailed] = useState(false);
  const open = useCallback(() => voyages.open(voyageId).then((opened) => setFailed(!opened)), [voyages, voyageId]);
  const painted = useDeferredValue(true, false);
  useEffect(() => void (painted && open()), [painted, open]);

  const shown = drawn ? record && drawn : !failed && glance;
  if (shown) {
    return (
      <VoyageScope value={shown}>
        <GlanceScope value={!drawn}>{children}</GlanceScope>
      </VoyageScope>
    );
  }
  const retry = { label: t('common.retry'), onPress: open };
  return (
    <Page title={t('voyage.one')} backLabel={t('voyage.all')} onBack={() => routes.popTo('Voyages')}>
      {failed ? (
        <Empty icon="error" title={t('voyage.unreadable')} text={t('voyage.unreadableHint')} action={retry} />
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
