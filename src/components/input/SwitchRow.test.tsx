import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it('names the switch with the prop that the native view reads', () => {
  render(<SwitchRow label="Measured cold" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Measured cold');
});
