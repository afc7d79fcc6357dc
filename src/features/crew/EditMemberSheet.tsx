import { useState } from 'react';

import { t } from '../../i18n/translate';
import { tidyName, type NamedMember } from '../../lib/voyage/names';
import { changesBetween } from '../../lib/voyage/setup';
import { memberDetailsSchema, type MemberDetails, type Voyage } from '../../lib/voyage/voyage';
import { askYesNo, confirmDiscard } from '../../ui/ask';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { MemberFields } from './MemberFields';
import { nameProblem } from './nameProblem';

type Props = { voyage: Voyage; member: NamedMember; onDone: () => void };

export function EditMemberSheet({ voyage, member, onDone }: Props) {
  const edit = useScheduleEdit();
  const [details, setDetails] = useState(() => memberDetailsSchema.parse(member));
  const name = tidyName(details.name);
  const changes = changesBetween<MemberDetails>(member, { ...details, name });
  const changed = Object.keys(changes).length > 0;
  const problem = nameProblem([name]);

  async function save() {
    if (problem) return;
    if (!changed || (await edit(voyage.id, { kind: 'editMember', id: member.id, changes }))) onDone();
  }

  async function remove() {
    const sure = await askYesNo({
      title: t('crew.removeTitle', { name: member.label }),
      text: voyage.status === 'active' ? t('crew.removeAtSea') : undefined,
      yes: t('crew.remove'),
      danger: true,
    });
    if (sure && (await edit(voyage.id, { kind: 'leave', id: member.id }))) onDone();
  }

  return (
    <Sheet
      title={member.label}
      mayDismiss={changed ? confirmDiscard : undefined}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        label={t('crew.name')}
        error={problem}
        value={details.name}
        onChangeText={(typed) => setDetails({ ...details, name: typed })}
        autoCorrect={false}
        autoCapitalize="words"
      />
      {voyage.status !== 'finished' && (
        <>
          <MemberFields details={details} onChange={(fields) => setDetails({ ...details, ...fields })} />
          <Button label={t('crew.remove')} look="danger" icon="person-remove" onPress={remove} />
        </>
      )}
    </Sheet>
  );
}
