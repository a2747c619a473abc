import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionPreviewParticipant } from '@/api/generated/api.schemas';
import { useHasRole } from '@/context/auth';

import { DownloadDataRow } from './DownloadDataRow';
import { type Fact, FactList } from './FactList';
import { useFacts } from './useFacts';

interface AccountDeletionSummaryProps {
  participants: DeletionPreviewParticipant[];
}

export function AccountDeletionSummary({
  participants,
}: AccountDeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const getFacts = useFacts();
  const isCoach = useHasRole('coach');

  const erasedParticipantFacts = participants
    .filter(({ isErased }) => isErased)
    .map<Fact>(({ name, currentMembershipCount }) => ({
      icon: 'account-child-outline',
      title: name,
      text:
        currentMembershipCount > 0
          ? t('account.deleteAccount.enrolledParticipant')
          : t('account.deleteAccount.erasedParticipant'),
    }));
  const keptParticipantFacts = participants
    .filter(({ isErased }) => !isErased)
    .map<Fact>(({ name }) => ({
      icon: 'home-heart',
      title: name,
      text: t('account.deleteAccount.keptParticipant'),
    }));

  return (
    <>
      <FactList
        title={t('account.erasedTitle')}
        iconTone="error"
        facts={[...getFacts('erasedAccount', 'erasedMessages'), ...erasedParticipantFacts]}
      />
      <FactList
        title={t('account.deleteAccount.keptTitle')}
        iconTone="secondary"
        facts={[
          ...keptParticipantFacts,
          ...getFacts('keptAmounts'),
          ...(isCoach ? getFacts('keptCoachRecords') : []),
        ]}
      />
      <DownloadDataRow />
    </>
  );
}
