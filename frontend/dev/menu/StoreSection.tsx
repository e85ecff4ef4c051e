import type { ReactElement } from 'react';

import { Chip } from '../../src/components/Chip';
import {
  applyStoreAction,
  useFakeBillingStore,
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

const ACTIONS: { action: StoreAction; label: string }[] = [
  { action: 'cancel', label: 'Stop renewing' },
  { action: 'resume', label: 'Resume renewing' },
  { action: 'fail_renewal', label: 'Fail a renewal' },
  { action: 'expire', label: 'Expire' },
  { action: 'refund', label: 'Refund' },
];

export function StoreSection(): ReactElement {
  const selectedOutcome = useFakeBillingStore((state) => state.outcome);
  return (
    <>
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
