import type { FieldProps } from '../Field';

export interface DateFieldProps extends FieldProps {
  withTime?: boolean;
  /** A `Day`, or with `withTime` a `WallClock`. Empty for none. */
  value: string;
  /** The value as the app spells it, for a control that does not show its own. */
  text: string;
  clock24?: boolean;
  clearable?: boolean;
  onChange(value: string): void;
}
