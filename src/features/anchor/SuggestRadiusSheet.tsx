import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { RADIUS_M, radiusForRode } from '../../lib/anchor/radius';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useLength } from './useAnchorage';
import { useLengthField } from './useNumberField';

const LONGEST_BOAT_M = 150;

export function SuggestRadiusSheet({ onUse }: { onUse: (radiusM: number) => void }) {
  const { gear } = useApp().anchor.setup;
  const length = useLength();
  const chain = useLengthField(null, RADIUS_M.most);
  const boat = useLengthField(gear.state.getState().boatLengthM, LONGEST_BOAT_M);
  const radiusM = chain.number === null || boat.number === null ? null : radiusForRode(chain.number, boat.number);

  function accept() {
    if (radiusM === null) return;
    void gear.patch({ boatLengthM: boat.number });
    onUse(radiusM);
  }

  const label =
    radiusM === null ? t('anchor.radius.useNone') : t('anchor.radius.use', { radius: length(radiusM).text });
  return (
    <Sheet
      title={t('anchor.radius.suggest')}
      subtitle={t('anchor.radius.suggestText')}
      footer={<Button label={label} disabled={radiusM === null} onPress={accept} />}
    >
      <TextField label={t('anchor.radius.chain', { unit: chain.unit })} {...chain.input} />
      <TextField label={t('anchor.radius.boat', { unit: boat.unit })} {...boat.input} />
    </Sheet>
  );
}
