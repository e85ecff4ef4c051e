import type { ReactElement } from 'react';

import { ServerSwitchRow } from '../../components/ServerSwitchRow';
import { useCachedValue } from '../../hooks/useCachedValue';
import { callPreferences, setIsContactsOnly } from '../../store/calls/callPreferences';

export function CallPreferenceRow(): ReactElement {
  const { value: preferences } = useCachedValue(callPreferences);

  return (
    <ServerSwitchRow
      icon="call-outline"
      label="Limit calls"
      subtitle="Only from people I’ve written to"
      value={preferences?.isContactsOnly}
      onSave={setIsContactsOnly}
    />
  );
}
