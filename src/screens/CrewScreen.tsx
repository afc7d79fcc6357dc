import { AddCrewSheet } from '../features/crew/AddCrewSheet';
import { CrewList } from '../features/crew/CrewList';
import { OrderSheet } from '../features/crew/OrderSheet';
import { useScheduleEdit } from '../features/schedule/useScheduleEdit';
import { VoyagePage } from '../features/voyages/VoyagePage';
import { useRoutes } from '../hooks/routes';
import { useVoyage } from '../hooks/useVoyage';
import { factsText } from '../i18n/listWords';
import { t } from '../i18n/translate';
import { aboard } from '../lib/voyage/voyage';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { presentSheet } from '../ui/sheets';

export function CrewScreen() {
  const record = useVoyage();
  const routes = useRoutes();
  const edit = useScheduleEdit();
  const { voyage, crew, plan } = record;
  const count = aboard(crew).length;
  const editable = voyage.status !== 'finished';

  const add = {
    label: t('crew.add'),
    icon: 'person-add',
    onPress: () => void presentSheet((close) => <AddCrewSheet record={record} onDone={close} />),
  } as const;
  const reorder = () => presentSheet((close) => <OrderSheet record={record} onDone={close} />);
  const generate = async () => (await edit(voyage.id, { kind: 'generate' })) && routes.navigate('Schedule');

  if (count === 0) {
    return (
      <VoyagePage title={t('crew.title')}>
        <Empty icon="groups" title={t('crew.empty')} text={t('crew.emptyHint')} action={add} />
      </VoyagePage>
    );
  }
  return (
    <VoyagePage
      title={t('crew.title')}
      subtitle={factsText(t('voyage.crewCount', { count }), voyage.name)}
      scroll={false}
      actions={editable && count > 1 && <IconButton icon="swap-vert" label={t('crew.order')} onPress={reorder} />}
      footer={
        editable && (
          <Row wrap>
            <Button {...add} look="secondary" grow />
            {!plan.generated && <Button label={t('crew.generate')} grow onPress={generate} />}
          </Row>
        )
      }
    >
      <CrewList />
    </VoyagePage>
  );
}
