/** The picker is open while it is mounted. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  /** Must keep its identity while the picker is open, or Android resets the dialog. */
  value: Date;
  /** Android's time dialog ignores this, so the caller also validates the result. */
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};
