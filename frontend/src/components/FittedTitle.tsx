import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
import { getFittingVariant, type TitleVariant } from './titleVariant';
import { AppText, type AppTextProps } from './AppText';

const DEFAULT_LINE_COUNT = 2;

interface FittedTitleProps extends Omit<AppTextProps, 'variant' | 'children'> {
  /** The largest variant. */
  variant: TitleVariant;
  children: string;
}

/** A heading that can contain a member's name. It takes a smaller variant instead of breaking inside a word. */
export function FittedTitle({ variant, children, style, ...textProps }: FittedTitleProps): ReactElement {
  const [width, setWidth] = useState(0);
  const bounds = { width: width / useFontScale(), lineCount: textProps.numberOfLines ?? DEFAULT_LINE_COUNT };
  return (
    <AppText
      role="heading"
      variant={width === 0 ? variant : getFittingVariant(children, variant, bounds)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.title, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
});
