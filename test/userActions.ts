import { act, fireEvent, screen } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

/** Long enough for chained zero-delay timers, and much shorter than a toast. */
const FLUSH_DURATION_MS = 100;

/** Runs `action`, then the promises, short timers and renders that follow from it. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS);
  });
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

export function pressElement(
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: AccessibleName,
): Promise<void> {
  const element = screen.getByRole(role, { name });
  return flushUpdates(() => fireEvent.press(element));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressElement('button', name);
}

/** Presses every element before the first press has been stored or rendered. */
export function pressConcurrently(
  role: 'button' | 'checkbox',
  names: AccessibleName[],
): Promise<void> {
  const elements = names.map((name) => screen.getByRole(role, { name }));
  return flushUpdates(() => elements.forEach((element) => fireEvent.press(element)));
}

export function enterText(label: AccessibleName, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return flushUpdates(() => fireEvent.changeText(input, text));
}

export function setSwitch(name: AccessibleName, value: boolean): Promise<void> {
  const element = screen.getByRole('switch', { name });
  return flushUpdates(() => fireEvent(element, 'valueChange', value));
}

/** Opens the select with `label` and picks `optionLabel`. */
export async function selectOption(label: string, optionLabel: AccessibleName): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await pressElement('radio', optionLabel);
}

/** Navigates from the Garage to a tab of the default rig of `buildGarage`. */
export async function openRigTab(tabName: string): Promise<void> {
  await pressButton(/^Big Blue,/);
  await pressElement('tab', tabName);
}
