import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SectionListContent, type SectionListContentProps } from './SectionListContent';

/** A `ScreenFrame` around a `SectionListContent`. */
export function SectionListScreen<TData, TItem>({
  header,
  tabStrip,
  footer,
  ...contentProps
}: ScreenFrameProps & SectionListContentProps<TData, TItem>): ReactElement {
  return (
    <ScreenFrame header={header} tabStrip={tabStrip} footer={footer}>
      <SectionListContent {...contentProps} />
    </ScreenFrame>
  );
}
