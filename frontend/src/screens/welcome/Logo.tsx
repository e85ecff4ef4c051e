import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        fill={colors.heading}
        d="M24 1a4.2 4.2 0 1 0 0 8.4A4.2 4.2 0 0 0 24 1Zm0 2.1a2.1 2.1 0 1 1 0 4.2 2.1 2.1 0 0 1 0-4.2Z"
      />
      <Path
        fill={colors.heading}
        d="M21 8h6c.7 0 1.2.4 1.5 1 1.4 2.7 5 4.3 9.5 5.4 1.5.4 1.4 2.8-.3 2.8h-1.4L33 40h.6a1.5 1.5 0 0 1 0 3H29c-.7 1.3-1.8 2-3.2 2.3a1.8 1.8 0 0 1-3.6 0c-1.4-.3-2.5-1-3.2-2.3h-4.6a1.5 1.5 0 0 1 0-3h.6l-3.3-22.8h-1.4c-1.7 0-1.8-2.4-.3-2.8 4.5-1.1 8.1-2.7 9.5-5.4.3-.6.8-1 1.5-1Z"
      />
      <Path fill={colors.accentOnDark} d="M14.5 17.6h19L30.4 39.4H17.6Z" />
      <Path fill={colors.heading} d="M20.4 39.6c.3-1.3 1.1-2 2.2-2h.8v-1a.6.6 0 0 1 1.2 0v1h.8c1.1 0 1.9.7 2.2 2Z" />
      <Path
        fill={colors.primary}
        d="M24 35.4c-1.4-2.9-6.3-5.6-6.3-10.1 0-4.1 4.8-5.1 6.3-1.6 1.5-3.5 6.3-2.5 6.3 1.6 0 4.5-4.9 7.2-6.3 10.1Z"
      />
    </Svg>
  );
}
