import type { Plan } from '../api/generated/schema';

export interface PlanOffer {
  plan: Plan;
  /** The price of one period, in major units such as dollars. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

/** `cancelled`: the member closed the payment sheet. `refused`: the store declined the payment. Neither charges. */
export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'refused' };

/** A store. Every method rejects when the store does not answer. docs/billing.md describes how to implement it. */
export interface Billing {
  /** Resolves to an empty list where nothing can be bought. */
  getPlans(): Promise<PlanOffer[]>;
  /** A rejection means that the outcome is unknown, and the app then calls `restore`. */
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** Resolves to a receipt for the store account's latest purchase, or to null if it has none. It never charges. */
  restore(): Promise<string | null>;
  /** Opens the store's page for changing or cancelling the subscription, and resolves when the member leaves it. */
  manage(): Promise<void>;
}
