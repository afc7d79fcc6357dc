import { t } from '../../i18n/translate';
import { WATCH_HOURS, WATCH_SIZES, type VoyageSetup } from '../../lib/voyage/voyage';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { SwitchRow } from '../../ui/SwitchRow';
import { usePro } from '../paywall/usePro';

const SYSTEMS = ['rotation', 'fixed'] as const;
const PRO_MODES = ['skipperMode', 'bosunMode'] as const;

type Props = { setup: VoyageSetup; onChange: (changes: Partial<VoyageSetup>) => void };

export function WatchFields({ setup, onChange }: Props) {
  const { pro, unlock } = usePro();
  const rotating = setup.system === 'rotation';
  return (
    <>
      <Card>
        <Choices
          label={t('voyage.editor.system')}
          hint={t(`voyage.editor.${setup.system}Hint`)}
          options={SYSTEMS}
          value={setup.system}
          nameOf={(system) => t(`voyage.editor.${system}`)}
          onChange={(system) => onChange({ system })}
        />
        {rotating && (
          <Choices<number>
            label={t('voyage.editor.watchHours')}
            options={WATCH_HOURS}
            value={setup.watchHours}
            nameOf={(hours) => t('common.hours', { hours })}
            onChange={(watchHours) => onChange({ watchHours })}
          />
        )}
        <Choices<number>
          label={t('voyage.editor.watchSize')}
          options={WATCH_SIZES}
          value={setup.watchSize}
          nameOf={String}
          onChange={(watchSize) => onChange({ watchSize })}
        />
        {rotating && (
          <SwitchRow
            label={t('voyage.editor.shareNights')}
            hint={t('voyage.editor.shareNightsHint')}
            value={setup.shareNights}
            onChange={(shareNights) => onChange({ shareNights })}
          />
        )}
      </Card>
      <Card>
        {PRO_MODES.map((mode) => (
          <SwitchRow
            key={mode}
            label={t(`voyage.editor.${mode}`)}
            hint={t(`voyage.editor.${mode}Hint`)}
            badge={pro ? undefined : t('common.pro')}
            value={setup[mode]}
            onChange={async (on) => (await unlock()) && onChange({ [mode]: on })}
          />
        ))}
      </Card>
    </>
  );
}
