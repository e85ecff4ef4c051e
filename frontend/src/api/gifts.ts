import { request } from './client';
import type { GiftAllowance, GiftRequest, ReceivedGiftPage, SentGift } from './generated/schema';

export function postGift(body: GiftRequest): Promise<SentGift> {
  return request('post', '/gifts', { body });
}

export function fetchGiftAllowance(): Promise<GiftAllowance> {
  return request('get', '/gifts/allowance');
}

export function fetchReceivedGifts(cursor: string | null): Promise<ReceivedGiftPage> {
  return request('get', '/gifts/received', { query: { cursor } });
}
