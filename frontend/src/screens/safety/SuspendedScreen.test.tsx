import { screen } from '@testing-library/react-native';

import { setIsAppActive } from '../../store/connectivityStore';
import { getMe } from '../../store/sessionStore';
import { mockRoute } from '../../test-utils/mockServer';
import { renderScreen } from '../../test-utils/renderScreen';
import { runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { SuspendedScreen } from './SuspendedScreen';

setUpTestApp();

test('shows the reason and the support address', async () => {
  const me = await signIn({ status: 'suspended', suspensionReason: 'harassment' });

  await renderScreen(SuspendedScreen);

  expect(screen.getByText('Harassing other members.')).toBeOnTheScreen();
  expect(screen.getByText(me.supportEmail)).toBeOnTheScreen();
});

test('fetches a reinstatement on return to the foreground', async () => {
  const me = await signIn({ status: 'suspended', suspensionReason: 'spam' });
  await renderScreen(SuspendedScreen);
  await runAndSettle(() => setIsAppActive(false));
  mockRoute('get', '/me', () => ({ ...me, status: 'active' as const, suspensionReason: null }));

  await runAndSettle(() => setIsAppActive(true));

  expect(getMe()?.status).toBe('active');
});
