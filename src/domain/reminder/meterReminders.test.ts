import { toLocalDate } from '@/utils/calendarDate';
import { buildGarage, buildRig, buildTask, buildTextContext, TODAY } from '@test/builders';
import { listMeterReminders } from './meterReminders';

const { formatter } = buildTextContext();
const rigs = [buildRig({ odometer: 45_000 }), buildRig({ id: 'rig-2', odometer: 40_000 })];

it.each([
  ['is archived', { archived: true }],
  ['is due only by the odometer of another rig', { rigId: 'rig-2' }],
])('lists no reminder for a task that %s', (_, fields) => {
  const tasks = [buildTask({ meterInterval: 5000, lastDoneMeter: 40_000, ...fields })];
  const garage = buildGarage({ rigs, tasks });

  expect(listMeterReminders(garage, toLocalDate(TODAY), formatter)).toEqual([]);
});
