import type { ReactElement } from 'react';

import type { SheetContentProps } from '@/components/ui/SheetContent';
import { SheetModal } from '@/components/ui/SheetModal';

export interface SheetProps extends SheetContentProps {
  visible: boolean;
}

/** A modal bottom sheet sized to its content. It does not avoid the keyboard: use it without text inputs. */
export function Sheet({ visible, ...contentProps }: SheetProps): ReactElement | null {
  return visible ? <SheetModal {...contentProps} /> : null;
}
