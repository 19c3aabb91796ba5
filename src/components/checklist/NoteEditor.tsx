import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/common/IconButton';
import { TextBox } from '@/components/input/TextBox';
import type { RunItem, RunItemKey } from '@/domain/checklist/checklistRuns';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNoteAutosave } from './useNoteAutosave';

const NOTE_FAILED_MESSAGE =
  'Couldn’t save this note. Check that your phone has free storage and try again.';

interface NoteEditorProps {
  item: RunItem;
  itemKey: RunItemKey;
  onClose: () => void;
}

export function NoteEditor({ item, itemKey, onClose }: NoteEditorProps): ReactNode {
  const [note, setNote] = useState(item.note);
  const { saveNote, hasFailed } = useNoteAutosave(itemKey);
  useDiscardGuard(hasFailed);

  function handleChangeText(text: string): void {
    setNote(text);
    void saveNote(text);
  }

  async function saveAndClose(): Promise<void> {
    if (await saveNote(note)) onClose();
  }

  return (
    <View style={styles.editor}>
      <View style={styles.input}>
        <TextBox
          label={`Note for ${item.text}`}
          isLabelHidden
          placeholder="Note"
          hint="Saved as you type"
          error={hasFailed ? NOTE_FAILED_MESSAGE : undefined}
          value={note}
          autoFocus
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={handleChangeText}
          onSubmitEditing={() => void saveAndClose()}
        />
      </View>
      <IconButton
        icon="check"
        label={`Close note for ${item.text}`}
        onPress={() => void saveAndClose()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  editor: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.xs,
    paddingBottom: theme.spacing.md,
  },
  input: { flex: 1 },
}));
