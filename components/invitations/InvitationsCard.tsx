import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationTarget } from '@/api/generated/api.schemas';
import { useListInvitations } from '@/api/generated/invitations';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Text } from '@/components/ui/Text';

import { InvitationCodeCard } from './InvitationCodeCard';
import { InvitationRow } from './InvitationRow';
import { useShareInvitation } from './useShareInvitation';

interface InvitationsCardProps extends InvitationTarget {
  /** The student, child or club that the shared message names. */
  subjectName: string;
}

/** Creates, shares, lists and revokes the invitations of one target. */
export function InvitationsCard({
  kind,
  targetId,
  subjectName,
}: InvitationsCardProps): ReactElement {
  const { t } = useTranslation();
  const query = useListInvitations({ kind, targetId });
  const { createdInvitation, isCreating, shareNewInvitation, shareCode } = useShareInvitation(
    { kind, targetId },
    subjectName,
  );

  return (
    <Card>
      <Text variant="section">{t(`invitations.${kind}.title`)}</Text>
      <Text variant="caption" tone="secondary">
        {t(`invitations.${kind}.description`)}
      </Text>
      <QueryContent query={query} skeleton={<RowsSkeleton count={1} />}>
        {({ items }) => (
          <>
            {createdInvitation && items.some(({ id }) => id === createdInvitation.id) && (
              <InvitationCodeCard
                code={createdInvitation.code}
                onShare={() => shareCode(createdInvitation.code)}
              />
            )}
            {items.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
            <Button
              compact
              variant={items.length === 0 ? 'primary' : 'secondary'}
              label={
                items.length === 0
                  ? t('invitations.create')
                  : t(`invitations.${kind}.createAnother`)
              }
              busy={isCreating}
              onPress={shareNewInvitation}
            />
          </>
        )}
      </QueryContent>
    </Card>
  );
}
