import { useState } from 'react';

import type { GarageChange } from '@/domain/garage';
import { formatMeterValue } from '@/domain/meter/meterText';
import { getRigMeters, type RigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { convertRigDistances } from '@/domain/rig/unitConversion';
import { convertDistance, DISTANCE_UNIT_LABELS, type DistanceUnit } from '@/domain/units';
import { useGarage } from '@/hooks/useGarage';
import { useServices } from '@/hooks/useServices';

interface UnitConversion {
  /** The rig's current meters after the pending conversion; `undefined` for a new rig. */
  currentMeters: RigMeters | undefined;
  /** Asks whether to convert or relabel the rig's distances. Resolves to `false` on cancel. */
  confirmUnitChange: (unit: DistanceUnit) => Promise<boolean>;
  applyConversion: GarageChange;
}

/** Holds the owner's choice to convert the distances of `savedRig` until the form is saved. */
export function useUnitConversion(savedRig: Rig | undefined): UnitConversion {
  const { adapters, formatter } = useServices();
  const { meterReadings } = useGarage('meterReadings');
  const [targetUnit, setTargetUnit] = useState<DistanceUnit | null>(null);

  function getMeters(rig: Rig, unit: DistanceUnit): RigMeters {
    const { odometer, genHours } = getRigMeters(meterReadings, rig);
    return { odometer: convertDistance(odometer, rig.odoUnit, unit), genHours };
  }

  function describeChoices(rig: Rig, unit: DistanceUnit): string {
    const convertedText = formatMeterValue(getMeters(rig, unit).odometer, unit, formatter);
    const relabeledText = formatMeterValue(getMeters(rig, rig.odoUnit).odometer, unit, formatter);
    return `Converting changes every reading, service and interval, and puts ${rig.name} at ${convertedText}. Relabeling keeps the numbers as they are: ${relabeledText}.`;
  }

  async function confirmUnitChange(unit: DistanceUnit): Promise<boolean> {
    if (!savedRig || unit === savedRig.odoUnit) {
      setTargetUnit(null);
      return true;
    }
    const choice = await adapters.dialogs.requestChoice({
      title: `Switch to ${DISTANCE_UNIT_LABELS[unit].toLowerCase()}?`,
      message: describeChoices(savedRig, unit),
      choices: [
        { label: 'Only relabel', value: 'relabel' },
        { label: 'Convert', value: 'convert' },
      ],
      cancelLabel: 'Cancel',
    });
    setTargetUnit(choice === 'convert' ? unit : null);
    return choice !== null;
  }

  return {
    currentMeters: savedRig && getMeters(savedRig, targetUnit ?? savedRig.odoUnit),
    confirmUnitChange,
    applyConversion: (garage) =>
      savedRig && targetUnit ? convertRigDistances(garage, savedRig.id, targetUnit) : garage,
  };
}
