import type { ReactElement, Ref } from 'react';
import type { FlatListProps } from 'react-native';

export interface InvertedListHandle {
  scrollToOffset(options: { offset: number }): void;
}

type ScrollProps = 'onEndReachedThreshold' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps';

/** A list whose first item is at the bottom. Near that end it follows new items; further back it keeps its position. */
export interface InvertedListProps<Item> extends Pick<FlatListProps<Item>, ScrollProps> {
  ref?: Ref<InvertedListHandle>;
  data: Item[];
  keyExtractor: (item: Item) => string;
  getItemType: (item: Item) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  contentContainerStyle?: FlatListProps<Item>['contentContainerStyle'];
}

export type InvertedListComponent = <Item>(props: InvertedListProps<Item>) => ReactElement;
