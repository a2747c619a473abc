import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressNote } from '@/api/generated/api.schemas';
import { AuthorLine } from '@/components/ui/AuthorLine';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface ProgressNoteCardProps {
  note: ProgressNote;
  /** Names the student and the club, where a list mixes several. */
  subject?: string;
  actions?: ReactNode;
}

export function ProgressNoteCard({ note, subject, actions }: ProgressNoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const authorName = note.authorName ?? note.clubName;

  return (
    <Card>
      <AuthorLine
        name={authorName}
        caption={joinDetails(
          formatDayMonth(getDateInZone(note.createdAt)),
          note.editedAt && t('students.notes.edited'),
        )}
        actions={actions}
      />
      <Text selectable>{note.text}</Text>
      {subject ? <Badge label={subject} /> : null}
    </Card>
  );
}
