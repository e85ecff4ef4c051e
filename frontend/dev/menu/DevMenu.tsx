import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../src/components/IconButton';
import { SectionHeader } from '../../src/components/SectionHeader';
import { colors, spacing } from '../../src/theme';
import { LoginSection } from './LoginSection';
import { PushSection } from './PushSection';
import { ServerSection } from './ServerSection';
import { SignInCodeSection } from './SignInCodeSection';
import { StoreSection } from './StoreSection';

export function DevMenu({ onClose }: { onClose?: () => void }): ReactElement {
  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <SectionHeader
        title="Dev menu"
        trailing={onClose && <IconButton icon="close" label="Close dev menu" onPress={onClose} />}
      />
      <LoginSection />
      <SignInCodeSection />
      <ServerSection />
      <StoreSection />
      <PushSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.surface },
  content: { gap: spacing.xl, padding: spacing.xl },
});
