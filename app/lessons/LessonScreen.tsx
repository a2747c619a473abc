import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLesson } from '@/api/generated/lessons';
import { ChargeRow } from '@/components/finance/ChargeRow';
import { LessonCoachActions } from '@/components/lessons/LessonCoachActions';
import { useLessonTitle } from '@/components/lessons/useLessonTitle';
import { EntryClubRow } from '@/components/schedule/EntryClubRow';
import { EntrySkeleton } from '@/components/schedule/EntrySkeleton';
import { EntrySummary } from '@/components/schedule/EntrySummary';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useNow } from '@/hooks/useNow';
import { getEntryEnd } from '@/utils/schedule';

import type { ScreenProps } from '../navigation/types';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const formatLessonTitle = useLessonTitle();
  const now = useNow();
  const query = useGetLesson(route.params.lessonId);

  return (
    <Screen
      header={
        <Header
          title={query.data?.participantName ?? t('lessons.lesson')}
          subtitle={query.data && formatLessonTitle(query.data)}
          watermarkText={t('lessons.watermark')}
        />
      }
      query={query}
      skeleton={<EntrySkeleton />}
    >
      {(lesson) => (
        <>
          <EntrySummary entry={lesson} />
          {lesson.isCoach && <LessonCoachActions lesson={lesson} />}
          {!lesson.isCoach && lesson.status === 'planned' && getEntryEnd(lesson) > now && (
            <Row
              icon="message-alert-outline"
              title={t('lessons.reportAbsence')}
              onPress={() =>
                navigation.navigate('ReportAbsence', { membershipId: lesson.membershipId })
              }
            />
          )}
          <SectionHeader title={t('lessons.details')} />
          {lesson.charge && <ChargeRow charge={lesson.charge} units={lesson} />}
          <Row
            icon="package-variant"
            title={t('lessons.allLessons')}
            onPress={() =>
              navigation.navigate(
                'StudentLessons',
                { membershipId: lesson.membershipId },
                { pop: true },
              )
            }
          />
          <EntryClubRow entry={lesson} />
        </>
      )}
    </Screen>
  );
}
