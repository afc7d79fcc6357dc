import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { tones, type Tone } from '../theme/palettes';
import type { FaceName } from '../theme/typeface';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Txt } from './Txt';
import { useIsCramped } from './useIsCramped';

const icons = { info: 'info', good: 'check-circle', caution: 'warning', danger: 'error', quiet: 'info' } as const;

type Props = {
  tone: Tone;
  title?: string;
  text?: string;
  textFace?: FaceName;
  icon?: IconName;
  /** Buttons that mend what the banner names. */
  actions?: (ButtonProps | false | null | undefined)[];
  children?: ReactNode;
};

/** A status, as a tinted panel with an outline. */
export function Banner({ tone, title, text, textFace, icon = icons[tone], actions = [], children }: Props) {
  const { ink, fill } = tones[tone];
  const cramped = useIsCramped();
  const buttons = actions.filter((action) => !!action);
  return (
    <Card edge={tone === 'quiet' ? 'outline' : ink} fill={fill} style={styles.panel}>
      <Row style={cramped ? styles.stacked : styles.top} role={tone === 'danger' ? 'alert' : undefined}>
        <Icon name={icon} color={ink} size={22} />
        <Column gap="xs" grow={!cramped}>
          {title ? (
            <Txt face="strong" color={ink}>
              {title}
            </Txt>
          ) : null}
          {text ? <Txt face={textFace}>{text}</Txt> : null}
        </Column>
      </Row>
      {children}
      {buttons.length > 0 && (
        <Row wrap>
          {buttons.map((button) => (
            <Button key={button.label} look="secondary" grow {...button} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md },
  top: { alignItems: 'flex-start' },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});
