import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  isOffline?: boolean;
  compact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  title,
  isOffline,
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      prioritizeAction
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={title ?? t('common.errors.loadTitle')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
