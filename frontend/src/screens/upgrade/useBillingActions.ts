import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { getErrorText } from '../../api/errorText';
import type { Plan } from '../../api/generated/schema';
import { manageSubscription, purchasePlan, restorePurchase } from '../../store/billingStore';
import { showToast } from '../../utils/toast';

type ActionName = 'purchase' | 'restore' | 'manage';

export interface BillingActions {
  activeAction: ActionName | null;
  errorText: string | null;
  purchase: (plan: Plan) => void;
  restore: () => void;
  manage: () => void;
}

const STORE_ERROR_TEXT = 'The store isn’t answering right now. Please try again.';

export function useBillingActions(): BillingActions {
  const [activeAction, setActiveAction] = useState<ActionName | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runAction(name: ActionName, action: () => Promise<void>): Promise<void> {
    setActiveAction(name);
    setErrorText(null);
    try {
      await action();
    } catch (error) {
      setErrorText(error instanceof ApiError ? getErrorText(error) : STORE_ERROR_TEXT);
    }
    setActiveAction(null);
  }

  async function purchase(plan: Plan): Promise<void> {
    if ((await purchasePlan(plan)) === 'refused') {
      setErrorText('The payment was declined, so you weren’t charged. Try another payment method.');
    }
  }

  async function restore(): Promise<void> {
    if (await restorePurchase()) {
      showToast('Your purchase is restored.');
    } else {
      setErrorText('We didn’t find a current subscription for this store account.');
    }
  }

  return {
    activeAction,
    errorText,
    purchase: (plan) => void runAction('purchase', () => purchase(plan)),
    restore: () => void runAction('restore', restore),
    manage: () => void runAction('manage', manageSubscription),
  };
}
