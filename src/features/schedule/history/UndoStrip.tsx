import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../hooks/useNow';
import { useVoyage } from '../../../hooks/useVoyage';
import { t } from '../../../i18n/translate';
import { MINUTE_MS } from '../../../lib/time/spans';
import { corner, space } from '../../../theme/metrics';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Txt } from '../../../ui/Txt';
import { useIsCramped } from '../../../ui/useIsCramped';
import { useUndo } from './useUndo';

const OFFERED_MS = 2 * MINUTE_MS;
const ROOM_FOR_A_WORD_DP = 360;

/** Confirms a change that was just made, and offers to take it back. Later on, the history does. */
export function UndoStrip() {
  const record = useVoyage();
  const now = useNow(MINUTE_MS, record);
  const last = useUndo(record);
  const cramped = useIsCramped(ROOM_FOR_A_WORD_DP);
  const newest = record.plan.history.at(-1);
  const [dismissed, setDismissed] = useState<typeof newest>();
  if (!last || !newest || newest === dismissed || now - last.step.at > OFFERED_MS) return null;
  // After an undo it goes away, so that a second tap cannot take back a second change.
  if (newest.change.kind !== last.step.change.kind || newest.change.kind === 'generated') return null;
  const undo = { label: t('schedule.history.undo'), onPress: last.undo };
  return (
    <Card edge="accent" fill="accentFill" style={styles.strip} testID="undo-strip">
      <Txt face="barCaption" role="status" style={styles.text}>
        {last.text}
      </Txt>
      {cramped ? <IconButton icon="undo" {...undo} /> : <Button look="secondary" {...undo} />}
      <IconButton icon="close" label={t('common.close')} color="quiet" onPress={() => setDismissed(newest)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: space.sm,
    padding: space.xs,
    paddingRight: 0,
    borderRadius: corner.control,
  },
  text: { flex: 1, paddingHorizontal: space.sm },
});
