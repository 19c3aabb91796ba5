import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAdapters } from '@/hooks/useServices';

/** Long enough that a scroll which starts on the handle does not move the item. */
const DRAG_DELAY_MS = 200;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: -1 },
  { name: 'moveDown', label: 'Move down', offset: 1 },
];

interface DragHandleProps {
  index: number;
  itemCount: number;
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

/** Moves an item of a `ReorderableList` by drag, by screen reader action, or by tap and dialog. */
export function DragHandle({ index, itemCount, onMove }: DragHandleProps): ReactNode {
  const { dialogs, playHaptic } = useAdapters();
  const startDrag = useReorderableDrag();
  const actions = MOVE_ACTIONS.filter(
    ({ offset }) => index + offset >= 0 && index + offset < itemCount,
  );

  function performAction(actionName: string | null): void {
    const action = actions.find(({ name }) => name === actionName);
    if (!action) return;
    const targetIndex = index + action.offset;
    onMove(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(`Now step ${targetIndex + 1} of ${itemCount}`);
  }

  async function requestAction(): Promise<void> {
    const [firstChoice, secondChoice] = actions.map(({ name, label }) => ({ label, value: name }));
    if (!firstChoice) return;
    const actionName = await dialogs.requestChoice({
      title: `Move step ${index + 1}`,
      message: 'To move it farther, hold the handle and drag.',
      choices: secondChoice ? [firstChoice, secondChoice] : [firstChoice],
      cancelLabel: 'Cancel',
    });
    performAction(actionName);
  }

  function handleLongPress(): void {
    playHaptic('selection');
    startDrag();
  }

  return (
    <Touchable
      aria-label={`Move step ${index + 1}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      disabled={actions.length === 0}
      delayLongPress={DRAG_DELAY_MS}
      onAccessibilityAction={(event) => performAction(event.nativeEvent.actionName)}
      onLongPress={handleLongPress}
      onPress={() => void requestAction()}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center' },
});
