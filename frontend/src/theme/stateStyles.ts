import { StyleSheet } from 'react-native';

import { opacities } from './layout';

/** The feedback of a control that has no pressed or disabled color of its own. */
export const stateStyles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
