import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useCallStore } from '../../store/calls/callStore';
import { closeOverlays } from '../../store/overlayStore';
import { hideToast } from '../../utils/toast';

/** Opens the Call screen above whatever is showing when a call begins. */
export function CallPresenter(): null {
  const navigation = useNavigation();
  const callId = useCallStore((state) => state.call?.id);

  useEffect(() => {
    if (callId === undefined) return;
    closeOverlays();
    // A toast would cover the caller's name.
    hideToast();
    navigation.navigate('Call');
  }, [callId, navigation]);

  return null;
}
