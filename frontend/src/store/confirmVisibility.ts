import { confirmAction } from '../utils/dialog';
import { getMe } from './sessionStore';

/** Resolves to whether the member enters the shared space `spaceName`. Only a hidden member is asked. */
export async function confirmVisibility(
  spaceName: string,
  shownDetails = 'your name, age and politics',
): Promise<boolean> {
  if (!getMe()?.profile?.hideProfile) return true;
  return confirmAction({
    title: 'You’ll be seen here',
    body: `Your profile is hidden, but members in ${spaceName} will see ${shownDetails}, and anything you write.`,
    confirmLabel: 'Go in',
    cancelLabel: 'Stay hidden',
  });
}
