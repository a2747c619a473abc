import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { QueryBanner } from '@/components/ui/QueryBanner';
import { type ListOptions, useListProps } from '@/components/ui/useListProps';
import { useQueryState } from '@/hooks/useQueryState';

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
