import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function StudentSearchEmptyState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('students.roster.noMatchTitle')}
      message={t('students.roster.noMatchMessage')}
      secondaryAction={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
