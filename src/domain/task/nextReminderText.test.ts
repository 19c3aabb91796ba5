import { toLocalDate } from '@/utils/calendarDate';
import { buildGarage, buildRig, buildTask, buildTextContext, TODAY } from '@test/builders';
import { describeNextReminder } from './nextReminderText';
import { listTaskStatuses } from './taskStatus';

const tasks = [buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 40_000 })];
const now = toLocalDate(TODAY);

it.each([
  [42_000, 'Next reminder at 44,500 mi'],
  [44_600, 'Next reminder at 45,000 mi'],
  [45_000, null],
])('describes the next meter reminder at odometer %i as %j', (odometer, expected) => {
  const [status] = listTaskStatuses(buildGarage({ rigs: [buildRig({ odometer })], tasks }), TODAY);

  expect(describeNextReminder(status.cadences[0], status, now, buildTextContext())).toBe(expected);
});
