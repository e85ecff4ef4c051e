import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import type { SheetProps } from '../../components/Sheet';
import { signOut } from '../../store/sessionStore';

export function LeaveSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionMenuSheet
      {...sheetProps}
      title="Leave sign-up?"
      subtitle="Your answers will be cleared from this phone."
      actions={[
        { label: 'Sign out', icon: 'log-out-outline', onPress: () => void signOut() },
        {
          label: 'Delete account',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
