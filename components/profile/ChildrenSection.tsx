import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Participant, ParticipantList } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { useHasRole } from '@/context/auth';
import { useFormatters } from '@/hooks/useFormatters';
import type { QueryResult } from '@/hooks/useQueryState';
import { joinDetails } from '@/utils/text';

interface ChildrenSectionProps {
  query: QueryResult<ParticipantList>;
}

/** Hidden from a user who has neither the parent role nor a child. */
export function ChildrenSection({ query }: ChildrenSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isParent = useHasRole('parent');
  const childParticipants = query.data?.items.filter(({ isSelf }) => !isSelf) ?? [];
  const hasChildren = childParticipants.length > 0;
  const addAction = {
    label: t('profile.children.add'),
    onPress: () => navigation.navigate('ChildEditor', {}),
  };

  function describeAge({ age, birthDate }: Participant): string {
    if (age === null || birthDate === null) return t('profile.children.noBirthDate');
    return joinDetails(t('common.years', { count: age }), formatDate(birthDate));
  }

  if (!isParent && !hasChildren) return null;
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('profile.children.title')}
        action={hasChildren ? addAction : undefined}
      />
      <QueryContent query={query} skeleton={<RowsSkeleton count={2} />}>
        {() =>
          hasChildren ? (
            childParticipants.map((child) => (
              <Row
                key={child.id}
                title={child.name}
                subtitle={describeAge(child)}
                leading={<Avatar name={child.name} />}
                onPress={() => navigation.navigate('ChildEditor', { participantId: child.id })}
              />
            ))
          ) : (
            <EmptyState
              compact
              icon="human-male-child"
              title={t('profile.children.emptyTitle')}
              message={t('profile.children.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryContent>
    </Stack>
  );
}
