import { t } from '../../i18n/translate';
import { labelCrew } from '../../lib/voyage/names';
import type { CrewMember } from '../../lib/voyage/voyage';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/Sheet';
import { presentSheet } from '../../ui/sheets';

/** The id of the person who holds this phone, if they say. */
export function askWho(crew: readonly CrewMember[]): Promise<string | undefined> {
  const members = [...labelCrew(crew).values()].filter(({ leftAt }) => leftAt === null);
  if (members.length === 0) return Promise.resolve(undefined);
  return presentSheet<string>((close) => (
    <Sheet
      title={t('transfer.who.title')}
      subtitle={t('transfer.who.hint')}
      footer={<Button look="secondary" label={t('transfer.who.nobody')} onPress={() => close()} />}
    >
      <Column gap="xs">
        {members.map((member) => (
          <MenuRow
            key={member.id}
            lead={<Avatar member={member} />}
            label={member.label}
            onPress={() => close(member.id)}
          />
        ))}
      </Column>
    </Sheet>
  ));
}
