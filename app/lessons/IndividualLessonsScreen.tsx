import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonStudent } from '@/api/generated/api.schemas';
import { useListLessonStudents } from '@/api/generated/lessons';
import { LessonCountBadges } from '@/components/lessons/LessonCountBadges';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';

import type { ScreenProps } from '../navigation/types';

export function IndividualLessonsScreen({
  route,
  navigation,
}: ScreenProps<'IndividualLessons'>): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const { clubId } = route.params;
  const query = useListLessonStudents(clubId);

  function formatScheduledUntil({ scheduledUntil }: LessonStudent): string {
    if (!scheduledUntil) return t('lessons.noLessonsPlanned');
    return t('lessons.scheduledUntil', {
      date: formatDayMonth(getDateInZone(scheduledUntil, query.data?.timeZone)),
    });
  }

  return (
    <ListScreen
      header={
        <Header
          title={t('lessons.title')}
          subtitle={query.data?.clubName}
          watermarkText={t('lessons.watermark')}
        />
      }
      footer={
        query.data && (
          <Button
            variant="primary"
            label={t('lessons.package.new')}
            onPress={() => navigation.navigate('SelectLessonStudent', { clubId })}
          />
        )
      }
      query={query}
      skeleton={<RowsSkeleton showAvatar />}
      emptyState={
        <EmptyState
          icon="account-clock-outline"
          title={t('lessons.students.emptyTitle')}
          message={t('lessons.students.emptyMessage')}
          secondaryAction={{
            label: t('lessons.students.add'),
            onPress: () => navigation.navigate('AddStudent', { clubId, groupId: null }),
          }}
        />
      }
      getItems={(students) => students.items}
      keyExtractor={(student) => student.membershipId}
      renderItem={(student) => (
        <Row
          title={student.participantName}
          subtitle={formatScheduledUntil(student)}
          leading={<Avatar name={student.participantName} />}
          onPress={() =>
            navigation.navigate('StudentLessons', { membershipId: student.membershipId })
          }
        >
          <LessonCountBadges counts={student.counts} />
        </Row>
      )}
    />
  );
}
