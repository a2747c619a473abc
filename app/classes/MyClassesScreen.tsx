import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListParticipants } from '@/api/generated/participants';
import { useGetFamilySchedule } from '@/api/generated/schedule';
import { FamilyAttendanceSection } from '@/components/attendance/FamilyAttendanceSection';
import { FamilyRulesSection } from '@/components/enrollment/FamilyRulesSection';
import { InboxButton } from '@/components/notifications/InboxButton';
import { FamilyProgressSection } from '@/components/progress/FamilyProgressSection';
import { FamilyScheduleSection } from '@/components/schedule/FamilyScheduleSection';
import { ParticipantSwitcher } from '@/components/schedule/ParticipantSwitcher';
import { useNextEntryText } from '@/components/schedule/useNextEntryText';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabStrip } from '@/components/ui/TabStrip';
import { useHasRole } from '@/context/auth';
import { useToday } from '@/hooks/useToday';
import { getWeekRange } from '@/utils/schedule';

import type { TabScreenProps } from '../navigation/types';

const SECTIONS = ['schedule', 'attendance', 'progress', 'rules'] as const;

export function MyClassesScreen({ route, navigation }: TabScreenProps<'MyClasses'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const section = route.params?.section ?? 'schedule';
  const selectedDate = route.params?.date ?? today;

  const isParent = useHasRole('parent');
  const participantsQuery = useListParticipants();
  const participants = participantsQuery.data?.items ?? [];
  // The chosen child may have been removed from the account.
  const participantId = participants.find(({ id }) => id === route.params?.participantId)?.id;
  const scheduleQuery = useGetFamilySchedule(
    { ...getWeekRange(selectedDate), participantId },
    { query: { placeholderData: keepPreviousData } },
  );
  const subtitle = useNextEntryText(scheduleQuery.data?.nextEntry);
  const switcher = participants.length > 0 && (
    <ParticipantSwitcher
      participants={participants}
      participantId={participantId}
      onChange={(id) => navigation.setParams({ participantId: id })}
    />
  );
  const addChildRow = isParent && participantsQuery.isSuccess && (
    <Row
      icon="account-plus-outline"
      title={t('profile.children.add')}
      onPress={() => navigation.navigate('ChildEditor', {})}
    />
  );

  return (
    <ScreenFrame
      header={
        <Header
          title={t('common.tabs.myClasses')}
          subtitle={subtitle}
          watermarkText={t('schedule.watermark')}
          actions={<InboxButton />}
        />
      }
      tabStrip={
        <TabStrip
          tabs={SECTIONS.map((value) => ({ value, label: t(`schedule.family.sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'schedule' && (
        <FamilyScheduleSection
          query={scheduleQuery}
          participantNames={participants.map(({ name }) => name)}
          topContent={switcher || addChildRow}
          selectedDate={selectedDate}
          onSelectDate={(date) => navigation.setParams({ date: date === today ? undefined : date })}
        />
      )}
      {section === 'attendance' && (
        <FamilyAttendanceSection participantId={participantId} topContent={switcher} />
      )}
      {section === 'progress' && (
        <FamilyProgressSection participantId={participantId} topContent={switcher} />
      )}
      {section === 'rules' && (
        <FamilyRulesSection participantId={participantId} topContent={switcher} />
      )}
    </ScreenFrame>
  );
}
