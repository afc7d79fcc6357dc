import type { ReactNode } from 'react';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

export type LabelProps = { label: string; hint?: string; error?: string };

/** The frame of a form control: its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <Txt face="overline" color="quiet">
        {label}
      </Txt>
      {children}
      {error ? (
        <Row gap="xs" role="alert">
          <Icon name="error" color="danger" size={16} />
          <Txt face="caption" color="danger">
            {error}
          </Txt>
        </Row>
      ) : (
        <Caption>{hint}</Caption>
      )}
    </Column>
  );
}
