import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { freeAvatars } from '../../lib/voyage/avatars';
import { splitNames } from '../../lib/voyage/names';
import { aboard, MAX_CREW, type MemberDetails } from '../../lib/voyage/voyage';
import { confirmDiscard } from '../../ui/ask';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { Txt } from '../../ui/Txt';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { MemberFields } from './MemberFields';
import { nameProblem } from './nameProblem';

const USUAL = { role: 'crew', onWatchList: true, onGalleyList: true } as const;

/** Takes one person with their details, or a whole list of names. */
export function AddCrewSheet({ record: { voyage, crew }, onDone }: { record: VoyageRecord; onDone: () => void }) {
  const { device } = useApp().services;
  const edit = useScheduleEdit();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<Partial<MemberDetails>>({});
  const [tried, setTried] = useState(false);

  const names = splitNames(text);
  const room = MAX_CREW - aboard(crew).length;
  const problem = names.length > room ? t('crew.tooMany', { most: MAX_CREW, room }) : nameProblem(names);
  const people = freeAvatars(crew, Math.max(1, Math.min(names.length, room))).map((emoji, index) => ({
    ...USUAL,
    name: names[index] ?? '',
    emoji,
    ...(names.length <= 1 && chosen),
  }));

  async function add() {
    setTried(true);
    if (problem) return;
    const members = people.map((person) => ({ ...person, id: device.newId() }));
    if (await edit(voyage.id, { kind: 'join', members })) onDone();
  }

  return (
    <Sheet
      title={t('crew.add')}
      mayDismiss={names.length > 0 ? confirmDiscard : undefined}
      footer={<Button label={t('crew.addCount', { count: Math.max(1, names.length) })} onPress={add} />}
    >
      <TextField
        label={t('crew.names')}
        hint={t('crew.namesHint')}
        error={tried || names.length > 0 ? problem : undefined}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
      />
      {names.length <= 1 && people[0] ? (
        <MemberFields details={people[0]} onChange={(changes) => setChosen({ ...chosen, ...changes })} />
      ) : (
        <Row wrap gap="md">
          {people.map((person) => (
            <Row key={person.emoji} gap="xs" style={styles.person}>
              <Avatar member={person} />
              <Txt face="strong">{person.name}</Txt>
            </Row>
          ))}
        </Row>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ person: { maxWidth: '100%' } });
