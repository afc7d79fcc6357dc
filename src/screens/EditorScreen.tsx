import { PassageFields } from '../features/voyages/PassageFields';
import { useVoyageForm } from '../features/voyages/useVoyageForm';
import { WatchFields } from '../features/voyages/WatchFields';
import type { RouteProps } from '../hooks/routes';
import { t } from '../i18n/translate';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Panes } from '../ui/Panes';

export function EditorScreen({ route, navigation }: RouteProps<'Editor'>) {
  const { setup, faults, stage, tried, change, save } = useVoyageForm(route.params);
  return (
    <Page
      title={t(stage === 'new' ? 'voyage.create' : 'voyage.edit')}
      subtitle={stage === 'departed' ? t('voyage.editor.futureOnly') : undefined}
      stage={Object.values(faults).some(Boolean) && tried ? 'refused' : 'editing'}
      onBack={navigation.goBack}
      footer={<Button label={t(stage === 'new' ? 'voyage.editor.saveNew' : 'common.save')} onPress={save} />}
    >
      <Panes
        first={<PassageFields setup={setup} faults={faults} stage={stage} onChange={change} />}
        second={stage !== 'finished' && <WatchFields setup={setup} onChange={change} />}
      />
    </Page>
  );
}
