import { StyleSheet } from 'react-native';

import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { useActiveVoyageId, useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { PauseRow } from '../status/AlertPause';
import { ExportRow } from '../transfer/ExportRow';
import { useEndVoyage } from './useEndVoyage';

export function VoyageMenu() {
  const { settings } = useApp();
  const { id, status } = useVoyage().voyage;
  const routes = useRoutes();
  const end = useEndVoyage();
  const followed = useActiveVoyageId() === id;
  const keepScreenOn = usePreference('keepScreenOn');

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
        {followed && <PauseRow />}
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
