import { request } from './client';
import type { Me } from './generated/schema';

export function postReceipt(receipt: string): Promise<Me> {
  return request('post', '/subscriptions', { body: { receipt } });
}

export function postSubscriptionRefresh(): Promise<Me> {
  return request('post', '/subscriptions/refresh');
}
