import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson, PackageWithLessons } from '@/api/generated/api.schemas';
import { useListPackages } from '@/api/generated/packages';
import { LessonRow } from '@/components/lessons/LessonRow';
import { PackageCard } from '@/components/lessons/PackageCard';
import { EntrySkeleton } from '@/components/schedule/EntrySkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { joinDetails } from '@/utils/text';

import type { ScreenProps } from '../navigation/types';

export function StudentLessonsScreen({
  route,
  navigation,
}: ScreenProps<'StudentLessons'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const query = useListPackages(membershipId);
  const student = query.data;
  const canSellPackage = student?.isCoach && student.membershipStatus !== 'left';

  function renderItem(item: PackageWithLessons | Lesson): ReactElement | null {
    if (!student) return null;
    return 'lessons' in item ? (
      <PackageCard lessonPackage={item} student={student} />
    ) : (
      <LessonRow lesson={item} timeZone={student.timeZone} />
    );
  }

  return (
    <ListScreen
      header={
        <Header
          title={t('lessons.title')}
          subtitle={joinDetails(student?.participantName, student?.clubName)}
          watermarkText={t('lessons.watermark')}
          actions={
            <IconButton
              variant="header"
              icon="wallet-outline"
              label={t('lessons.package.finance')}
              onPress={() => navigation.navigate('MembershipFinance', { membershipId })}
            />
          }
        />
      }
      footer={
        canSellPackage && (
          <Button
            variant={student.items.length > 0 ? 'form' : 'primary'}
            label={t('lessons.package.new')}
            onPress={() => navigation.navigate('CreatePackage', { membershipId })}
          />
        )
      }
      query={query}
      skeleton={<EntrySkeleton />}
      emptyState={
        <EmptyState
          icon="package-variant"
          title={t('lessons.package.emptyTitle')}
          message={t(canSellPackage ? 'lessons.package.emptyCoach' : 'lessons.package.emptyFamily')}
        />
      }
      getItems={({ items }) =>
        items.flatMap((lessonPackage) => [lessonPackage, ...lessonPackage.lessons])
      }
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
    />
  );
}
