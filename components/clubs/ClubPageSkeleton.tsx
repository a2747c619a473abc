import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { SCREEN_PADDING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { ClubTopBar } from './ClubTopBar';

/** A dark block in the position of the carousel and the tab strip, over the group cards. */
export function ClubPageSkeleton(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame header={<ClubTopBar />}>
      <View style={{ paddingTop: insets.top, backgroundColor: colors.darkSurface }}>
        <Stack justify="flex-end" style={styles.hero}>
          <Skeleton width="75%" height={28} />
          <Skeleton width="50%" />
        </Stack>
      </View>
      <View style={styles.content}>
        <CardsSkeleton />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { height: 325, padding: SCREEN_PADDING, paddingBottom: 60, opacity: 0.5 },
  content: { flex: 1, padding: SCREEN_PADDING, overflow: 'hidden' },
});
