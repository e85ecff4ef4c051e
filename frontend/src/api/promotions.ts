import { request } from './client';
import type { PromotionKind, PromotionOverview } from './generated/schema';

export function fetchPromotions(): Promise<PromotionOverview> {
  return request('get', '/promotions');
}

export function postPromotion(kind: PromotionKind): Promise<PromotionOverview> {
  return request('post', '/promotions', { body: { kind } });
}
