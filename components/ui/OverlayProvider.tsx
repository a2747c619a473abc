import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmProvider } from '@/components/ui/ConfirmProvider';

/** Hosts sheets and, above them, dialogs. Their content reads only this provider's ancestors. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <Portal.Host>
      <ConfirmProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ConfirmProvider>
    </Portal.Host>
  );
}
