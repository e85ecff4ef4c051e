import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './testApp';

/** Presses the control with `role` and `name`, then runs everything that it causes without a delay. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
