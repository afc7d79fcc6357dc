import { t } from '../../i18n/translate';
import { ROLES, type MemberDetails } from '../../lib/voyage/voyage';
import { Choices } from '../../ui/Choices';
import { SwitchRow } from '../../ui/SwitchRow';
import { AvatarPicker } from './AvatarPicker';

type Props = { details: MemberDetails; onChange: (changes: Partial<MemberDetails>) => void };

/** Everything about a person but the name. */
export function MemberFields({ details, onChange }: Props) {
  return (
    <>
      <AvatarPicker value={details.emoji} onChange={(emoji) => onChange({ emoji })} />
      <Choices
        label={t('crew.role')}
        options={ROLES}
        value={details.role}
        nameOf={(role) => t(`crew.roles.${role}`)}
        onChange={(role) => onChange({ role })}
      />
      <SwitchRow
        label={t('crew.noWatches')}
        value={!details.onWatchList}
        onChange={(off) => onChange({ onWatchList: !off })}
      />
      <SwitchRow
        label={t('crew.noGalley')}
        value={!details.onGalleyList}
        onChange={(off) => onChange({ onGalleyList: !off })}
      />
    </>
  );
}
