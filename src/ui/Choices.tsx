import { StyleSheet } from 'react-native';

import { corner, space } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Labelled, type LabelProps } from './Labelled';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

type Props<Value> = LabelProps & {
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  nameOf: (value: Value) => string;
  /** Leaves the label to screen readers, and shares the width: a switch between views. */
  bare?: boolean;
};

/** One of a few, as pill chips. */
export function Choices<Value extends string | number>(props: Props<Value>) {
  const { options, value, onChange, nameOf, bare, ...frame } = props;
  const { colors } = useTheme();
  const chips = (
    <Row wrap gap={bare ? 'xs' : 'sm'} role="radiogroup" aria-label={frame.label}>
      {options.map((option) => {
        const chosen = option === value;
        const look = chosen
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.outline };
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            holds={bare}
            onPress={() => onChange(option)}
            style={[styles.chip, bare && styles.shared, look]}
          >
            <Txt face={bare ? 'bar' : 'strong'} color={chosen ? 'onAccent' : 'text'} center>
              {nameOf(option)}
            </Txt>
          </Touchable>
        );
      })}
    </Row>
  );
  return bare ? chips : <Labelled {...frame}>{chips}</Labelled>;
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
  },
  shared: { flexGrow: 1, paddingHorizontal: space.xs },
});
