import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClubListing } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';

import { ClubSummary } from './ClubSummary';

/** Compared by value, because each search returns new objects for the same clubs. */
export const ClubListingCard = memo(
  function ClubListingCard({ club }: { club: ClubListing }): ReactElement {
    const navigation = useNavigation();

    return (
      <Card onPress={() => navigation.navigate('Club', { clubId: club.id })} style={styles.card}>
        <ClubSummary club={club} />
      </Card>
    );
  },
  (previous, next) => replaceEqualDeep(previous.club, next.club) === previous.club,
);

const styles = StyleSheet.create({
  card: { padding: 10 },
});
