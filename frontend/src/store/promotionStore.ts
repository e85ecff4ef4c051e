import type { PromotionKind } from '../api/generated/schema';
import { fetchPromotions, postPromotion } from '../api/promotions';
import { createCachedValue } from './cachedValue';

export const promotionOverview = createCachedValue('promotions', fetchPromotions);

/** Rejects with the `ApiError` of a refusal. It is never queued, since a promotion that starts late is wasted. */
export async function startPromotion(kind: PromotionKind): Promise<void> {
  try {
    promotionOverview.setValue(await postPromotion(kind));
  } catch (error) {
    // Another device, or a request whose response was lost, can have started it.
    void promotionOverview.refresh();
    throw error;
  }
}
