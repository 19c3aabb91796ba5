import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { IconName } from '@/constants/icons';
import { Chip } from './Chip';
import { InputFrame, type InputLabels } from './InputFrame';
import { OptionPicker, type SelectionProps } from './OptionPicker';
import type { OptionValue } from './options';
import { PickerBox } from './PickerBox';

export type SelectBoxProps<Value extends OptionValue> = SelectionProps<Value> & InputLabels;

/** A select for a form. */
export function SelectBox<Value extends OptionValue>(props: SelectBoxProps<Value>): ReactNode {
  return (
    <InputFrame {...props}>
      <OptionPicker
        {...props}
        renderTrigger={(selectedLabel, openSheet) => (
          <PickerBox
            label={props.label}
            valueText={selectedLabel}
            icon="chevron-down"
            error={props.error}
            onPress={openSheet}
          />
        )}
      />
    </InputFrame>
  );
}

interface SelectRowProps<Value extends OptionValue> extends SelectionProps<Value> {
  icon?: IconName;
  subtitle?: string;
}

/** A select for a `Card` of settings. */
export function SelectRow<Value extends OptionValue>({
  icon,
  subtitle,
  ...props
}: SelectRowProps<Value>): ReactNode {
  return (
    <OptionPicker
      {...props}
      renderTrigger={(selectedLabel, openSheet) => (
        <ListRow
          icon={icon}
          title={props.label}
          subtitle={subtitle}
          value={selectedLabel}
          hasChevron
          onPress={openSheet}
        />
      )}
    />
  );
}

/** A select for a list filter. It is highlighted unless its value is `null`. */
export function SelectChip<Value extends OptionValue>(props: SelectionProps<Value>): ReactNode {
  return (
    <OptionPicker
      {...props}
      renderTrigger={(selectedLabel, openSheet) => (
        <Chip
          label={selectedLabel}
          accessibilityLabel={`${props.label}, ${selectedLabel}`}
          trailingIcon="menu-down"
          isSelected={props.value !== null}
          onPress={openSheet}
        />
      )}
    />
  );
}
