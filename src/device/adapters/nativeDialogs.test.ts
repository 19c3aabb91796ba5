import { Alert } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = nativeDialogs.requestChoice({
    title: 'Delete Big Blue?',
    message: '14 tasks will be deleted.',
    choices: [{ label: 'Delete', value: 'delete', isDestructive: true }],
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  [0, 'cancel', null],
  [1, 'destructive', 'delete'],
])(
  'gives button %i the %s style and resolves it to %s',
  async (buttonIndex, expectedStyle, expectedValue) => {
    const { result, buttons } = openDialog();

    buttons[buttonIndex].onPress();

    expect(buttons[buttonIndex].style).toBe(expectedStyle);
    expect(await result).toBe(expectedValue);
  },
);

it('resolves to null when Android back dismisses the dialog', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
