export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. A half-typed entry is other text, so that a schema refuses it. */
  value: string | null;
  onChange: (value: string | null) => void;
  invalid: boolean;
  testID?: string;
}
