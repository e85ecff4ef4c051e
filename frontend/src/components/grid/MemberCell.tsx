import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileCard } from '../../api/generated/schema';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { navigateToProfile } from '../../utils/memberNavigation';
import { DISTANCE_BAND_LABELS, formatNameAndAge, LEANING_LABELS } from '../../utils/profileLabels';
import { MemberPhoto } from '../MemberPhoto';
import { NameAndAge } from '../NameAndAge';
import { GridCell, type GridCellProps } from './GridCell';

interface MemberCellProps extends Partial<Pick<GridCellProps, 'subtitle' | 'pillLabel' | 'tape' | 'action'>> {
  profile: ProfileCard;
}

/** Opens the member's profile. By default it shows their leaning and distance. */
export function MemberCell({ profile, ...cellProps }: MemberCellProps): ReactElement {
  const navigation = useNavigation();
  return (
    <GridCell
      title={formatNameAndAge(profile)}
      titleContent={<NameAndAge profile={profile} maxFontScale={MAX_COMPACT_FONT_SCALE} />}
      subtitle={LEANING_LABELS[profile.leaning]}
      pillLabel={profile.distanceBand === null ? undefined : DISTANCE_BAND_LABELS[profile.distanceBand]}
      onPress={() => navigateToProfile(navigation, profile.userId)}
      {...cellProps}
    >
      <MemberPhoto photoKey={profile.photoKey} size="thumbnail" style={StyleSheet.absoluteFill} />
    </GridCell>
  );
}
