import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { getServices } from '../../src/services/services';
import { getToken, refreshMe } from '../../src/store/sessionStore';
import { formatLongDate, formatTime } from '../../src/utils/dates';
import { requestDev } from './devApi';
import { DevButton, DevNote, DevSection } from './DevSection';

const CLOCK_STEPS = [
  { label: '+1 hour', seconds: 3_600 },
  { label: '+1 day', seconds: 86_400 },
  { label: '+1 week', seconds: 604_800 },
];

export function ServerSection(): ReactElement {
  const [serverTime, setServerTime] = useState<string | null>(null);

  async function advanceClock(seconds: number): Promise<void> {
    const { now } = await requestDev<{ now: string }>('post', '/clock', { seconds });
    setServerTime(now);
    if (getToken() !== null) await refreshMe();
  }

  return (
    <DevSection title="Server">
      {CLOCK_STEPS.map(({ label, seconds }) => (
        <DevButton key={label} label={label} action={() => advanceClock(seconds)} />
      ))}
      {serverTime !== null && (
        <DevNote>{`Server clock: ${formatLongDate(serverTime)}, ${formatTime(serverTime)}`}</DevNote>
      )}
      <DevButton
        label="Open the back office"
        action={() => Linking.openURL(`${getServices().apiUrl}/dev/backoffice`)}
      />
    </DevSection>
  );
}
