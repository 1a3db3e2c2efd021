import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** A local calendar day, `YYYY-MM-DD`. */
  value: string;
  /** A BCP 47 tag such as `en` or `zh-Hans`. */
  language: string;
  colorScheme: 'light' | 'dark';
  /** An inline calendar also reports month and year changes, so its container confirms the choice. */
  onChange: (date: string) => void;
  onCancel: () => void;
}

/** The app mounts `Component` to ask for a date, and unmounts it to close it. */
export interface DatePicker {
  /** True for a calendar that needs a container, false for a system dialog. */
  isInline: boolean;
  Component: ComponentType<DatePickerProps>;
}
