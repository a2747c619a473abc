import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Stack } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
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

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={footerHeight + 2 * SPACING.xxl}
      scrollEnabled={scrollEnabled}
    >
      <Stack gap="lg">{children}</Stack>
    </KeyboardAwareScrollView>
  );
}
