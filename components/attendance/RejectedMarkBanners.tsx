import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { dismissRejectedMarks, type RejectedMark } from '@/context/attendanceQueue';
import { useUserId } from '@/context/auth';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

type MarkGroup = [RejectedMark, ...RejectedMark[]];

function groupBySessionAndReason(marks: RejectedMark[]): [string, MarkGroup][] {
  const groups = new Map<string, MarkGroup>();
  for (const mark of marks) {
    const key = `${mark.sessionId}:${mark.message}`;
    const group = groups.get(key);
    if (group) group.push(mark);
    else groups.set(key, [mark]);
  }
  return [...groups];
}

export function RejectedMarkBanners({ marks }: { marks: RejectedMark[] }): ReactElement[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const userId = useUserId();

  function describeMark({ participantName, mark }: RejectedMark): string {
    return `${participantName} (${t(`attendance.marks.${mark}`).toLowerCase()})`;
  }

  return groupBySessionAndReason(marks).map(([key, group]) => {
    const { groupName, startsAt, timeZone, message } = group[0];
    const className = joinDetails(groupName, formatDateTime(startsAt, timeZone));
    return (
      <Banner
        key={key}
        tone="error"
        title={t('attendance.queue.rejectedTitle', { className })}
        message={`${group.map(describeMark).join(', ')}. ${message}.`}
        action={{
          label: t('attendance.queue.dismiss'),
          onPress: () => userId && void dismissRejectedMarks(userId, group),
        }}
      />
    );
  });
}
