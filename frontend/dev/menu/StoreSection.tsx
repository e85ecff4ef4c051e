import type { ReactElement } from 'react';

import {
  applyStoreAction,
  useFakeBillingStore,
  type FakePlanResponse,
  type FakePurchaseOutcome,
  type StoreAction,
} from '../services/fakeBilling';
import { DevButton, DevSection } from './DevSection';
import { OptionSection, type Option } from './OptionSection';

const OUTCOMES: Option<FakePurchaseOutcome>[] = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'refuse', label: 'Is refused' },
  { value: 'cancel', label: 'Is canceled' },
  { value: 'interrupt', label: 'Loses its receipt' },
];

const PLAN_RESPONSES: Option<FakePlanResponse>[] = [
  { value: 'all', label: 'Load' },
  { value: 'none', label: 'Are unavailable' },
  { value: 'error', label: 'Fail to load' },
  { value: 'pending', label: 'Never load' },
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
      <OptionSection
        title="The store’s plans"
        options={PLAN_RESPONSES}
        selectedValue={selectedPlanResponse}
        onSelect={(planResponse) => useFakeBillingStore.setState({ planResponse })}
      />
      <OptionSection
        title="The next purchase"
        options={OUTCOMES}
        selectedValue={selectedOutcome}
        onSelect={(outcome) => useFakeBillingStore.setState({ outcome })}
      />
      <DevSection title="This member’s subscription">
        {ACTIONS.map(({ action, label }) => (
          <DevButton key={action} label={label} action={() => applyStoreAction(action, true)} />
        ))}
      </DevSection>
    </>
  );
}
