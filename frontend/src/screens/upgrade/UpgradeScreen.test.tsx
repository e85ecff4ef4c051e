import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { fakeBilling } from '../../../dev/services/fakeBilling';
import { Button } from '../../components/Button';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import type { RootStackParamList } from '../../navigation/routes';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { createUpgrade } from '../../test-utils/subscriptions';
import { goOffline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { testServices } from '../../test-utils/testServices';
import { UpgradeScreen } from './UpgradeScreen';

const DEFAULT_PURCHASE_LABEL = 'Get 3 months for $59.99';
const { billing } = testServices;

setUpTestApp();
beforeEach(() => jest.spyOn(billing, 'getPlans').mockImplementation(fakeBilling.getPlans));
afterEach(() => jest.restoreAllMocks());

async function signInWithWorkingStore(): Promise<jest.SpyInstance> {
  const me = await signIn();
  mockRoute('post', '/subscriptions', () => ({ ...me, ...createUpgrade() }));
  return jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'purchased', receipt: 'receipt-1' });
}

test('buys the selected plan and shows it', async () => {
  const purchase = await signInWithWorkingStore();
  await renderScreen(UpgradeScreen);

  await press('1 month, $24.99', 'radio');
  await press('Get 1 month for $24.99');

  expect(purchase.mock.calls).toEqual([['m1']]);
  expect(screen.getByText('1 month of Gold')).toBeOnTheScreen();
});

test.each([
  ['Community rules', 'rules'],
  ['Privacy', 'privacy'],
])('links to %s', async (label, topic) => {
  await signIn();
  const { onNavigate } = await renderScreen(UpgradeScreen);

  await press(label);

  expect(onNavigate).toHaveBeenCalledWith('HelpArticle', { topic });
});

test('a refused payment is explained and can be tried again', async () => {
  await signIn();
  jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'refused' });
  await renderScreen(UpgradeScreen);

  await press(DEFAULT_PURCHASE_LABEL);

  expect(screen.getByText(/you weren’t charged/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: DEFAULT_PURCHASE_LABEL })).toBeEnabled();
});

test('closing the payment sheet shows no error', async () => {
  await signIn();
  jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'cancelled' });
  await renderScreen(UpgradeScreen);

  await press(DEFAULT_PURCHASE_LABEL);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('an unconfirmed purchase cannot be made again', async () => {
  await signIn();
  jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'purchased', receipt: 'receipt-1' });
  await renderScreen(UpgradeScreen);

  await press(DEFAULT_PURCHASE_LABEL);

  expect(screen.getByRole('button', { name: 'Finishing your purchase' })).toBeDisabled();
});

test('purchases are disabled offline', async () => {
  await signIn();
  await renderScreen(UpgradeScreen);

  await goOffline();

  expect(screen.getByRole('button', { name: DEFAULT_PURCHASE_LABEL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

test('a build with no store says that purchases are unavailable', async () => {
  jest.restoreAllMocks();
  await signIn();

  await renderScreen(UpgradeScreen);

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
});

test('plans that failed to load are loaded again on request', async () => {
  jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('store timeout'));
  await signIn();
  await renderScreen(UpgradeScreen);

  await press('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(5);
});

test('restores a purchase', async () => {
  await signInWithWorkingStore();
  jest.spyOn(billing, 'restore').mockResolvedValue('receipt-1');
  await renderScreen(UpgradeScreen);

  await press('Restore purchase');

  expect(screen.getByText('1 month of Gold')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await signIn();
  await renderScreen(UpgradeScreen);

  await press('Restore purchase');

  expect(screen.getByText(/didn’t find a current subscription/)).toBeOnTheScreen();
});

test('shows a cancellation on return from the store', async () => {
  const me = await signIn(createUpgrade());
  jest.spyOn(billing, 'manage').mockResolvedValue();
  mockRoute('post', '/subscriptions/refresh', () => ({ ...me, ...createUpgrade({ status: 'cancelled' }) }));
  await renderScreen(UpgradeScreen);

  await press('Manage or cancel');

  expect(screen.getByText('1 month, canceled')).toBeOnTheScreen();
});

test('a grace period states its last day', async () => {
  await signIn(createUpgrade({ status: 'grace', periodEnd: '2099-03-14T12:00:00' }));

  await renderScreen(UpgradeScreen);

  expect(screen.getByText(/Update your payment method by March 14, 2099/)).toBeOnTheScreen();
});

describe('opened by a locked feature', () => {
  const Stack = createNativeStackNavigator<RootStackParamList>();

  async function pressLockedFeature(): Promise<jest.Mock> {
    const action = jest.fn();
    function LockedFeature(): ReactElement {
      const { requireUpgrade } = useUpgradeGate();
      return <Button label="Send a photo" onPress={() => requireUpgrade('images', action)} />;
    }
    render(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Settings" component={LockedFeature} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await press('Send a photo');
    return action;
  }

  test('a purchase returns to the feature and runs its action', async () => {
    await signInWithWorkingStore();
    const action = await pressLockedFeature();

    await press(DEFAULT_PURCHASE_LABEL);

    expect(screen.queryByText('Porchlight Gold')).not.toBeOnTheScreen();
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('closing runs no action', async () => {
    await signIn();
    const action = await pressLockedFeature();

    await press('Close');

    expect(action).not.toHaveBeenCalled();
  });
});
