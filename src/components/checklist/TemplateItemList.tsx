import { type ReactNode, useCallback, useMemo } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/common/Button';
import { ScreenContent } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { createFormItem, type TemplateFormValues } from '@/domain/checklist/templateForm';
import { TemplateItemRow } from './TemplateItemRow';

/** The column of drag handles. A wider pan area would block the back swipe and text selection. */
const PAN_AREA = { right: 0, width: 56 };

interface TemplateItemListProps {
  control: Control<TemplateFormValues>;
  scrollProps: KeyboardAwareScrollViewProps;
  header: ReactNode;
  footer: ReactNode;
}

/** The form's scroll view, so that a drag can scroll through a long list. */
export function TemplateItemList({
  control,
  scrollProps,
  header,
  footer,
}: TemplateItemListProps): ReactNode {
  const { fields, insert, move, remove, replace } = useFieldArray({ control, name: 'items' });
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(PAN_AREA), []);
  const itemCount = fields.length;

  const insertItem = useCallback(
    (index: number) => insert(index, createFormItem(), { focusName: `items.${index}.text` }),
    [insert],
  );
  const removeItem = useCallback(
    (index: number) => (itemCount > 1 ? remove(index) : replace([createFormItem()])),
    [itemCount, remove, replace],
  );

  return (
    <ReorderableList
      data={fields}
      keyExtractor={(field) => field.id}
      // The form can focus an inserted item only if its row mounts in the same render.
      initialNumToRender={itemCount}
      panGesture={panGesture}
      onReorder={({ from, to }) => move(from, to)}
      renderItem={({ index }) => (
        <TemplateItemRow
          control={control}
          index={index}
          itemCount={itemCount}
          onInsert={insertItem}
          onMove={move}
          onRemove={removeItem}
        />
      )}
      // The default mode wraps the scroll view, and the list's gestures would attach to the wrapper.
      renderScrollComponent={(listProps) => (
        <KeyboardAwareScrollView {...listProps} {...scrollProps} mode="layout" />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Section title="Steps" />
        </View>
      }
      ListFooterComponent={
        <ScreenContent>
          <Button
            label="Add step"
            icon="plus"
            variant="outline"
            onPress={() => insertItem(itemCount)}
          />
          {footer}
        </ScreenContent>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.xs,
  },
}));
