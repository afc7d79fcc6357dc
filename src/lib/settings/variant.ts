export type Variant = 'development' | 'preview' | 'store';

/** Anything not named otherwise is a store build, so that a forgotten setting never gives Pro away. */
export function variantNamed(name: string | undefined): Variant {
  return name === 'development' || name === 'preview' ? name : 'store';
}
