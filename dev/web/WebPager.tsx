import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { PagerProps } from '@/adapters/types/pager';

export function WebPager({ children, onPageChange, style }: PagerProps): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 1, height: 1 });

  return (
    <ScrollView
      testID="pager"
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one has no size.
        if (layout.width > 0) setLayout(layout);
      }}
      onScroll={({ nativeEvent }) => onPageChange(Math.round(nativeEvent.contentOffset.x / width))}
      style={style}
    >
      {children.map((page) => (
        <View key={page.key} style={{ width, height }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
