import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubListingPage, ListClubsParams } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { useClubListings } from '@/hooks/useClubListings';

import { ClubListingCard } from './ClubListingCard';
import { ClubListingSkeleton } from './ClubListingSkeleton';
import { ClubSummary } from './ClubSummary';

/** The club under a pin, or all the clubs that share its address. */
export function ClubPreview({ params }: { params: ListClubsParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClubListings(params, { skipsPersistence: true });

  function renderClubs({ items }: ClubListingPage): ReactElement {
    const [firstClub] = items;
    if (!firstClub) return <Text tone="secondary">{t('discover.empty.title')}</Text>;
    if (items.length === 1) {
      return (
        <>
          <ClubSummary club={firstClub} />
          <Button
            variant="form"
            label={t('discover.preview.viewClub')}
            onPress={() => navigation.navigate('Club', { clubId: firstClub.id })}
          />
        </>
      );
    }
    return (
      <>
        <Text role="heading" variant="section">
          {t('discover.preview.sharedAddress')}
        </Text>
        {items.map((club) => (
          <ClubListingCard key={club.id} club={club} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="secondary"
            label={t('common.showMore')}
            busy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </>
    );
  }

  return (
    <QueryContent query={query} skeleton={<ClubListingSkeleton rowCount={1} />}>
      {renderClubs}
    </QueryContent>
  );
}
