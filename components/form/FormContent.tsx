import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Stack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { SetKeyboardClearanceContext } from '@/context/keyboardClearance';
import { useScreenScroll } from '@/hooks/useScreenScroll';

interface FormContentProps {
  /** The height of the footer, which covers the content while it is above the keyboard. */
  footerHeight: number;
  scrollEnabled?: boolean;
  children: ReactNode;
}

/** Keeps the focused input and its error visible above the keyboard and the footer. */
export function FormContent({
  footerHeight,
  scrollEnabled,
  children,
}: FormContentProps): ReactElement {
  const scrollProps = useScreenScroll();
  const [clearance, setClearance] = useState(0);

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={footerHeight + 2 * SPACING.xxl + clearance}
      scrollEnabled={scrollEnabled}
    >
      <SetKeyboardClearanceContext value={setClearance}>
        <Stack gap="lg">{children}</Stack>
      </SetKeyboardClearanceContext>
    </KeyboardAwareScrollView>
  );
}
