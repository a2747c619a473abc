import type { ReactElement } from 'react';

import { ListContent, type ListContentProps } from './ListContent';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A `ScreenFrame` around a `ListContent`. */
export function ListScreen<TData, TItem>({
  header,
  tabStrip,
  footer,
  ...contentProps
}: ScreenFrameProps & ListContentProps<TData, TItem>): ReactElement {
  return (
    <ScreenFrame header={header} tabStrip={tabStrip} footer={footer}>
      <ListContent {...contentProps} />
    </ScreenFrame>
  );
}
