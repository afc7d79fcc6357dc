import { useState, type CSSProperties } from 'react';

import { clockText } from '../i18n/timeWords';
import { dateIn, instantIn } from '../lib/time/zone';
import { useTheme } from '../theme/theme';
import { faces } from '../theme/typeface';
import { inputBox } from './inputLook';
import { Labelled } from './Labelled';
import type { MomentFieldProps } from './momentFieldProps';

const COMPLETE = /^(2[01]\d\d-\d\d-\d\d)T(\d\d):(\d\d)/;

export function MomentField({ value, timeZone, onChange, ...frame }: MomentFieldProps) {
  const { colors } = useTheme();
  // While someone types, the field passes through dates that do not exist yet.
  const [typed, setTyped] = useState<string | null>(null);

  function change(text: string) {
    const [, date, hour, minute] = COMPLETE.exec(text) ?? [];
    setTyped(date ? null : text);
    if (date) onChange(instantIn(timeZone, date, Number(hour) + Number(minute) / 60));
  }

  const { fontFamily, fontSize } = faces.input.style;
  const style: CSSProperties = {
    ...inputBox(colors, !!frame.error),
    fontFamily,
    fontSize: `min(${fontSize}px, 5vw)`,
    color: colors.text,
    outlineColor: colors.accent,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
  };
  return (
    <Labelled {...frame}>
      <input
        type="datetime-local"
        aria-label={frame.label}
        value={typed ?? `${dateIn(timeZone, value)}T${clockText(value, timeZone)}`}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyped(null)}
        style={style}
      />
    </Labelled>
  );
}
