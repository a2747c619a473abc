import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentProfile } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { getPaymentCaption } from './studentIndicatorTexts';

export function StudentLinks({ student }: { student: StudentProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { membershipId, signature, timeZone } = student;

  const rulesSubtitle = signature
    ? t(
        signature.rulesVersion > 0
          ? 'students.profile.rulesSigned'
          : 'students.profile.signedWithoutRules',
        {
          version: signature.rulesVersion,
          date: formatters.formatDayMonth(getDateInZone(signature.createdAt, timeZone)),
        },
      )
    : t('students.profile.rulesPending');

  return (
    <Stack gap="sm">
      <Row
        icon="wallet-outline"
        title={t('students.profile.finance')}
        subtitle={joinDetails(
          student.debtMinor === 0 && t('students.profile.noDebt'),
          getPaymentCaption(student, { ...formatters, t }),
        )}
        onPress={() => navigation.navigate('MembershipFinance', { membershipId })}
      />
      <Row
        icon="account-clock-outline"
        title={t('common.individualLessons')}
        subtitle={t('students.profile.lessonsHint')}
        onPress={() => navigation.navigate('StudentLessons', { membershipId })}
      />
      <Row
        icon="file-sign"
        title={t('students.profile.rules')}
        subtitle={rulesSubtitle}
        onPress={() => navigation.navigate('SignedRules', { membershipId })}
      />
    </Stack>
  );
}
