import { usePhoneZone } from '../../hooks/usePhoneZone';
import { durationText, momentText, zoneText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { DAY_MS } from '../../lib/time/spans';
import type { SetupFaults } from '../../lib/voyage/setup';
import { MAX_PLANNED_DAYS, MAX_TITLE_LENGTH, type VoyageSetup } from '../../lib/voyage/voyage';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Labelled } from '../../ui/Labelled';
import { MomentField } from '../../ui/MomentField';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { Txt } from '../../ui/Txt';

const USUAL_LENGTH_MS = 7 * DAY_MS;

type Props = {
  setup: VoyageSetup;
  faults: SetupFaults;
  onChange: (changes: Partial<VoyageSetup>) => void;
  /** How much is history already, and so cannot be changed. */
  stage: 'new' | 'planned' | 'departed' | 'finished';
};

export function PassageFields({ setup, faults, onChange, stage }: Props) {
  const timeZone = usePhoneZone();
  const { startAt, endAt } = setup;
  const errorOf = (field: keyof SetupFaults) =>
    faults[field] && t(`voyage.editor.${faults[field]}`, { letters: MAX_TITLE_LENGTH, days: MAX_PLANNED_DAYS });

  return (
    <>
      <Card>
        <TextField
          label={t('voyage.editor.name')}
          placeholder={t('voyage.editor.nameExample')}
          value={setup.name}
          error={errorOf('name')}
          autoFocus={stage === 'new'}
          onChangeText={(name) => onChange({ name })}
        />
        <TextField
          label={t('voyage.editor.vessel')}
          value={setup.vessel ?? ''}
          error={errorOf('vessel')}
          autoCapitalize="words"
          onChangeText={(vessel) => onChange({ vessel })}
        />
      </Card>
      {stage !== 'finished' && (
        <Card>
          {stage === 'departed' ? (
            <Labelled label={t('voyage.editor.departure')}>
              <Txt>{momentText(startAt, timeZone)}</Txt>
            </Labelled>
          ) : (
            <MomentField
              label={t('voyage.editor.departure')}
              value={startAt}
              timeZone={timeZone}
              onChange={(at) => onChange({ startAt: at })}
            />
          )}
          <SwitchRow
            label={t('voyage.editor.hasEnd')}
            hint={endAt === null ? t('voyage.editor.noEndHint') : undefined}
            value={endAt !== null}
            onChange={(on) => onChange({ endAt: on ? startAt + USUAL_LENGTH_MS : null })}
          />
          {endAt !== null && (
            <MomentField
              label={t('voyage.editor.end')}
              hint={endAt > startAt ? durationText(endAt - startAt) : undefined}
              error={errorOf('endAt')}
              value={endAt}
              timeZone={timeZone}
              onChange={(at) => onChange({ endAt: at })}
            />
          )}
          <Labelled label={t('voyage.editor.clock')} hint={t('voyage.editor.clockHint')}>
            <Txt>{zoneText(setup.timeZone, startAt)}</Txt>
          </Labelled>
          {setup.timeZone !== timeZone && (
            <Button
              look="secondary"
              label={t('voyage.editor.followPhone', { zone: zoneText(timeZone, startAt) })}
              onPress={() => onChange({ timeZone })}
            />
          )}
        </Card>
      )}
    </>
  );
}
