import type { ProfileDetail } from '../../api/generated/schema';
import type { MenuAction } from '../../components/ActionMenuSheet';
import { openReportSheet, reportProfile } from '../../store/reportStore';
import { requestUnmatch, requestWithdrawal } from '../../store/verdictStore';

/** `photoIndex` is the photo on screen, which the menu offers to report by itself. */
export function getProfileMenuActions(detail: ProfileDetail, photoIndex: number, onBlock: () => void): MenuAction[] {
  const { profile, verdict, match } = detail;
  const { userId, displayName, photoKeys } = profile;
  const photoKey = photoKeys[photoIndex];
  const actions: MenuAction[] = [];

  if (match !== null) {
    actions.push({ label: 'Unmatch', icon: 'heart-dislike-outline', onPress: () => void requestUnmatch(match) });
  } else if (verdict === 'hot') {
    actions.push({
      label: 'Take back my like',
      icon: 'heart-dislike-outline',
      onPress: () => void requestWithdrawal(profile),
    });
  }
  actions.push({ label: 'Report profile', icon: 'alert-circle-outline', onPress: () => reportProfile(profile) });
  if (photoKey !== undefined) {
    actions.push({
      label: 'Report this photo',
      subtitle: `Photo ${photoIndex + 1} of ${photoKeys.length}`,
      icon: 'image-outline',
      onPress: () => openReportSheet({ targetType: 'photo', targetId: photoKey, userId, displayName }),
    });
  }
  actions.push({ label: `Block ${displayName}`, icon: 'ban-outline', isDestructive: true, onPress: onBlock });
  return actions;
}
