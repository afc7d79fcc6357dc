import { useState } from 'react';

import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { readNumber } from '../../lib/anchor/typedNumber';
import { METRES_PER_FOOT } from '../../lib/settings/settings';

/** A number from 0 to `most`. `scale` is the size of the typed unit. */
export function useNumberField(initial: number | null, most: number, scale = 1) {
  const write = (number: number) => String(Math.round(number / scale));
  const [text, setText] = useState(initial === null ? '' : write(initial));
  const limit = Math.floor(most / scale);
  const typed = readNumber(text, limit);
  return {
    number: typed === null ? null : typed * scale,
    set: (number: number) => setText(write(number)),
    input: {
      value: text,
      onChangeText: setText,
      inputMode: 'decimal',
      selectTextOnFocus: true,
      error: typed !== null || text.trim() === '' ? undefined : t('anchor.range', { most: limit }),
    } as const,
  };
}

/** Typed in the user's unit, and held in metres. */
export function useLengthField(initialM: number | null, mostM: number) {
  const unit = usePreference('lengthUnit');
  return { unit, ...useNumberField(initialM, mostM, unit === 'm' ? 1 : METRES_PER_FOOT) };
}
