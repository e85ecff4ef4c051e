import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hobby, PublicProfile } from '../../api/generated/schema';
import { sizes, spacing } from '../../theme';
import { EDUCATION_LABELS, HOBBY_LABELS, LEANING_LABELS, RELIGION_LABELS } from '../../utils/profileLabels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DividedList } from '../DividedList';
import { Divider } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { Tag } from '../Tag';

interface ProfileFactsProps {
  profile: Pick<PublicProfile, 'leaning' | 'religion' | 'education' | 'hobbies'>;
  sharedHobbies: readonly Hobby[];
}

function FactRow({ icon, label, value }: { icon: IconName; label: string; value?: string }): ReactElement {
  return (
    <>
      <Divider />
      <View accessible style={styles.row}>
        <Icon name={icon} color="textMuted" />
        <AppText color="textMuted">{label}</AppText>
        <AppText variant="label" align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
    </>
  );
}

export function ProfileFacts({ profile, sharedHobbies }: ProfileFactsProps): ReactElement {
  const { leaning, religion, education, hobbies } = profile;
  return (
    <Card style={styles.card}>
      <DividedList>
        <FactRow icon="flag-outline" label="Leaning" value={LEANING_LABELS[leaning]} />
        {religion !== 'undisclosed' && (
          <FactRow icon="book-outline" label="Religion" value={RELIGION_LABELS[religion]} />
        )}
        {education !== 'undisclosed' && (
          <FactRow icon="school-outline" label="Education" value={EDUCATION_LABELS[education]} />
        )}
        {hobbies.length > 0 && (
          <>
            <FactRow icon="leaf-outline" label="Hobbies" />
            <View style={styles.tags}>
              {hobbies.map((hobby) => (
                <Tag key={hobby} label={HOBBY_LABELS[hobby]} isHighlighted={sharedHobbies.includes(hobby)} />
              ))}
            </View>
          </>
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1, paddingVertical: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.lg },
});
