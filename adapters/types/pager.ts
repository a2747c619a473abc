import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
  /** One keyed element per page. */
  children: ReactElement[];
  onPageChange: (pageIndex: number) => void;
  style?: StyleProp<ViewStyle>;
}
