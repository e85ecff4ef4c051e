import { getToken } from '../../store/sessionStore';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { SettingsScreen } from './SettingsScreen';

setUpTestApp();

test('a cancelled sign-out keeps the session', async () => {
  await signIn();
  await renderScreen(SettingsScreen);

  await press('Sign out');
  await press('Cancel');

  expect(getToken()).not.toBeNull();
});
