import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../core/BottomSheet';
import { ListRow, type ListRowProps } from '../core/ListRow';
import { OptionButton } from '../core/OptionButton';
import { SectionHeading } from '../core/SectionHeading';
import type { SelectProps } from '../core/SegmentedControl';
import { Column } from '../core/Stack';

type SelectRowProps<Value> = SelectProps<Value> & Pick<ListRowProps, 'title' | 'leading'>;

/** A row that shows the current value and opens a sheet of the options. */
export function SelectRow<Value>({
  title,
  leading,
  options,
  selectedValue,
  onSelect,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find(({ value }) => value === selectedValue)?.label}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SectionHeading title={title} />
        <Column role="radiogroup" gap="sm">
          {options.map(({ value, label }) => (
            <OptionButton
              key={label}
              role="radio"
              aria-checked={value === selectedValue}
              text={label}
              appearance={value === selectedValue ? 'positive' : 'idle'}
              onPress={() => handleSelect(value)}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
