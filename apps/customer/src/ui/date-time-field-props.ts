import type { FieldText } from './FieldFrame.tsx';

/** Times are epoch milliseconds. The field shows Singapore time wherever the device is. */
export interface DateTimeFieldProps extends FieldText {
  value: number | null;
  /** Gets `null` while a browser's entry is incomplete. */
  onChange: (value: number | null) => void;
  /** The limits guide the picker, but not every platform enforces them, so check the value too. */
  min: number;
  max: number;
}
