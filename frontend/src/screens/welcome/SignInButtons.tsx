import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Provider } from '../../api/generated/schema';
import { Button, type ButtonProps } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Skeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../store/connectivityStore';
import { PROVIDER_NAMES, startSignIn, useSignInStore } from '../../store/signInStore';
import { radii, sizes, spacing } from '../../theme';
import { useProviders } from './useProviders';

const PROVIDER_BUTTONS: Record<Provider, Pick<ButtonProps, 'icon' | 'variant'>> = {
  apple: { icon: 'logo-apple', variant: 'dark' },
  google: { icon: 'logo-google', variant: 'secondary' },
  email: { icon: 'mail-outline', variant: 'secondary' },
};

export function SignInButtons(): ReactElement {
  const isOnline = useIsOnline();
  const { providers, errorText: loadErrorText, reload } = useProviders();
  const busyProvider = useSignInStore((state) => state.busyProvider);
  const signInErrorText = useSignInStore((state) => state.errorText);
  const isLoading = isOnline && providers === null && loadErrorText === null;

  return (
    <View style={styles.buttons}>
      <FieldError message={isOnline ? (loadErrorText ?? signInErrorText) : 'You’re offline. Connect to sign in.'} />
      {isLoading &&
        Object.keys(PROVIDER_BUTTONS).map((provider) => (
          <Skeleton key={provider} height={sizes.button} radius={radii.lg} />
        ))}
      {isOnline && loadErrorText !== null && <Button label="Try again" icon="refresh" onPress={reload} />}
      {providers?.map((provider) => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          isBusy={busyProvider === provider}
          isDisabled={!isOnline}
          onPress={() => void startSignIn(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
