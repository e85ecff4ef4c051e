import { Linking } from 'react-native';

import { showToast } from './toast';

/** Opens the mail app with a message to `address`, or shows the address on a phone that has no such app. */
export async function composeEmail(address: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    showToast('We couldn’t open your email app.', { tone: 'error', detail: `Write to ${address}.` });
  }
}
