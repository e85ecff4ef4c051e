import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { SupportScreen } from './SupportScreen';

setUpTestApp();

test('the button writes to the address that the server configures', async () => {
  await signIn({ supportEmail: 'help@example.com' });
  await renderScreen(SupportScreen);

  await press('Email support');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

test('a missing mail app is explained', async () => {
  await signIn();
  await renderScreen(SupportScreen);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto'));

  await press('Email support');

  expect(screen.getByText('We couldn’t open your email app.')).toBeOnTheScreen();
});
