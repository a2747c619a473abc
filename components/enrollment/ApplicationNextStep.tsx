import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDetails } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';

import { WithdrawButton } from './WithdrawButton';

/** The action under an application that the user does not have to decide on. */
export function ApplicationNextStep({
  application,
}: {
  application: ApplicationDetails;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, membershipId, participantId, isCoach } = application;

  if (status === 'pending') return <WithdrawButton applicationId={id} />;
  if (!membershipId) return null;
  return isCoach ? (
    <Button
      variant="form"
      label={t('enrollment.application.openStudent')}
      onPress={() => navigation.navigate('Student', { membershipId })}
    />
  ) : (
    <Button
      variant="form"
      label={t('enrollment.application.openClasses')}
      onPress={() =>
        navigation.navigate(
          'Home',
          { screen: 'MyClasses', params: { section: 'schedule', participantId } },
          { pop: true },
        )
      }
    />
  );
}
