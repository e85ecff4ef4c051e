import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { discardRefusedEdits, useUnsentEdit } from '../../store/profileStore';
import { spacing } from '../../theme';

export function UnsentEditNotice(): ReactElement | null {
  const navigation = useNavigation();
  const unsentEdit = useUnsentEdit();
  if (!unsentEdit) return null;

  if (unsentEdit.refusal === null) {
    return (
      <Card style={styles.row}>
        <Icon name="time-outline" color="textMuted" />
        <AppText variant="small" style={styles.fill}>
          Your changes are waiting to be saved.
        </AppText>
      </Card>
    );
  }
  return (
    <Card tone="tint" style={styles.refusal}>
      <AppText variant="label" color="danger">
        Your changes weren’t saved
      </AppText>
      <AppText variant="small">{unsentEdit.refusal.text}</AppText>
      <View style={styles.row}>
        <Button label="Discard" variant="secondary" size="compact" onPress={discardRefusedEdits} style={styles.fill} />
        <Button label="Review" size="compact" onPress={() => navigation.navigate('EditProfile')} style={styles.fill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  refusal: { gap: spacing.sm },
  fill: { flex: 1 },
});
