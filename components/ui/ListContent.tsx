import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useQueryState } from '@/hooks/useQueryState';

import { QueryBanner } from './QueryBanner';
import { type ListOptions, useListProps } from './useListProps';

export interface ListContentProps<TData, TItem> extends ListOptions<TData> {
  getItems: (data: TData) => readonly TItem[];
  keyExtractor: (item: TItem, index: number) => string;
  renderItem: (item: TItem, index: number) => ReactElement | null;
}

/** The virtualized body of a `ScreenFrame`, with every loading state of `query`. */
export function ListContent<TData, TItem>({
  getItems,
  keyExtractor,
  renderItem,
  ...options
}: ListContentProps<TData, TItem>): ReactElement {
  const state = useQueryState(options.query);
  const listProps = useListProps(options);

  return (
    <>
      <QueryBanner query={options.query} />
      <FlatList
        {...listProps}
        data={state.status === 'success' ? getItems(state.data) : []}
        keyExtractor={keyExtractor}
        renderItem={({ item, index }) => renderItem(item, index)}
      />
    </>
  );
}
