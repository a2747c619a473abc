import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetClub } from '@/api/generated/clubs';
import { ClubAboutTab } from '@/components/clubs/ClubAboutTab';
import { ClubGroupsTab } from '@/components/clubs/ClubGroupsTab';
import { ClubHero } from '@/components/clubs/ClubHero';
import { ClubLocationTab } from '@/components/clubs/ClubLocationTab';
import { ClubPageSkeleton } from '@/components/clubs/ClubPageSkeleton';
import { ClubTopBar } from '@/components/clubs/ClubTopBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryBanner } from '@/components/ui/QueryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { Stack } from '@/components/ui/Stack';
import { TabStrip } from '@/components/ui/TabStrip';
import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useQueryState } from '@/hooks/useQueryState';

import type { ScreenProps } from '../navigation/types';

const TAB_NAMES = ['groups', 'about', 'location'] as const;

export function ClubScreen({ navigation, route }: ScreenProps<'Club'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation();
  const query = useGetClub(clubId);
  const { status } = useQueryState(query);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('groups');
  const tabs = TAB_NAMES.map((value) => ({ value, label: t(`clubs.page.tabs.${value}`) }));
  const individualOffer = query.data?.groups.find((group) => group.groupType === 'individual');

  if (status === 'loading') return <ClubPageSkeleton />;
  return (
    <ScreenLoader
      header={<Header title={t('clubs.page.title')} watermarkText={t('clubs.watermark')} />}
      query={query}
      skeleton={null}
    >
      {(club) => (
        <Screen
          key={club.id}
          header={<ClubTopBar club={club} />}
          onRefresh={query.refetch}
          contentStyle={styles.content}
          footer={
            club.published &&
            individualOffer && (
              <Button
                variant="form"
                label={t('common.individualLessons')}
                onPress={() =>
                  navigation.navigate('Apply', { clubId, groupId: individualOffer.id })
                }
              />
            )
          }
        >
          <ClubHero club={club} />
          <TabStrip tabs={tabs} value={tabName} onChange={setTabName} />
          <QueryBanner query={query} />
          <Stack gap="md" style={styles.tabContent}>
            {!club.published && <Banner tone="warning" message={t('clubs.page.unpublishedNote')} />}
            {tabName === 'groups' && <ClubGroupsTab club={club} />}
            {tabName === 'about' && <ClubAboutTab club={club} />}
            {tabName === 'location' && <ClubLocationTab club={club} />}
          </Stack>
        </Screen>
      )}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  tabContent: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.lg },
});
