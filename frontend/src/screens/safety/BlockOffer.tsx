import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { acceptBlockOffer, BLOCK_EXPLANATION, closeReportSheet, type MemberReference } from '../../store/safetyStore';
import { spacing } from '../../theme';

/** The Report sheet's second step. A dialog in its place would cover the thank-you toast. */
export function BlockOffer({ member }: { member: MemberReference }): ReactElement {
  return (
    <>
      <AppText color="textMuted">{BLOCK_EXPLANATION}</AppText>
      <View style={styles.actions}>
        <Button label="Block" icon="ban-outline" variant="danger" onPress={() => acceptBlockOffer(member)} />
        <Button label="Not now" variant="secondary" onPress={closeReportSheet} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
