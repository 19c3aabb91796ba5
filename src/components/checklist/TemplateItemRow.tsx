import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/form/fields';
import type { TemplateFormValues } from '@/domain/checklist/templateForm';
import { DragHandle } from './DragHandle';

interface TemplateItemRowProps {
  control: Control<TemplateFormValues>;
  index: number;
  itemCount: number;
  onInsert: (index: number) => void;
  onMove: (sourceIndex: number, targetIndex: number) => void;
  onRemove: (index: number) => void;
}

export const TemplateItemRow = memo(function TemplateItemRow({
  control,
  index,
  itemCount,
  onInsert,
  onMove,
  onRemove,
}: TemplateItemRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus-circle-outline"
        label={`Delete step ${index + 1}`}
        color="danger"
        onPress={() => onRemove(index)}
      />
      <View style={styles.input}>
        <TextField
          control={control}
          name={`items.${index}.text`}
          label={`Step ${index + 1}`}
          isLabelHidden
          placeholder={`Step ${index + 1}`}
          multiline
          scrollEnabled={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => onInsert(index + 1)}
        />
      </View>
      <DragHandle index={index} itemCount={itemCount} onMove={onMove} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
  },
  input: { flex: 1 },
}));
