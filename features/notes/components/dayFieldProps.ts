export interface DayFieldProps {
  label: string;
  /** A local day as YYYY-MM-DD. */
  day: string | null;
  onChange(day: string | null): void;
}
