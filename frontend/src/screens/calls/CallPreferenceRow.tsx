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
      subtitle="Calls only from people I’ve written to"
      value={preferences?.isContactsOnly}
      onSave={setIsContactsOnly}
    />
  );
}
