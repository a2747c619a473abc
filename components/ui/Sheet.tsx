import type { ReactElement } from 'react';

import { SheetModal, type SheetModalProps } from './SheetModal';

export interface SheetProps extends SheetModalProps {
  visible: boolean;
}

/** A modal bottom sheet sized to its content. It does not avoid the keyboard: use it without text inputs. */
export function Sheet({ visible, ...modalProps }: SheetProps): ReactElement | null {
  return visible ? <SheetModal {...modalProps} /> : null;
}
