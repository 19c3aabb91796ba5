import { useRef, useState } from 'react';

import { type RunItemKey, setRunItemNote } from '@/domain/checklist/checklistRuns';
import { useCommitChange } from '@/hooks/useGarage';

interface NoteAutosave {
  /** Resolves to whether `note` was stored. */
  saveNote: (note: string) => Promise<boolean>;
  hasFailed: boolean;
}

/**
 * Stores a note on each keystroke. Keystrokes that arrive while a commit is queued share that
 * commit, so fast typing cannot build a backlog of writes.
 */
export function useNoteAutosave(itemKey: RunItemKey): NoteAutosave {
  const commitChange = useCommitChange();
  const [hasFailed, setHasFailed] = useState(false);
  const latestNoteRef = useRef('');
  const queuedCommitRef = useRef<Promise<void> | null>(null);

  async function saveNote(note: string): Promise<boolean> {
    latestNoteRef.current = note;
    queuedCommitRef.current ??= commitChange((garage) => {
      queuedCommitRef.current = null;
      return setRunItemNote(garage, itemKey, latestNoteRef.current);
    });
    const isSaved = await queuedCommitRef.current.then(
      () => true,
      () => false,
    );
    setHasFailed(!isSaved);
    return isSaved;
  }

  return { saveNote, hasFailed };
}
