/** The picker is open while it is mounted. Times are epoch milliseconds. */
export interface DateTimePickerProps {
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
  /** Called when the platform's own dialog closes. An inline picker never calls it. */
  onClose(): void;
}
