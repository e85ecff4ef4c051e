import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from './SettingsRow';

export function DeleteAccountRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="trash-outline"
      label="Delete account"
      tone="danger"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
