import { StyleSheet } from 'react-native';

import { Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';

type Props<Value> = { label: string; values: { before: Value; after: Value }; textOf: (value: Value) => string };

/** A figure as it is and as it would be. One that stays the same is shown once, and quietly. */
export function BeforeAfter<Value>({ label, values, textOf }: Props<Value>) {
  const [before, after] = [textOf(values.before), textOf(values.after)];
  const same = before === after;
  return (
    <Row wrap style={styles.row}>
      <Txt color="quiet">{label}</Txt>
      <Txt face={same ? 'body' : 'strong'} color={same ? 'quiet' : 'text'} style={styles.value}>
        {same ? before : `${before} → ${after}`}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, value: { marginLeft: 'auto' } });
