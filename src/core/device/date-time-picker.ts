/** A modal picker that shows and returns Europe/Berlin times. All times are epoch milliseconds. */
export interface DateTimePickerProps {
  readonly isOpen: boolean;
  readonly mode: 'date' | 'time' | 'datetime';
  readonly value: number;
  readonly minimum?: number;
  readonly maximum?: number;
  readonly onConfirm: (time: number) => void;
  readonly onCancel: () => void;
}
