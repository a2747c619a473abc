import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

/** A `ScreenFrame` around a `ScrollContent`. */
export function Screen<TData>({
  header,
  tabStrip,
  footer,
  ...contentProps
}: ScreenFrameProps & ScrollContentProps<TData>): ReactElement {
  return (
    <ScreenFrame header={header} tabStrip={tabStrip} footer={footer}>
      <ScrollContent {...contentProps} />
    </ScreenFrame>
  );
}
