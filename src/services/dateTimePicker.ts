import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange(value: Date): void;
  /** Called when a dialog closes, after `onChange` if the user confirmed it. */
  onClose(): void;
}

/** The system's date and time picker. `Picker` is open for as long as it is mounted. */
export interface DateTimePickerService {
  /** A dialog reports its value on confirmation. An inline picker reports each change. */
  isDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
