import { StyleSheet } from 'react-native';

import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { space } from '../../theme/metrics';
import { askYesNo } from '../../ui/ask';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { ExportRow } from '../transfer/ExportRow';

export function VoyageMenu() {
  const { settings } = useApp();
  const { id, status } = useVoyage().voyage;
  const routes = useRoutes();
  const edit = useScheduleEdit();
  const keepScreenOn = usePreference('keepScreenOn');

  async function end() {
    const question = { title: t('voyage.endTitle'), text: t('voyage.endHint'), yes: t('voyage.end'), danger: true };
    if (await askYesNo(question)) await edit(id, { kind: 'end' });
  }

  return (
    <>
      <Card style={styles.menu}>
        {status === 'active' && (
          <SwitchRow
            label={t('watch.keepScreenOn')}
            value={keepScreenOn}
            onChange={(on) => settings.patch({ keepScreenOn: on })}
          />
        )}
        <MenuRow icon="edit" label={t('voyage.edit')} onPress={() => routes.navigate('Editor', { voyageId: id })} />
        <ExportRow />
        <MenuRow
          icon="group-add"
          label={t('voyage.nextLeg')}
          onPress={() => routes.navigate('Editor', { nextLegOf: id })}
        />
      </Card>
      {status === 'active' && <Button label={t('voyage.end')} icon="flag" look="danger" onPress={end} />}
    </>
  );
}

const styles = StyleSheet.create({ menu: { gap: space.xs, paddingVertical: space.sm } });
