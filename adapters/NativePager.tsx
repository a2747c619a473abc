import type { ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './types/pager';

export function NativePager({ children, onPageChange, style }: PagerProps): ReactElement {
  return (
    <PagerView
      testID="pager"
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={style}
    >
      {children.map((page) => (
        // View flattening would remove a page on Android.
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
