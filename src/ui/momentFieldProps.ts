import type { LabelProps } from './Labelled';

export type MomentFieldProps = LabelProps & { value: number; timeZone: string; onChange: (at: number) => void };
