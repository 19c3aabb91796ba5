import type { Task } from './task';

interface TaskPreset {
  id: string;
  label: string;
  /** Excludes the cadences, because every interval must come from the owner's manual. */
  fields: Pick<Task, 'title' | 'system'>;
}

export const TASK_PRESETS: readonly TaskPreset[] = [
  {
    id: 'anode',
    label: 'Anode',
    fields: { title: 'Water-heater anode', system: 'water_plumbing' },
  },
  {
    id: 'holding-tank',
    label: 'Holding tank',
    fields: { title: 'Holding-tank service', system: 'water_plumbing' },
  },
  {
    id: 'propane-recertification',
    label: 'Propane recert',
    fields: { title: 'Propane cylinder recertification', system: 'propane_appliances' },
  },
  {
    id: 'lp-detector',
    label: 'LP detector',
    fields: { title: 'LP detector', system: 'propane_appliances' },
  },
  {
    id: 'co-detector',
    label: 'CO detector',
    fields: { title: 'CO detector', system: 'propane_appliances' },
  },
];
