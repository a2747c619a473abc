import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetSession } from '@/api/generated/api.schemas';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Header } from '@/components/ui/Header';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

interface SheetHeaderProps {
  /** Undefined until the sheet has loaded. */
  session?: SheetSession;
}

export function SheetHeader({ session }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const isOpenedFromTab = useNavigationState(
    (state) => state.routes[1]?.name === 'AttendanceSheet',
  );

  function listActions({ id, clubId, groupId }: SheetSession): SheetAction[] {
    return [
      {
        icon: 'calendar-edit',
        label: t('attendance.sheet.openClass'),
        onPress: () => navigation.navigate('Session', { sessionId: id }),
      },
      {
        icon: 'account-group-outline',
        label: t('attendance.sheet.openRoster'),
        onPress: () => navigation.navigate('Roster', { clubId, groupId }),
      },
      {
        icon: 'clipboard-check-multiple-outline',
        label: t('attendance.sheet.openOtherSheets'),
        onPress: () => navigation.navigate('AttendanceSheets'),
      },
    ];
  }

  return (
    <Header
      title={t('attendance.title')}
      subtitle={
        session &&
        joinDetails(session.groupName, formatDateTime(session.startsAt, session.timeZone))
      }
      backLabel={isOpenedFromTab ? t('common.tabs.manage') : undefined}
      watermarkText={t('attendance.watermark')}
      actions={session && <HeaderMenu title={session.groupName} actions={listActions(session)} />}
    />
  );
}
