import { useState } from 'react';

import { t } from '../../i18n/translate';
import { idsOf, sameIds, watchkeepers } from '../../lib/schedule/eligibility';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { formGroups, tooFewForGroups } from '../../lib/schedule/planning/groups';
import { membersOf } from '../../lib/voyage/names';
import { aboard } from '../../lib/voyage/voyage';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { MemberLine } from './MemberLine';

/** The Swedish groups that an order gives. Under way they also depend on who is rested, so none are promised. */
function groupsInOrder(record: VoyageRecord, ids: string[]): string[][] {
  const { system, status, watchSize } = record.voyage;
  const keepers = idsOf(watchkeepers(record));
  if (system !== 'fixed' || status !== 'draft' || tooFewForGroups(keepers.length, watchSize)) return [];
  return formGroups(
    ids.filter((id) => keepers.includes(id)),
    watchSize,
  );
}

export function OrderSheet({ record, onDone }: { record: VoyageRecord; onDone: () => void }) {
  const { voyage, crew } = record;
  const edit = useScheduleEdit();
  const before = idsOf(aboard(crew));
  const [ids, setIds] = useState(before);

  const groups = groupsInOrder(record, ids);
  const groupText = (id: string) => {
    const group = groups.findIndex((members) => members.includes(id)) + 1;
    return group > 0 ? t('schedule.why.group', { group }) : undefined;
  };

  function move(id: string, to: number) {
    const others = ids.filter((other) => other !== id);
    setIds([...others.slice(0, to), id, ...others.slice(to)]);
  }

  async function save() {
    if (sameIds(ids, before) || (await edit(voyage.id, { kind: 'reorder', ids }))) onDone();
  }

  return (
    <Sheet
      title={t('crew.order')}
      subtitle={t(voyage.system === 'fixed' ? 'crew.orderFixedHint' : 'crew.orderRotationHint')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Column gap="xs">
        {membersOf(crew, ids).map((member, index) => (
          <Row key={member.id} gap="none">
            <Column grow>
              <MemberLine member={member} note={groupText(member.id)} />
            </Column>
            <IconButton
              icon="arrow-upward"
              label={t('crew.moveUp', { name: member.label })}
              disabled={index === 0}
              onPress={() => move(member.id, index - 1)}
            />
            <IconButton
              icon="arrow-downward"
              label={t('crew.moveDown', { name: member.label })}
              disabled={index === ids.length - 1}
              onPress={() => move(member.id, index + 1)}
            />
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
