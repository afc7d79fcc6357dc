import type { NamedMember } from '../../lib/voyage/names';
import { Avatar } from '../../ui/Avatar';
import { Caption } from '../../ui/Caption';
import { Column, Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';

export function MemberLine({ member, note, large }: { member: NamedMember; note?: string; large?: boolean }) {
  return (
    <Row gap="md">
      <Avatar member={member} size={large ? 44 : 36} />
      <Column gap="none" grow>
        <Txt face={large ? 'sheetTitle' : 'button'}>{member.label}</Txt>
        <Caption>{note}</Caption>
      </Column>
    </Row>
  );
}
