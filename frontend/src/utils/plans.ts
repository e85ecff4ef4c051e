import type { OwnSubscription, Plan } from '../api/generated/schema';
import type { PlanOffer } from '../services/billing';
import { formatShortDate } from './dates';

interface PlanDescription {
  name: string;
  /** Follows "every". */
  period: string;
  monthCount: number | null;
}

export const PLANS: Record<Plan, PlanDescription> = {
  d7: { name: '7 days', period: '7 days', monthCount: null },
  m1: { name: '1 month', period: 'month', monthCount: 1 },
  m3: { name: '3 months', period: '3 months', monthCount: 3 },
  m6: { name: '6 months', period: '6 months', monthCount: 6 },
  m12: { name: '12 months', period: '12 months', monthCount: 12 },
};

export function formatPrice({ price, currencyCode }: PlanOffer): string {
  return price.toLocaleString('en-US', { style: 'currency', currency: currencyCode });
}

/** Returns "$20.00 a month" for a plan of several months, and null for a shorter one. */
export function formatMonthlyPrice(offer: PlanOffer): string | null {
  const { monthCount } = PLANS[offer.plan];
  if (monthCount === null || monthCount === 1) return null;
  return `${formatPrice({ ...offer, price: offer.price / monthCount })} a month`;
}

/** Returns "Renews Apr 9", "Ends Apr 9" or "Pay by Apr 9" for the subscription of an upgraded member. */
export function formatSubscriptionDate({ status, periodEnd }: OwnSubscription): string {
  const verbs = { active: 'Renews', grace: 'Pay by', cancelled: 'Ends', expired: 'Ended' };
  return `${verbs[status]} ${formatShortDate(periodEnd)}`;
}
