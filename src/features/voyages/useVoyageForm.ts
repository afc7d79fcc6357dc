import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRoutes, type RootRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyageById } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { changesBetween, newSetup, setupFaults, tidySetup } from '../../lib/voyage/setup';
import { aboard, voyageSetupSchema, type VoyageSetup } from '../../lib/voyage/voyage';
import { confirmDiscard } from '../../ui/ask';
import { usePro } from '../paywall/usePro';
import { useScheduleEdit } from '../schedule/useScheduleEdit';

const isEmpty = (fields: object) => Object.keys(fields).length === 0;

export function useVoyageForm({ voyageId, nextLegOf }: RootRoutes['Editor']) {
  const { voyages, services } = useApp();
  const routes = useRoutes();
  const timeZone = usePhoneZone();
  const edit = useScheduleEdit();
  const { pro } = usePro();
  const edited = useVoyageById(voyageId);
  const lastLeg = useVoyageById(nextLegOf);
  const [openedAt] = useState(services.clock.now);
  const [initial] = useState(() => {
    if (edited) return voyageSetupSchema.parse(edited.voyage);
    const fresh = newSetup(timeZone, openedAt, lastLeg?.voyage);
    return pro ? fresh : { ...fresh, skipperMode: false, bosunMode: false };
  });
  const [setup, setSetup] = useState(initial);
  const [tried, setTried] = useState(false);
  const [savedId, setSavedId] = useState<string | null>(null);

  const tidy = tidySetup(setup);
  const changes = changesBetween(initial, tidy);
  const faults = setupFaults(tidy);

  usePreventRemove(!savedId && !isEmpty(changes), async ({ data }) => {
    if (await confirmDiscard()) routes.dispatch(data.action);
  });
  // Leaves only after the guard above has been lifted.
  useEffect(() => {
    if (!savedId) return;
    if (voyageId) return routes.goBack();
    const crewTab = { name: 'Voyage', params: { voyageId: savedId, screen: 'Crew' } } as const;
    routes.reset({ index: 1, routes: [{ name: 'Voyages' }, crewTab] });
  }, [routes, savedId, voyageId]);

  async function save() {
    setTried(true);
    if (!isEmpty(faults)) return services.toaster.show('danger', t('voyage.editor.checkFields'));
    if (voyageId) {
      if (isEmpty(changes) || (await edit(voyageId, { kind: 'configure', changes }))) setSavedId(voyageId);
      return;
    }
    const id = await voyages.create(tidy, aboard(lastLeg?.crew ?? []));
    if (lastLeg?.voyage.meMemberId) await voyages.markMe(id, lastLeg.voyage.meMemberId);
    setSavedId(id);
  }

  const status = edited?.voyage.status;
  const departed = status === 'active' && initial.startAt <= openedAt;
  return {
    setup,
    tried,
    faults: tried ? faults : { endAt: faults.endAt },
    stage: !status ? 'new' : status === 'finished' ? 'finished' : departed ? 'departed' : 'planned',
    change: (fields: Partial<VoyageSetup>) => setSetup((current) => ({ ...current, ...fields })),
    save,
  } as const;
}
