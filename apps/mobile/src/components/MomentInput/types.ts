/** The value is 'YYYY-MM-DD' for a date and 'HH:mm' for a time, or null while none is chosen. */
export type MomentInputProps = {
  kind: 'date' | 'time';
  label: string;
  value: string | null;
  onChange: (value: string | null) => void;
  hint?: string;
  error?: string | null;
  /** Opens the picker as soon as it appears. */
  autoOpen?: boolean;
};
