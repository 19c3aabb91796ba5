import { screen } from '@testing-library/react-native';

import type { Garage } from '@/domain/garage';
import { buildGarage, buildRig, buildServiceEntry, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const task = buildTask({
  notes: '7 quarts',
  meterInterval: 5000,
  meterLead: 500,
  lastDoneMeter: 40_000,
  seasons: ['fall'],
  seasonLeadDays: 7,
  lastDoneDate: '2025-09-03',
  lastSeasonDone: '2025-fall',
});
const serviceEntries = [
  buildServiceEntry({ date: '2025-09-03', description: 'Synthetic oil', taskIds: [task.id] }),
  buildServiceEntry({ id: 'service-2', description: 'Wipers' }),
];

async function renderDetail(records: Partial<Garage> = {}) {
  const garage = buildGarage({ tasks: [task], serviceEntries, ...records });
  const app = await renderApp({ garage, url: '/rigs/rig-1' });
  await pressButton(/^Oil and filter,/);
  return app;
}

it('shows each cadence with its next reminder, the baseline and the notes', async () => {
  await renderDetail({ tasks: [{ ...task, fixedDueDate: '2027-06-30', dateLeadDays: 30 }] });

  expect(screen.getAllByRole('group').map((row) => row.props['aria-label'])).toEqual([
    'Every fall, Due Sep 1, 2026, Next reminder Aug 25, 2026 at 9:00 AM',
    'Every 5,000 mi, Due in 3,000 mi · at 45,000 mi, Next reminder at 44,500 mi',
    'On a set date, Due Jun 30, 2027, Next reminder May 31, 2027 at 9:00 AM',
    'Last done: Sep 3, 2025 · 40,000 mi',
    'Notes: 7 quarts',
  ]);
});

it('lists only the services that link the task', async () => {
  await renderDetail();

  expect(screen.getByRole('button', { name: /^Synthetic oil,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Wipers,/ })).not.toBeOnTheScreen();
});

it('skips the season after a confirmation that states both due dates', async () => {
  const app = await renderDetail();

  await pressButton('Skip this season');
  expect(app.device.dialogs.openDialog?.message).toContain('from Sep 1, 2026 to Sep 1, 2027');
  await app.answerDialog('Skip');

  expect(screen.getByText('Due Sep 1, 2027')).toBeOnTheScreen();
  expect(app.getGarage().serviceEntries).toEqual(serviceEntries);
});

it('lists an archived task under Archived until it is restored', async () => {
  await renderDetail();

  await pressButton('Archive');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'OK' })).not.toBeOnTheScreen();

  await pressButton('Restore Oil and filter');
  expect(screen.getByRole('heading', { name: 'OK' })).toBeOnTheScreen();
});

it('deletes the task and keeps its services', async () => {
  const app = await renderDetail();

  await pressButton('Delete');
  expect(app.device.dialogs.openDialog?.message).toContain('The log keeps its 1 service.');
  await app.answerDialog('Delete');

  expect(screen.getByRole('heading', { name: 'No tasks yet' })).toBeOnTheScreen();
  expect(app.getGarage().serviceEntries).toHaveLength(2);
});

it.each([
  [[buildRig()], 0],
  [[buildRig(), buildRig({ id: 'rig-2' })], 1],
])(
  'offers to copy tasks only if the garage has another rig (case %#)',
  async (rigs, expectedCount) => {
    await renderApp({ garage: buildGarage({ rigs }), url: '/rigs/rig-1' });

    expect(screen.queryAllByRole('button', { name: 'Copy from another rig' })).toHaveLength(
      expectedCount,
    );
  },
);
