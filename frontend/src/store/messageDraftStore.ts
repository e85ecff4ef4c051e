import { createMemberStore } from './memberStore';

const useDraftStore = createMemberStore<{ textsByUserId: Record<string, string> }>(
  { textsByUserId: {} },
  { name: 'drafts' },
);

export function useMessageDraft(userId: string): string {
  return useDraftStore(({ textsByUserId }) => textsByUserId[userId] ?? '');
}

export function setMessageDraft(userId: string, text: string): void {
  const { [userId]: _previousText, ...otherTexts } = useDraftStore.getState().textsByUserId;
  useDraftStore.setState({ textsByUserId: text === '' ? otherTexts : { ...otherTexts, [userId]: text } });
}
