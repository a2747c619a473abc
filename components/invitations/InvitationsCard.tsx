import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { InvitationTarget } from '@/api/generated/api.schemas';
import { useCreateInvitation, useListInvitations } from '@/api/generated/invitations';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Text } from '@/components/ui/Text';
import { LINK_PREFIX } from '@/constants/links';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

import { InvitationCodeCard } from './InvitationCodeCard';
import { InvitationRow } from './InvitationRow';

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
  const { system } = useAdapters();
  const query = useListInvitations({ kind, targetId });

  function shareCode(code: string): void {
    const message = t('invitations.shareMessage', {
      introduction: t(`invitations.${kind}.shareText`, { name: subjectName }),
      link: `${LINK_PREFIX}invitations/${code}`,
      code,
    });
    system.shareText(message).catch((error: unknown) => showErrorToast(getErrorMessage(error)));
  }

  const mutation = useCreateInvitation({
    mutation: {
      onSuccess: ({ code }) => shareCode(code),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    },
  });
  // The server returns a code only once, so only the latest one can be displayed.
  const createdInvitation = mutation.data;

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
              busy={mutation.isPending}
              onPress={() => mutation.mutate({ data: { kind, targetId } })}
            />
          </>
        )}
      </QueryContent>
    </Card>
  );
}
