import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { spacing } from '../../src/theme';

export function DevSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="overline">{title}</AppText>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

/** Runs `action`, and shows its progress and the message of its failure. */
export function DevButton({ label, action }: { label: string; action: () => unknown }): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsBusy(false);
  }

  return (
    <>
      <Button label={label} variant="secondary" size="compact" isBusy={isBusy} onPress={handlePress} />
      {errorMessage !== null && <DevNote>{errorMessage}</DevNote>}
    </>
  );
}

export function DevNote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="small" color="textMuted" selectable style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { width: '100%' },
});
