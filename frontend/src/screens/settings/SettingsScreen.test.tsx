import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getToken, signOut } from '../../store/sessionStore';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { testServices } from '../../test-utils/testServices';
import { SettingsScreen } from './SettingsScreen';
import { SupportScreen } from './SupportScreen';

setUpTestApp();

test('a cancelled sign-out keeps the session', async () => {
  await signIn();
  await renderScreen(SettingsScreen);

  await press('Sign out');
  await press('Cancel');

  expect(getToken()).not.toBeNull();
});

test('signing out deletes the local copies of picked photos', async () => {
  await signIn();
  jest.mocked(testServices.deletePhotoFiles).mockClear();

  await runAndSettle(signOut);

  expect(testServices.deletePhotoFiles).toHaveBeenCalledTimes(1);
});

test('Support writes to the address that the server configures', async () => {
  await signIn({ supportEmail: 'help@example.com' });
  await renderScreen(SupportScreen);

  await press('Email support');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
});

test('Support explains a missing mail app', async () => {
  await signIn();
  await renderScreen(SupportScreen);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler for mailto'));

  await press('Email support');

  expect(screen.getByText('We couldn’t open your email app.')).toBeOnTheScreen();
});
