import type { ReactElement } from 'react';

import { Chip } from '../../src/components/Chip';
import {
  applyStoreAction,
  useFakeBillingStore,
  type FakePlanResponse,
  type FakePurchaseOutcome,
  type StoreAction,
} from '../services/fakeBilling';
import { DevButton, DevSection } from './DevSection';

const OUTCOMES: { outcome: FakePurchaseOutcome; label: string }[] = [
  { outcome: 'succeed', label: 'Succeeds' },
  { outcome: 'refuse', label: 'Is refused' },
  { outcome: 'cancel', label: 'Is canceled' },
  { outcome: 'interrupt', label: 'Loses its receipt' },
];

const PLAN_RESPONSES: { planResponse: FakePlanResponse; label: string }[] = [
  { planResponse: 'all', label: 'Load' },
  { planResponse: 'none', label: 'Are unavailable' },
  { planResponse: 'error', label: 'Fail to load' },
  { planResponse: 'pending', label: 'Never load' },
];

const ACTIONS: { action: StoreAction; label: string }[] = [
  { action: 'cancel', label: 'Stop renewing' },
  { action: 'resume', label: 'Resume renewing' },
  { action: 'fail_renewal', label: 'Fail a renewal' },
  { action: 'expire', label: 'Expire' },
  { action: 'refund', label: 'Refund' },
];

export function StoreSection(): ReactElement {
  const selectedOutcome = useFakeBillingStore((state) => state.outcome);
  const selectedPlanResponse = useFakeBillingStore((state) => state.planResponse);
  return (
    <>
      <DevSection title="The store’s plans">
        {PLAN_RESPONSES.map(({ planResponse, label }) => (
          <Chip
            key={planResponse}
            role="radio"
            label={label}
            isSelected={planResponse === selectedPlanResponse}
            onPress={() => useFakeBillingStore.setState({ planResponse })}
          />
        ))}
      </DevSection>
      <DevSection title="The next purchase">
        {OUTCOMES.map(({ outcome, label }) => (
          <Chip
            key={outcome}
            role="radio"
            label={label}
            isSelected={outcome === selectedOutcome}
            onPress={() => useFakeBillingStore.setState({ outcome })}
          />
        ))}
      </DevSection>
      <DevSection title="This member’s subscription">
        {ACTIONS.map(({ action, label }) => (
          <DevButton key={action} label={label} action={() => applyStoreAction(action, true)} />
        ))}
      </DevSection>
    </>
  );
}
