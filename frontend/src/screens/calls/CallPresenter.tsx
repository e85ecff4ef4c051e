import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useCallStore } from '../../store/calls/callStore';

/** Opens the Call screen above whatever is showing when a call begins. */
export function CallPresenter(): null {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const callId = useCallStore((state) => state.call?.id);

  useEffect(() => {
    if (callId === undefined) return;
    Keyboard.dismiss();
    dismissAll();
    navigation.navigate('Call');
  }, [callId, dismissAll, navigation]);

  return null;
}
