import { useTranslation } from 'react-i18next';

import type { CreatedInvitation, InvitationTarget } from '@/api/generated/api.schemas';
import { useCreateInvitation } from '@/api/generated/invitations';
import { showFailureToast } from '@/api/mutationToasts';
import { LINK_PREFIX } from '@/constants/links';
import { useAdapters } from '@/context/adapters';

interface InvitationSharing {
  /** The server returns a code only once, so only the latest one is available. */
  createdInvitation: CreatedInvitation | undefined;
  isCreating: boolean;
  shareNewInvitation: () => void;
  shareCode: (code: string) => void;
}

/** `subjectName` is the student, child or club that the shared message names. */
export function useShareInvitation(
  target: InvitationTarget,
  subjectName: string,
): InvitationSharing {
  const { t } = useTranslation();
  const { system } = useAdapters();

  function shareCode(code: string): void {
    const message = t('invitations.shareMessage', {
      introduction: t(`invitations.${target.kind}.shareText`, { name: subjectName }),
      link: `${LINK_PREFIX}invitations/${code}`,
      code,
    });
    system.shareText(message).catch(showFailureToast);
  }

  const createInvitation = useCreateInvitation({
    mutation: {
      onSuccess: ({ code }) => shareCode(code),
      onError: showFailureToast,
    },
  });

  return {
    createdInvitation: createInvitation.data,
    isCreating: createInvitation.isPending,
    shareNewInvitation: () => createInvitation.mutate({ data: target }),
    shareCode,
  };
}
