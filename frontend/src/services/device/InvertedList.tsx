import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { InvertedListProps } from '../invertedList';

const POSITION_OPTIONS = { autoscrollToTopThreshold: 120 };

export function InvertedList<Item>({ ref, ...listProps }: InvertedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const animated = !useReducedMotion();
  useImperativeHandle(
    ref,
    () => ({ scrollToOffset: ({ offset }) => listRef.current?.scrollToOffset({ offset, animated }) }),
    [animated],
  );
  return (
    <FlashList
      ref={listRef}
      inverted
      maintainVisibleContentPosition={POSITION_OPTIONS}
      // Android rotates an inverted list, which would put the indicator on the left.
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
