import type { NamedMember } from '../../lib/voyage/names';
import { Avatar } from '../../ui/Avatar';
import { Caption } from '../../ui/Caption';
import { Column, Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { useIsCramped } from '../../ui/useIsCramped';

export function MemberLine({ member, note, large }: { member: NamedMember; note?: string; large?: boolean }) {
  const cramped = useIsCramped();
  return (
    <Row gap="md">
      {!cramped && <Avatar member={member} size={large ? 44 : 36} />}
      <Column gap="none" grow>
        <Txt face={large ? 'sheetTitle' : 'button'}>{member.label}</Txt>
        <Caption>{note}</Caption>
      </Column>
    </Row>
  );
}
