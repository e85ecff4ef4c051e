import type { CityEvent } from '@porchlight/scenes/city/protocol';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DividedList } from '../../components/DividedList';
import { SettingsRow } from '../../components/SettingsRow';
import { Sheet } from '../../components/Sheet';
import { useCityStore } from '../../store/cityStore';
import { formatCount } from '../../utils/text';
import { NearbyRow } from './NearbyRow';

interface NearbySheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Receives the event that the same tap in the scene would send. */
  onEvent(event: CityEvent): void;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <AppText variant="overline" role="heading" color="textMuted">
        {title}
      </AppText>
      <DividedList>{children}</DividedList>
    </View>
  );
}

/** Offers every action of the scene as a list, for screen readers and for bubbles that have faded. */
export function NearbySheet({ isOpen, onClose, onEvent }: NearbySheetProps): ReactElement {
  const nearbyMembers = useCityStore((state) => state.nearbyMembers);
  const recentBubbles = useCityStore((state) => state.recentBubbles);
  const subtitle =
    nearbyMembers.length > 0
      ? `${formatCount(nearbyMembers.length, 'person', 'people')} can hear you.`
      : 'Nobody’s close enough to hear you yet. Take a stroll, or play a game while you wait.';

  function handlePress(event: CityEvent): void {
    onClose();
    onEvent(event);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Nearby" subtitle={subtitle}>
      {nearbyMembers.length > 0 && (
        <Section title="People">
          {nearbyMembers.map((member) => (
            <NearbyRow
              key={member.userId}
              member={member}
              onPress={() => handlePress({ type: 'member_pressed', userId: member.userId })}
            />
          ))}
        </Section>
      )}
      {recentBubbles.length > 0 && (
        <Section title="Just said">
          {recentBubbles.map(({ bubbleId, sender, body }) => (
            <NearbyRow
              key={bubbleId}
              member={sender}
              body={body}
              onPress={() => handlePress({ type: 'bubble_pressed', bubbleId })}
            />
          ))}
        </Section>
      )}
      <Section title="Games">
        <SettingsRow
          icon="car-outline"
          label="Play Busy Road"
          onPress={() => handlePress({ type: 'kiosk_pressed', game: 'busy_road' })}
        />
        <SettingsRow
          icon="magnet-outline"
          label="Play Horseshoes"
          onPress={() => handlePress({ type: 'kiosk_pressed', game: 'horseshoes' })}
        />
      </Section>
    </Sheet>
  );
}
