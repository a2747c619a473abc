import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { InvitationPreview, StudentClaim } from '@/api/generated/api.schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';

import { InvitationSummary } from './InvitationSummary';

export interface InvitationFormProps {
  header: ReactNode;
  invitation: InvitationPreview;
  onAccept: (claim?: StudentClaim) => Promise<void>;
}

/** For a guardian or coach invitation, which needs no input. */
export function InvitationAcceptForm({
  header,
  invitation,
  onAccept,
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({ schema: z.object({}), defaultValues: {}, onSubmit: () => onAccept() });

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('invitations.accept')}
      submitVariant="primary"
    >
      <InvitationSummary invitation={invitation} />
    </FormScreen>
  );
}
