import type { ReactElement } from 'react';

import { ListCard, RadioRow, Sheet } from '@/core/components';

interface Props<T> {
  readonly isOpen: boolean;
  readonly title: string;
  readonly options: readonly {
    readonly value: T;
    readonly title: string;
    readonly subtitle?: string;
  }[];
  readonly value: T;
  readonly onChange: (value: T) => void;
  readonly onClose: () => void;
}

/** A sheet that closes once an option is chosen. */
export function ChoiceSheet<T extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<T>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.title}
            subtitle={option.subtitle}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
