import { useState } from 'react';

import { t } from '../../i18n/translate';
import { idsOf, sameIds } from '../../lib/schedule/eligibility';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { membersOf } from '../../lib/voyage/names';
import { aboard } from '../../lib/voyage/voyage';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { useScheduleEdit } from '../schedule/useScheduleEdit';
import { MemberLine } from './MemberLine';

export function OrderSheet({ record: { voyage, crew }, onDone }: { record: VoyageRecord; onDone: () => void }) {
  const edit = useScheduleEdit();
  const before = idsOf(aboard(crew));
  const [ids, setIds] = useState(before);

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
              <MemberLine member={member} />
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
