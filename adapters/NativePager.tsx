import type { ReactElement } from 'react';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './types/pager';

export function NativePager({ children, onPageChange, style }: PagerProps): ReactElement {
  return (
    <PagerView
      testID="pager"
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={style}
    >
      {children}
    </PagerView>
  );
}
