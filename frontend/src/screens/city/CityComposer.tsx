import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { sendBubble } from '../../api/city';
import { getErrorText } from '../../api/errorText';
import { Composer } from '../../components/chat/Composer';
import { setBubbleDraft, useCityStore } from '../../store/cityStore';
import { showToast } from '../../utils/toast';

export function CityComposer(): ReactElement {
  const draft = useCityStore((state) => state.bubbleDraft);
  const isJoined = useCityStore((state) => state.connection.status === 'joined');
  const maxLength = useCityStore((state) => state.admission?.maxBubbleLength ?? Infinity);
  const hasNearbyMembers = useCityStore((state) => state.nearbyMembers.length > 0);
  const [isSending, setIsSending] = useState(false);

  async function handleSend(body: string): Promise<void> {
    setIsSending(true);
    try {
      await sendBubble(body);
      // Whatever the member typed during the send stays in the input.
      setBubbleDraft(useCityStore.getState().bubbleDraft.replace(draft, ''));
      Keyboard.dismiss();
    } catch (error) {
      showToast(getErrorText(error), { tone: 'error' });
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Composer
      value={draft}
      onChangeText={setBubbleDraft}
      onSend={(body) => void handleSend(body)}
      maxCodePoints={maxLength}
      placeholder={hasNearbyMembers ? 'Say hello to folks nearby' : 'Walk up to someone to chat'}
      isSendDisabled={!isJoined || isSending}
    />
  );
}
