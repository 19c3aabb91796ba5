import { buildGarage, buildRig, buildTask, buildTextContext, TODAY } from '@test/builders';
import { getBaselineWarning } from './baselineWarning';
import { createStatusContext } from './taskStatus';

const { formatter } = buildTextContext();
const context = createStatusContext(buildGarage(), buildRig({ odometer: 42_000 }), TODAY);
const task = buildTask({ meterInterval: 5000, lastDoneMeter: 43_000 });

it.each([
  ['equals the current reading', 42_000],
  ['is unchanged', 43_000],
])('returns no warning for a baseline that %s', (_, lastDoneMeter) => {
  expect(getBaselineWarning(task, { ...task, lastDoneMeter }, context, formatter)).toBeNull();
});
