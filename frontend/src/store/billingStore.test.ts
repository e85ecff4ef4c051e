import type { PurchaseResult } from '../services/billing';
import { createDeferred } from '../test-utils/createDeferred';
import { createHttpError, mockRoute } from '../test-utils/mockServer';
import { createUpgrade } from '../test-utils/subscriptions';
import { advanceTime, restartApp, runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { testServices } from '../test-utils/testServices';
import { useDialogStore } from '../utils/dialog';
import { purchasePlan } from './billingStore';
import { getMe } from './sessionStore';

const PURCHASE: PurchaseResult = { status: 'purchased', receipt: 'receipt-1' };

setUpTestApp();
afterEach(() => jest.restoreAllMocks());

function acceptReceipts() {
  const me = getMe();
  if (me === null) throw new Error('acceptReceipts was called before signIn');
  return mockRoute('post', '/subscriptions', () => {
    const upgradedMe = { ...me, ...createUpgrade() };
    mockRoute('get', '/me', () => upgradedMe);
    return upgradedMe;
  });
}

test('a receipt that the server missed is sent after a restart, without a second purchase', async () => {
  await signIn();
  const purchase = jest.spyOn(testServices.billing, 'purchase').mockResolvedValue(PURCHASE);
  await runAndSettle(() => purchasePlan('m1'));
  const requests = acceptReceipts();

  await restartApp();

  expect(requests.map(({ body }) => body.receipt)).toContain('receipt-1');
  expect(getMe()?.isUpgraded).toBe(true);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a receipt is sent again while the server cannot reach the store', async () => {
  await signIn();
  jest.spyOn(testServices.billing, 'purchase').mockResolvedValue(PURCHASE);
  mockRoute('post', '/subscriptions', () => Promise.reject(createHttpError(503, 'service_unavailable')));
  await runAndSettle(() => purchasePlan('m1'));
  acceptReceipts();

  await advanceTime(5_000);

  expect(getMe()?.isUpgraded).toBe(true);
});

test('a purchase that fails after the charge is restored at once', async () => {
  await signIn();
  jest.spyOn(testServices.billing, 'purchase').mockRejectedValue(new Error('connection reset'));
  jest.spyOn(testServices.billing, 'restore').mockResolvedValue('receipt-1');
  acceptReceipts();

  await runAndSettle(() => purchasePlan('m1'));

  expect(getMe()?.isUpgraded).toBe(true);
});

test('a purchase during which the app was terminated is restored on the next start', async () => {
  await signIn();
  jest.spyOn(testServices.billing, 'purchase').mockReturnValue(createDeferred<PurchaseResult>().promise);
  jest.spyOn(testServices.billing, 'restore').mockResolvedValue('receipt-1');
  acceptReceipts();
  await runAndSettle(() => void purchasePlan('m1'));

  await restartApp();

  expect(getMe()?.isUpgraded).toBe(true);
});

test('a receipt is not sent for a member who signed in during the purchase', async () => {
  await signIn();
  const storeResponse = createDeferred<PurchaseResult>();
  jest.spyOn(testServices.billing, 'purchase').mockReturnValue(storeResponse.promise);
  await runAndSettle(() => void purchasePlan('m1'));
  await signIn();
  const requests = acceptReceipts();

  await runAndSettle(() => storeResponse.resolve(PURCHASE));

  expect(requests).toEqual([]);
});

test('a refused receipt is explained', async () => {
  await signIn();
  jest.spyOn(testServices.billing, 'purchase').mockResolvedValue(PURCHASE);
  mockRoute('post', '/subscriptions', () => Promise.reject(createHttpError(409, 'receipt_in_use')));

  await runAndSettle(() => purchasePlan('m1'));

  expect(useDialogStore.getState().request?.body).toMatch(/belongs to another Porchlight account/);
});
