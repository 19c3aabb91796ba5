import fc from 'fast-check';

import { createBackupHarness } from '@test/backupHarness';
import { buildGarage, TODAY } from '@test/builders';
import { ADDITIONS } from '@test/randomChanges/additions';
import { changeInputArbitrary } from '@test/randomChanges/changeInput';
import { EDITS } from '@test/randomChanges/edits';
import { RECORD_CATEGORIES } from '@/domain/backup/recordCounts';
import { exportRig } from '@/domain/backup/rigHandOver';
import type { Garage } from '@/domain/garage';
import { listTaskStatuses } from '@/domain/task/taskStatus';

const SEED = 20_270_107;
const CHANGES = { ...ADDITIONS, ...EDITS };

const changeNameArbitrary = fc.oneof(
  fc.constantFrom(...Object.keys(ADDITIONS)),
  fc.constantFrom(...Object.keys(EDITS)),
);

const garageArbitrary = fc
  .array(fc.tuple(changeNameArbitrary, changeInputArbitrary), { maxLength: 80, size: 'max' })
  .map((steps) => {
    let idCount = 0;
    const createId = () => `record-${++idCount}`;
    return steps.reduce(
      (garage, [name, input]) => CHANGES[name](garage, { ...input, createId }),
      buildGarage(),
    );
  });

function summarizeGarage(garage: Garage) {
  return {
    counts: RECORD_CATEGORIES.map(({ getCount }) => getCount(garage)),
    cadences: listTaskStatuses(garage, TODAY).map((status) => status.cadences),
  };
}

it('restores the records and photos that any sequence of changes produces', async () => {
  const property = fc.asyncProperty(garageArbitrary, async (garage) => {
    const source = await createBackupHarness(garage);
    const target = await createBackupHarness();

    await target.restoreFile(await source.exportFile());

    expect(target.garageStore.getGarage()).toEqual(garage);
    expect(await target.readPhotos()).toEqual(await source.readPhotos());
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

it('hands over each rig that any sequence of changes produces', async () => {
  const property = fc.asyncProperty(
    garageArbitrary,
    fc.boolean(),
    async (garage, includesCosts) => {
      const seller = await createBackupHarness(garage);
      for (const rig of garage.rigs) {
        const rigGarage = exportRig(garage, rig.id, { includesCosts });
        const buyer = await createBackupHarness(
          buildGarage({ rigs: [], settings: garage.settings }),
        );

        await buyer.restoreFile(await seller.exportFile({ scope: 'rig', garage: rigGarage }));

        expect(summarizeGarage(buyer.garageStore.getGarage())).toEqual(summarizeGarage(rigGarage));
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 15 });
});
