import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrameContext, ScreenScrolledContext } from '@/context/screenFrame';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ScreenFooter } from './ScreenFooter';
import { Stack } from './Stack';

export interface ScreenFrameProps {
  /** A `Header`, or null for a screen that draws its own top edge. */
  header: ReactNode;
  tabStrip?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
}

/** The fixed parts of a screen. Its child is a `ScrollContent`, a list content or a custom view. */
export function ScreenFrame({
  header,
  tabStrip,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasFooter = Boolean(footer);

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScreenScrolledContext value={isScrolled}>{header}</ScreenScrolledContext>
      {tabStrip}
      <ScreenFrameContext value={{ hasFooter, setIsScrolled }}>
        <Stack fill gap="none">
          {children}
        </Stack>
      </ScreenFrameContext>
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
