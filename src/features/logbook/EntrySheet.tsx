import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/geo/coordinates';
import type { LogLine } from '../../lib/log/days';
import { checkEntryForm, MAX_NOTE_LENGTH, type EntryForm, type EntryProblems } from '../../lib/log/manualForm';
import { askYesNo, confirmDiscard } from '../../ui/ask';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Column } from '../../ui/Layout';
import { MomentField } from '../../ui/MomentField';
import { Sheet } from '../../ui/Sheet';
import { presentSheet } from '../../ui/sheets';
import { TextField } from '../../ui/TextField';
import { Txt } from '../../ui/Txt';
import { EntryFacts } from './EntryFacts';

type Outcome = 'saved' | 'showOnMap';
type Props = { voyageId: string; line?: LogLine; close: (outcome?: Outcome) => void };

function EntrySheet({ voyageId, line, close }: Props) {
  const { logbook, services } = useApp();
  const timeZone = usePhoneZone();
  const entry = line?.entry;
  const automatic = entry && entry.kind !== 'manual' ? entry : undefined;
  const [initial] = useState<EntryForm>(() => ({
    at: entry?.at ?? services.clock.now(),
    note: entry?.note ?? '',
    position: entry?.position?.source === 'typed' ? formatPosition(entry.position) : '',
  }));
  const [form, setForm] = useState(initial);
  const [problems, setProblems] = useState<EntryProblems>({});

  function set<Field extends keyof EntryForm>(field: Field, value: EntryForm[Field]) {
    setForm((before) => ({ ...before, [field]: value }));
    setProblems((before) => ({ ...before, [field]: undefined }));
  }
  const untouched = JSON.stringify(form) === JSON.stringify(initial);
  const mayLeave = async () => untouched || confirmDiscard();

  async function save() {
    const checked = checkEntryForm(form, automatic ? Infinity : services.clock.now());
    setProblems(checked.problems);
    if (!checked.draft) return;
    const stored = await (automatic
      ? logbook.setNote(voyageId, automatic, form.note)
      : logbook.saveManual(voyageId, checked.draft, entry));
    // A write that failed is retried, and the storage strip says so.
    if (stored) services.toaster.show('good', t('logbook.form.saved'));
    close('saved');
  }

  async function remove() {
    const question = { title: t('logbook.form.deleteTitle'), text: t('logbook.form.deleteText') };
    if (!entry || !(await askYesNo({ ...question, yes: t('common.delete'), danger: true }))) return;
    await logbook.removeManual(voyageId, entry);
    close();
  }

  return (
    <Sheet
      title={entry ? t(`logbook.kind.${entry.kind}`) : t('logbook.form.newTitle')}
      mayDismiss={mayLeave}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {line && (
        <Column gap="xs">
          <Txt face="heading">{momentText(line.entry.at, timeZone)}</Txt>
          <EntryFacts {...line} />
          {automatic && (
            <Caption>{t(automatic.position ? 'logbook.form.automatic' : 'logbook.form.automaticNoFix')}</Caption>
          )}
        </Column>
      )}
      <TextField
        label={t('logbook.form.note')}
        placeholder={t('logbook.form.noteExample')}
        multiline
        autoFocus={!entry?.note}
        value={form.note}
        onChangeText={(note) => set('note', note)}
        error={problems.note && t('logbook.form.noteTooLong', { most: MAX_NOTE_LENGTH, length: form.note.length })}
      />
      {!automatic && (
        <>
          <MomentField
            label={t('logbook.form.time')}
            value={form.at}
            timeZone={timeZone}
            onChange={(at) => set('at', at)}
            error={problems.at && t('logbook.form.future')}
          />
          <TextField
            label={t('logbook.form.position')}
            hint={t('logbook.form.positionHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={form.position}
            onChangeText={(position) => set('position', position)}
            error={problems.position && t(`logbook.form.${problems.position}`)}
          />
        </>
      )}
      {entry?.position && (
        <Button
          look="secondary"
          icon="map"
          label={t('logbook.entry.showOnMap')}
          onPress={async () => (await mayLeave()) && close('showOnMap')}
        />
      )}
      {entry && !automatic && <Button look="danger" icon="delete" label={t('common.delete')} onPress={remove} />}
    </Sheet>
  );
}

/** Opens an entry, or a new manual one. */
export function presentEntry(voyageId: string, line?: LogLine) {
  return presentSheet<Outcome>((close) => <EntrySheet voyageId={voyageId} line={line} close={close} />);
}
