import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BLOCK_EXPLANATION } from '../../store/blockStore';
import { acceptBlockOffer, closeReportSheet } from '../../store/reportStore';
import { spacing } from '../../theme';
import type { MemberReference } from '../../utils/memberName';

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
