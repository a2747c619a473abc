import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';

import type {
  MembershipStatus,
  MembershipWarning,
  StudentSummary,
} from '@/api/generated/api.schemas';
import type { Badge } from '@/components/ui/Badge';
import { getDaysBetween, getToday } from '@/utils/dates';
import type { Formatters } from '@/utils/formatters';
import { formatMoney } from '@/utils/money';

type BadgeProps = ComponentProps<typeof Badge>;

/** A student of a sheet, a roster or a student page. */
export interface IndicatorStudent extends StudentSummary {
  status?: MembershipStatus;
  absenceReason?: string;
}

interface TextContext extends Formatters {
  t: TFunction;
}

const NEW_STUDENT_DAYS = 7;

function getWarningBadge(
  warning: MembershipWarning,
  { visitsLeft, passValidTo }: StudentSummary,
  { t, formatDayMonth }: TextContext,
): BadgeProps {
  switch (warning) {
    case 'consecutive_absences':
      return { icon: 'alert', label: t('students.summary.absentTwice') };
    case 'pass_visits_low':
      return { label: t('students.summary.visitsLeft', { count: visitsLeft ?? 0 }) };
    case 'pass_expiring':
      return {
        label: t('students.summary.passEnds', { date: passValidTo && formatDayMonth(passValidTo) }),
      };
    case 'no_valid_pass':
      return { label: t('students.summary.noValidPass') };
  }
}

export function listStudentBadges(
  student: IndicatorStudent,
  currency: string,
  context: TextContext,
): BadgeProps[] {
  const { t } = context;
  const { status = 'active', absenceReason, debtMinor } = student;
  const badges: BadgeProps[] = [];

  if (status !== 'active') badges.push({ tone: 'primary', label: t(`students.summary.${status}`) });
  if (absenceReason)
    badges.push({ label: t('attendance.sheet.absenceReason', { reason: absenceReason }) });
  if (absenceReason === '') badges.push({ label: t('attendance.sheet.absenceReported') });
  if (debtMinor > 0) {
    const amount = formatMoney(debtMinor, currency);
    badges.push({ tone: 'error', label: t('students.summary.debt', { amount }) });
  }
  for (const warning of student.warnings) {
    badges.push({ tone: 'warning', ...getWarningBadge(warning, student, context) });
  }
  if (!student.hasSignedRules) badges.push({ label: t('students.summary.rulesNotSigned') });
  return badges;
}

/** Describes what the student has paid for: a pass or the current month. */
export function getPaymentCaption(
  { visitsLeft, passValidTo, paidMonth }: StudentSummary,
  { t, formatDayMonth, formatMonth }: TextContext,
): string | undefined {
  if (visitsLeft !== null) return t('students.summary.visitsLeft', { count: visitsLeft });
  if (passValidTo) return t('students.summary.passValidTo', { date: formatDayMonth(passValidTo) });
  return paidMonth ? t('students.summary.paidMonth', { month: formatMonth(paidMonth) }) : undefined;
}

export function getJoinCaption(
  { joinDate }: StudentSummary,
  { t, formatDayMonth }: TextContext,
): string | undefined {
  const daysSinceJoin = getDaysBetween(joinDate, getToday());
  if (daysSinceJoin < 0) return t('students.summary.startsOn', { date: formatDayMonth(joinDate) });
  return daysSinceJoin < NEW_STUDENT_DAYS ? t('students.summary.newStudent') : undefined;
}
