import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Composer } from '../../components/chat/Composer';
import { IconButton } from '../../components/IconButton';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { setMessageDraft, useMessageDraft } from '../../store/messageDraftStore';
import { messageOutbox, queuePhoto } from '../../store/messageOutbox';
import { pickPhoto, type PhotoSource } from '../../store/photoPicker';
import { useMe } from '../../store/sessionStore';
import { reportTyping } from '../../store/typingStore';
import { borderWidths } from '../../theme';
import { PickerPanel } from './PickerPanel';

interface ConversationComposerProps {
  recipientId: string;
  conversationId: string | undefined;
}

export function ConversationComposer({ recipientId, conversationId }: ConversationComposerProps): ReactElement {
  const { limits } = useMe();
  const { requireUpgrade } = useUpgradeGate();
  const draft = useMessageDraft(recipientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  useAndroidBack(useIsFocused() && isPickerOpen, closePicker);

  function handleChangeText(text: string): void {
    setMessageDraft(recipientId, text);
    if (conversationId !== undefined && text !== '') reportTyping(conversationId);
  }

  function sendText(body: string): void {
    messageOutbox.enqueue({ recipientId, kind: 'text', body });
    setMessageDraft(recipientId, '');
  }

  async function sendPhoto(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) queuePhoto(recipientId, photo);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Composer
        value={draft}
        maxCodePoints={limits.maxMessageLength}
        onChangeText={handleChangeText}
        onSend={sendText}
        onFocus={closePicker}
        leading={
          <IconButton
            icon="image-outline"
            label="Send a photo"
            variant="plain"
            color="upgradeAccent"
            onPress={() => requireUpgrade('images', () => setIsPhotoMenuOpen(true))}
          />
        }
        accessory={
          <IconButton
            icon={isPickerOpen ? 'chevron-down' : 'happy-outline'}
            label={isPickerOpen ? 'Close picker' : 'Stickers, smileys and GIFs'}
            variant="plain"
            color={isPickerOpen ? 'primary' : 'textMuted'}
            onPress={togglePicker}
            style={styles.pickerButton}
          />
        }
        panel={
          isPickerOpen && (
            <PickerPanel
              onSendArt={(kind, body) => messageOutbox.enqueue({ recipientId, kind, body })}
              onInsertSmiley={(smiley) => handleChangeText(draft + smiley)}
            />
          )
        }
      />
      <ActionMenuSheet
        title="Send a photo"
        isOpen={isPhotoMenuOpen}
        onClose={() => setIsPhotoMenuOpen(false)}
        actions={[
          { label: 'Choose from library', icon: 'images-outline', onPress: () => void sendPhoto('library') },
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => void sendPhoto('camera') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The button overlaps the border of the input, which is as tall as the button.
  pickerButton: { margin: -borderWidths.thin },
});
