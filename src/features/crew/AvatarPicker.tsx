import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/translate';
import { AVATARS } from '../../lib/voyage/avatars';
import { corner } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';

const SHOWN_AT_FIRST = 4;

export function AvatarPicker({ value, onChange }: { value: string; onChange: (emoji: string) => void }) {
  const { name, colors } = useTheme();
  const [all, setAll] = useState(false);
  const [choices] = useState(() => [...new Set([value, ...AVATARS])]);
  // Night vision shows initials, so there is nothing to choose from.
  if (name === 'red') return null;
  return (
    <Labelled label={t('crew.emoji')}>
      <Row wrap gap="xs">
        {choices.slice(0, all ? undefined : SHOWN_AT_FIRST).map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={emoji}
            aria-checked={emoji === value}
            onPress={() => onChange(emoji)}
            style={[styles.choice, emoji === value && { borderColor: colors.accent }]}
          >
            <Avatar member={{ name: '', emoji }} size={40} />
          </Touchable>
        ))}
        {!all && <IconButton icon="more-horiz" label={t('crew.moreEmoji')} onPress={() => setAll(true)} />}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
