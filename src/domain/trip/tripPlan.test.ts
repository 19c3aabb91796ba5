import type { Garage } from '@/domain/garage';
import type { Task } from '@/domain/task/task';
import {
  buildGarage,
  buildPressureReading,
  buildRig,
  buildTask,
  buildTextContext,
  buildTire,
  TODAY,
} from '@test/builders';
import type { Trip } from './trip';
import { planTrip } from './tripPlan';
import { describeTripTask, describeTripTire } from './tripText';

const textContext = buildTextContext();
const rigs = [
  buildRig({ hasGenerator: true, genHours: 312 }),
  buildRig({ id: 'rig-2', odoUnit: 'km', odometer: 0 }),
];
const trip: Trip = { rigIds: ['rig-1'], returnDate: '2026-09-15', distance: 3200, genHours: 100 };
const odometerTask = { meterInterval: 5000, lastDoneMeter: 37_400 };
const generatorTask = { meterKind: 'genHours', meterInterval: 150, lastDoneMeter: 250 } as const;

function createPlan(records: Partial<Garage>, tripFields: Partial<Trip> = {}) {
  return planTrip(buildGarage({ rigs, ...records }), { ...trip, ...tripFields }, TODAY);
}

function describeOutcomes(taskFields: Partial<Task>, tripFields: Partial<Trip>) {
  const plan = createPlan({ tasks: [buildTask(taskFields)] }, tripFields);
  return [...plan.overdueTasks, ...plan.dueTasks, ...plan.undeterminedItems]
    .filter((item) => item.kind === 'task')
    .map((item) => `${item.outcome}: ${describeTripTask(item, TODAY, textContext)}`);
}

describe('tasks', () => {
  it.each<[string, Partial<Task>, Partial<Trip>]>([
    ['overdue: 12 days overdue · Jun 3, 2026', { fixedDueDate: '2026-06-03' }, {}],
    ['due: 400 mi into the trip', odometerTask, { distance: 400 }],
    ['due: 88 h into the trip', generatorTask, {}],
    ['due: On Sep 15', { fixedDueDate: '2026-09-15' }, {}],
    ['due: On Jun 15', { fixedDueDate: TODAY }, { returnDate: null }],
    ['due: On Sep 1', { seasons: ['fall'] }, {}],
    ['due: On Jul 1', { meterInterval: 5000, fixedDueDate: '2026-07-01' }, {}],
    ['due: 400 mi into the trip or on Jul 1', { ...odometerTask, fixedDueDate: '2026-07-01' }, {}],
    ['undetermined: Enter the trip’s distance', odometerTask, { distance: null }],
    ['undetermined: Enter the trip’s generator hours', generatorTask, { genHours: null }],
    [
      'undetermined: Enter the date you’re back',
      { fixedDueDate: '2027-01-01' },
      { returnDate: null },
    ],
    [
      'undetermined: Add when it was last done',
      { ...odometerTask, dateInterval: 6 },
      { distance: 1 },
    ],
    ['undetermined: Not logged yet · due Dec 1, 2026', { seasons: ['winter'] }, {}],
    [
      'undetermined: Not logged yet · due Mar 1, 2027',
      { ...odometerTask, meterLead: 500, seasons: ['spring'] },
      { distance: 1 },
    ],
    ['undetermined: Add when it is due', {}, {}],
  ])('reports "%s"', (expected, taskFields, tripFields) => {
    expect(describeOutcomes(taskFields, tripFields)).toEqual([expected]);
  });

  it.each<[string, Partial<Task>, Partial<Trip>]>([
    ['due after the distance', odometerTask, { distance: 399.9 }],
    ['due after the return date', { fixedDueDate: '2026-09-16' }, {}],
    ['on a generator that runs for 0 hours', generatorTask, { genHours: 0 }],
    ['that is archived', { ...odometerTask, archived: true }, {}],
    ['of an unselected rig', { rigId: 'rig-2', fixedDueDate: TODAY }, {}],
  ])('omits a task %s', (_description, taskFields, tripFields) => {
    expect(describeOutcomes(taskFields, tripFields)).toEqual([]);
  });

  it('converts the distance for a rig in another unit', () => {
    const taskFields = { rigId: 'rig-2', meterInterval: 1600, lastDoneMeter: 0 };

    expect(describeOutcomes(taskFields, { rigIds: ['rig-2'], distance: 1000 })).toEqual([
      'due: 1,600 km into the trip',
    ]);
  });

  it('orders due tasks by the fraction of the trip after which they come due', () => {
    const tasks = [
      buildTask({ id: 'last', ...generatorTask }),
      buildTask({ id: 'second', fixedDueDate: '2026-08-01', dateLeadDays: 60 }),
      buildTask({ id: 'first', ...odometerTask }),
    ];

    const taskIds = createPlan({ tasks }).dueTasks.map(({ taskStatus }) => taskStatus.task.id);

    expect(taskIds).toEqual(['first', 'second', 'last']);
  });
});

describe('tires', () => {
  it.each([
    [70, null, ['13% below 80 psi']],
    [75, null, ['6% below 80 psi']],
    [80, 5, ['Past your 5-year limit']],
    [80, 5.5, ['Reaches your age limit on this trip']],
    [76, 5.6, []],
  ])('at %d psi with an age limit of %s reports %j', (psi, maxAgeYears, expected) => {
    const { tireWarnings } = createPlan({
      tires: [buildTire({ maxAgeYears })],
      pressureReadings: [buildPressureReading({ psi })],
    });

    expect(tireWarnings.map((item) => describeTripTire(item, textContext))).toEqual(expected);
  });

  it('reports a tire with no reading as undetermined', () => {
    const { undeterminedItems } = createPlan({
      tasks: [buildTask(odometerTask)],
      tires: [buildTire()],
    });

    expect(undeterminedItems).toMatchObject([{ kind: 'tire', outcome: 'undetermined' }]);
  });

  it('omits removed tires and those of unselected rigs', () => {
    const tires = [
      buildTire({ maxAgeYears: 1, removed: true }),
      buildTire({ maxAgeYears: 1, rigId: 'rig-2' }),
    ];

    expect(createPlan({ tires }).tireWarnings).toEqual([]);
  });
});

it('reports a rig with no active tasks or tires as undetermined', () => {
  const plan = createPlan({
    tasks: [buildTask({ archived: true })],
    tires: [buildTire({ removed: true })],
  });

  expect(plan.undeterminedItems).toMatchObject([{ collection: 'tasks' }, { collection: 'tires' }]);
});
