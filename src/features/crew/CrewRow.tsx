import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import type { NamedMember } from '../../lib/voyage/names';
import type { MemberDetails, Voyage } from '../../lib/voyage/voyage';
import { space } from '../../theme/metrics';
import { useTextScale } from '../../theme/textMetrics';
import { afterPaint } from '../../ui/afterPaint';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { presentSheet } from '../../ui/sheets';
import { Touchable } from '../../ui/Touchable';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { DutyToggle } from './DutyToggle';
import { EditMemberSheet } from './EditMemberSheet';
import { MemberLine } from './MemberLine';

const AVATAR_DP = 48;
const LETTER_DP = 9;

/** A long name wraps. The toggles go below it only where they would break one of its words. */
const neededDp = (text: string, textScale: number) =>
  AVATAR_DP + LETTER_DP * textScale * Math.max(...text.split(/[ -]/).map(({ length }) => length));

export function CrewRow({ voyage, member, note }: { voyage: Voyage; member: NamedMember; note: string }) {
  const { voyages } = useApp();
  const edit = useScheduleEdit();
  const textScale = useTextScale();
  const { id, label: name } = member;
  const offRotas = voyage.skipperMode && member.role === 'skipper';
  const fixed = offRotas || voyage.status === 'finished';
  const isMe = voyage.meMemberId === id;
  const change = (changes: Partial<MemberDetails>) => edit(voyage.id, { kind: 'editMember', id, changes });
  const open = () => presentSheet((close) => <EditMemberSheet voyage={voyage} member={member} onDone={close} />);

  return (
    <Card edge={isMe ? 'accent' : 'outline'} style={styles.card}>
      <Touchable
        aria-label={t('crew.editNamed', { name })}
        onPress={open}
        style={[styles.person, { flexBasis: neededDp(`${name} ${note}`, textScale) }]}
      >
        <MemberLine member={member} note={note} />
      </Touchable>
      <Row gap="xs">
        <DutyToggle
          caption={t('crew.watch')}
          label={t('crew.watchNamed', { name })}
          icons={['visibility', 'visibility-off']}
          value={member.onWatchList && !offRotas}
          disabled={fixed}
          onChange={(onWatchList) => change({ onWatchList })}
        />
        <DutyToggle
          caption={t('crew.galley')}
          label={t('crew.galleyNamed', { name })}
          icons={['restaurant', 'no-meals']}
          value={member.onGalleyList && !offRotas}
          disabled={fixed}
          onChange={(onGalleyList) => change({ onGalleyList })}
        />
        <DutyToggle
          caption={t('crew.me')}
          label={t('crew.meNamed', { name })}
          icons={['star', 'star-border']}
          value={isMe}
          onChange={(on) => afterPaint().then(() => voyages.markMe(voyage.id, on ? id : null))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.sm,
  },
  person: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
});
