import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import type { ChatMessage, MessageKind } from '../../api/generated/schema';
import { ActionMenuSheet, type MenuAction } from '../../components/ActionMenuSheet';
import { messageOutbox } from '../../store/messageOutbox';
import { showToast } from '../../utils/toast';
import { reportMessage } from './messageActions';

export interface MenuTarget {
  kind: MessageKind;
  body: string;
  /** Only its recipient can report a message. */
  receivedMessage?: ChatMessage;
  refusedEntryId?: string;
}

interface MessageMenuProps {
  target: MenuTarget;
  isOpen: boolean;
  onClose: () => void;
}

async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(isCopied ? 'Copied.' : 'We couldn’t copy that.', { tone: isCopied ? 'success' : 'error' });
}

export function MessageMenu({ target, ...sheetProps }: MessageMenuProps): ReactElement {
  const { kind, body, receivedMessage, refusedEntryId } = target;
  const actions: MenuAction[] = [];

  if (kind === 'text') {
    actions.push({ label: 'Copy', icon: 'copy-outline', onPress: () => void copyText(body) });
  }
  if (receivedMessage) {
    const onPress = () => reportMessage(receivedMessage);
    actions.push({ label: 'Report', icon: 'alert-circle-outline', onPress });
  }
  if (refusedEntryId !== undefined) {
    const onPress = () => messageOutbox.discard(refusedEntryId);
    actions.push({ label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress });
  }

  return <ActionMenuSheet title="Message options" actions={actions} {...sheetProps} />;
}
