import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { InvertedListProps } from '../../src/services/invertedList';

/** In a browser, an inverted FlashList measures through its own transform, and goes blank when it is scrolled. */
export function BrowserInvertedList<Item>({ ref, getItemType, ...listProps }: InvertedListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToOffset: (options) => listRef.current?.scrollToOffset(options) }), []);
  // react-native-web treats every scroll as a drag, so `on-drag` would blur the composer after each send.
  return <FlatList ref={listRef} inverted initialNumToRender={20} {...listProps} keyboardDismissMode="none" />;
}
