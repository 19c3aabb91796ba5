import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/common/AppText';
import { Hint } from '@/components/common/Hint';
import { IconButton } from '@/components/common/IconButton';
import { CheckboxRow } from '@/components/input/CheckboxRow';
import { type RunItem, type RunItemKey, toggleRunItem } from '@/domain/checklist/checklistRuns';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { joinParts } from '@/utils/text';
import { NoteEditor } from './NoteEditor';

interface RunItemRowProps extends RunItemKey {
  item: RunItem;
}

export const RunItemRow = memo(function RunItemRow({
  item,
  ...itemKey
}: RunItemRowProps): ReactNode {
  const commitWithToast = useCommitWithToast();
  const [isEditingNote, setIsEditingNote] = useState(false);
  const hasNote = item.note !== '';

  return (
    <View>
      <View style={styles.row}>
        <CheckboxRow
          label={joinParts([item.text, item.note], ', ')}
          isChecked={item.done}
          onToggle={() => void commitWithToast((garage) => toggleRunItem(garage, itemKey))}
        >
          <AppText color={item.done ? 'secondaryText' : 'primaryText'}>{item.text}</AppText>
          {hasNote && !isEditingNote && <Hint>“{item.note}”</Hint>}
        </CheckboxRow>
        {!isEditingNote && (
          <IconButton
            icon="note-edit-outline"
            label={`${hasNote ? 'Edit' : 'Add'} note for ${item.text}`}
            color="secondaryText"
            onPress={() => setIsEditingNote(true)}
          />
        )}
      </View>
      {isEditingNote && (
        <NoteEditor item={item} itemKey={itemKey} onClose={() => setIsEditingNote(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
}));
