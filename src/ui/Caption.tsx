import type { ComponentProps } from 'react';

import { Txt } from './Txt';

/** A small, quiet line under something louder. Without a text it takes no room. */
export function Caption(props: Omit<ComponentProps<typeof Txt>, 'face' | 'color'>) {
  return props.children ? <Txt face="caption" color="quiet" {...props} /> : null;
}
