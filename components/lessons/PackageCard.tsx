import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PackageList, PackageWithLessons } from '@/api/generated/api.schemas';
import { useCancelPackage } from '@/api/generated/packages';
import { EntryStatusBadge } from '@/components/schedule/EntryStatusBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { SegmentedBar } from '@/components/ui/SegmentedBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { LessonCountBadges } from './LessonCountBadges';

interface PackageCardProps {
  lessonPackage: PackageWithLessons;
  student: PackageList;
}

export function PackageCard({ lessonPackage, student }: PackageCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayMonth } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const cancelPackage = useCancelPackage();
  const { id, membershipId, counts, lessonCount, payMode } = lessonPackage;
  const isEditable = student.isCoach && student.membershipStatus !== 'left';
  const remainingCount = counts.plannedCount + counts.unscheduledCount;
  const creationDate = formatDayMonth(getDateInZone(lessonPackage.createdAt, student.timeZone));

  function confirmCancellation(): void {
    void runConfirmedAction({
      title: t('lessons.package.cancel'),
      message: t(`lessons.package.cancelConsequence.${payMode}`),
      confirmLabel: t('lessons.package.cancel'),
      cancelLabel: t('lessons.package.keep'),
      runAction: () => cancelPackage.mutateAsync({ id }),
      successMessage: t('lessons.package.cancelledToast'),
    });
  }

  return (
    <Card variant="dark">
      <Inline wrap justify="space-between">
        <Text variant="section" tone="onDark">
          {t('common.lessons', { count: lessonCount })}
        </Text>
        <Text variant="section" tone="accent">
          {formatMoney(lessonPackage.priceMinor, student.currency)}
        </Text>
      </Inline>
      <SegmentedBar isOnDark filledCount={remainingCount} totalCount={lessonCount} />
      <Text variant="caption" tone="onDarkSecondary">
        {joinDetails(
          t(`lessons.package.payMode.${payMode}`),
          t('lessons.package.created', { date: creationDate }),
        )}
      </Text>
      <Inline wrap gap="xs">
        {lessonPackage.cancelledAt !== null && <EntryStatusBadge status="cancelled" />}
        <LessonCountBadges counts={counts} />
      </Inline>
      {isEditable && counts.unscheduledCount > 0 && (
        <Button
          variant="primary"
          label={t('lessons.scheduling.title')}
          onPress={() => navigation.navigate('ScheduleLessons', { membershipId, packageId: id })}
          style={styles.scheduleButton}
        />
      )}
      {isEditable && remainingCount > 0 && (
        <LinkButton
          tone="onDarkSecondary"
          label={t('lessons.package.cancel')}
          disabled={cancelPackage.isPending}
          onPress={confirmCancellation}
          style={styles.cancelLink}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scheduleButton: { marginTop: SPACING.sm },
  cancelLink: { alignSelf: 'center', marginBottom: -SPACING.sm },
});
