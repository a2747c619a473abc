import { useNavigation } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Club } from '@/api/generated/api.schemas';
import { showFailureToast } from '@/api/mutationToasts';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { LINK_PREFIX } from '@/constants/links';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { ScreenScrolledContext } from '@/context/screenFrame';
import { useAppTheme } from '@/hooks/useAppTheme';

/** Overlays the carousel, and becomes a solid header once the page is scrolled. */
export function ClubTopBar({ club }: { club?: Club }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { system } = useAdapters();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isScrolled = use(ScreenScrolledContext);
  const buttonVariant = isScrolled ? 'header' : 'floating';

  function shareClub({ id, name }: Club): void {
    system
      .shareText(t('clubs.page.shareMessage', { name, url: `${LINK_PREFIX}clubs/${id}` }))
      .catch(showFailureToast);
  }

  return (
    <Inline
      justify="space-between"
      style={[
        styles.bar,
        { paddingTop: insets.top + SPACING.sm },
        isScrolled && { backgroundColor: colors.primary },
      ]}
    >
      <FocusedStatusBar style="light" />
      <IconButton
        icon="chevron-left"
        variant={buttonVariant}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {isScrolled && (
        <Text aria-hidden variant="section" tone="onPrimary" numberOfLines={1} style={styles.title}>
          {club?.name}
        </Text>
      )}
      {club?.published && (
        <IconButton
          icon="share-variant-outline"
          variant={buttonVariant}
          label={t('common.share')}
          onPress={() => shareClub(club)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
