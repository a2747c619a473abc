import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { useQueryState } from '@/hooks/useQueryState';

import type { ListContentProps } from './ListContent';
import { QueryBanner } from './QueryBanner';
import { SectionHeader } from './SectionHeader';
import type { LabeledAction } from './types';
import { useListProps } from './useListProps';

export interface ListSection<TItem> {
  key: string;
  title: string;
  action?: LabeledAction;
  data: readonly TItem[];
}

export interface SectionListContentProps<TData, TItem> extends Omit<
  ListContentProps<TData, TItem>,
  'getItems'
> {
  /** Sections without items are omitted. */
  getSections: (data: TData) => readonly ListSection<TItem>[];
}

/** `ListContent` with a `SectionHeader` above each section. */
export function SectionListContent<TData, TItem>({
  getSections,
  keyExtractor,
  renderItem,
  ...options
}: SectionListContentProps<TData, TItem>): ReactElement {
  const state = useQueryState(options.query);
  const listProps = useListProps(options);
  const sections = state.status === 'success' ? getSections(state.data) : [];

  return (
    <>
      <QueryBanner query={options.query} />
      <SectionList<TItem, ListSection<TItem>>
        {...listProps}
        sections={sections.filter((section) => section.data.length > 0)}
        stickySectionHeadersEnabled={false}
        keyExtractor={keyExtractor}
        renderItem={({ item, index }) => renderItem(item, index)}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} action={section.action} />
        )}
      />
    </>
  );
}
