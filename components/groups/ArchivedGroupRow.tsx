import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import { useRestoreGroup } from '@/api/generated/groups';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';

export function ArchivedGroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { formatAgeRange } = useFormatters();
  const restoreGroup = useRestoreGroup(FAILURE_TOAST_OPTIONS);

  return (
    <Row
      title={group.name}
      subtitle={formatAgeRange(group.ageMin, group.ageMax)}
      actions={
        <LinkButton
          label={t('clubs.groups.restore')}
          aria-label={`${t('clubs.groups.restore')}: ${group.name}`}
          disabled={restoreGroup.isPending}
          onPress={() => restoreGroup.mutate({ id: group.id })}
        />
      }
    />
  );
}
