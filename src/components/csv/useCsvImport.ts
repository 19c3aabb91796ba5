import { useState } from 'react';

import { addImportedEntries, toServiceEntry } from '@/domain/csv/importChanges';
import { createDefaultChoices, type ImportChoices } from '@/domain/csv/importChoices';
import type { ImportPreview } from '@/domain/csv/importPreview';
import { findRigByVehicleNames, listVehicleNames } from '@/domain/csv/rowSelection';
import type { Rig } from '@/domain/rig/rig';
import { deleteServiceEntries } from '@/domain/service/serviceChanges';
import { listRigEntries } from '@/domain/service/serviceLog';
import { SAVE_FAILED_MESSAGE, useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { type Job, useJob } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { buildPreview } from '@/lib/csv/buildPreview';
import { type CsvFile, pickCsvFile } from '@/lib/csv/readCsvFile';
import { type JobContext, reportProgress } from '@/lib/job';
import { formatCount } from '@/utils/text';

const READ_FAILED_MESSAGE = 'Couldn’t read that file. Try choosing it again.';

interface ImportDraft {
  file: CsvFile;
  rig: Rig;
  choices: ImportChoices;
  preview: ImportPreview;
}

export interface CsvImport {
  job: Job;
  /** `null` until a file is read. */
  draft: ImportDraft | null;
  isImported: boolean;
  pickFile: () => void;
  updateDraft: (choices: Partial<ImportChoices>, rig?: Rig) => void;
  /** Also selects the rig named `vehicleName`, if there is one. */
  selectVehicle: (vehicleName: string) => void;
  importEntries: () => void;
  undoImport: () => void;
}

export interface ImportStepProps {
  csvImport: CsvImport;
  draft: ImportDraft;
}

/** Unless `isRigRequested`, a rig that the file names takes precedence over `defaultRig`. */
export function useCsvImport(defaultRig: Rig, isRigRequested: boolean): CsvImport {
  const { adapters, garageStore } = useServices();
  const today = useToday();
  const job = useJob();
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [importedIds, setImportedIds] = useState<string[]>([]);

  async function loadDraft(
    input: Omit<ImportDraft, 'preview'>,
    context: JobContext,
  ): Promise<void> {
    const { file, rig, choices } = input;
    const { serviceEntries, settings } = garageStore.getGarage();
    const existingEntries = listRigEntries(serviceEntries, rig.id);
    const target = { rig, existingEntries, homeCurrency: settings.currency };
    const preview = await buildPreview({ table: file.table, choices, target, today }, context);
    setDraft({ ...input, preview });
    setImportedIds([]);
  }

  function pickFile(): void {
    job.startJob(async (context) => {
      const file = await pickCsvFile(adapters, context);
      if (!file) return;
      const vehicleNames = isRigRequested ? [] : listVehicleNames(file.table);
      const rig =
        findRigByVehicleNames(garageStore.getGarage().rigs, vehicleNames) ??
        draft?.rig ??
        defaultRig;
      await loadDraft({ file, rig, choices: createDefaultChoices(file.table) }, context);
    }, READ_FAILED_MESSAGE);
  }

  function updateDraft(fields: Partial<ImportChoices>, rig?: Rig): void {
    if (!draft) return;
    const input = {
      file: draft.file,
      rig: rig ?? draft.rig,
      choices: { ...draft.choices, ...fields },
    };
    job.startJob((context) => loadDraft(input, context), READ_FAILED_MESSAGE);
  }

  function selectVehicle(vehicleName: string): void {
    const rig = findRigByVehicleNames(garageStore.getGarage().rigs, [vehicleName]);
    updateDraft({ vehicleName, distanceUnit: null, currency: null }, rig);
  }

  function confirmSkippedRows(errorCount: number): Promise<boolean> {
    return requestConfirmation({
      title: `Import without ${formatCount(errorCount, 'row')}?`,
      message:
        'Rows that can’t be read are left out. You can fix them in the file and import it again: entries already in the log are skipped.',
      confirmLabel: 'Import the rest',
    });
  }

  function importEntries(): void {
    if (!draft) return;
    const { errors, newEntries } = draft.preview;
    job.startJob(async (context) => {
      if (errors.length > 0 && !(await confirmSkippedRows(errors.length))) return;
      await reportProgress(context, { label: 'Saving entries', fraction: 0.5 });
      const entries = newEntries.map((entry) =>
        toServiceEntry(entry, adapters.createId(), draft.rig.id),
      );
      await garageStore.commitChange((garage) => addImportedEntries(garage, entries), 'import');
      adapters.playHaptic('success');
      setImportedIds(entries.map((entry) => entry.id));
    }, SAVE_FAILED_MESSAGE);
  }

  async function undoImport(): Promise<void> {
    const isUndone = await commitWithToast(
      (garage) => deleteServiceEntries(garage, importedIds),
      'Import undone',
    );
    if (isUndone) setImportedIds([]);
  }

  return {
    job,
    draft,
    isImported: importedIds.length > 0,
    pickFile,
    updateDraft,
    selectVehicle,
    importEntries,
    undoImport: () => void undoImport(),
  };
}
