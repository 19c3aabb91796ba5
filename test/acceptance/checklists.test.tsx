import { screen } from '@testing-library/react-native';

import { buildChecklistTemplate, buildGarage, buildTemplateItems } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement } from '@test/userActions';

const ITEM_TEXTS = ['Dump tanks', 'Drain heater', 'Set bypass', 'Pump antifreeze', 'Close propane'];

it('acceptance check 8: a past run keeps 5 items after its template grows to 6', async () => {
  const items = buildTemplateItems(ITEM_TEXTS);
  const garage = buildGarage({ checklistTemplates: [buildChecklistTemplate({ items })] });
  const app = await renderApp({ garage, url: '/rigs/rig-1/checklists' });

  await pressButton('Start Winterize');
  for (const text of ITEM_TEXTS) await pressElement('checkbox', text);
  await pressButton('Finish');
  await app.answerDialog('Not now');

  await pressButton('Winterize, 5 steps · Last run Jun 15');
  await pressButton('Add step');
  await enterText('Step 6', 'Pull house batteries');
  await pressButton('Save');

  await pressButton('Start Winterize');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(6);

  await pressButton('Back');
  await pressButton('Winterize, Finished Jun 15, 2026, 5 of 5');
  expect(screen.getAllByRole('group', { name: /, Done$/ })).toHaveLength(5);
  expect(screen.queryByText('Pull house batteries')).not.toBeOnTheScreen();
});
