import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { borderWidths, colors, opacities, sizes, spacing } from '../../theme';
import type { BillingActions } from './useBillingActions';

interface StoreLinkProps {
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function StoreLink({ label, isBusy, isDisabled, onPress }: StoreLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <AppText variant="smallStrong" color={isDisabled ? 'textMuted' : 'primary'} align="center">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

interface StoreLinksProps {
  actions: BillingActions;
  hasManageLink: boolean;
  isDisabled: boolean;
}

export function StoreLinks({ actions, hasManageLink, isDisabled }: StoreLinksProps): ReactElement {
  const { activeAction, restore, manage } = actions;
  return (
    <View style={styles.links}>
      <StoreLink
        label="Restore purchase"
        isBusy={activeAction === 'restore'}
        isDisabled={isDisabled}
        onPress={restore}
      />
      {hasManageLink && (
        <>
          <View style={styles.separator} />
          <StoreLink
            label="Manage or cancel"
            isBusy={activeAction === 'manage'}
            isDisabled={isDisabled}
            onPress={manage}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, marginBottom: -spacing.sm },
  link: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  separator: { width: borderWidths.thin, height: spacing.lg, backgroundColor: colors.border },
});
