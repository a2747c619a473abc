import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { CompletionBanner } from '@/components/ui/CompletionBanner';

const SECTIONS_BY_STEP = {
  location: 'contacts',
  contactPhone: 'contacts',
  description: 'details',
  rules: 'rules',
  paymentDetails: 'payment',
} as const;

/** Names the incomplete setup steps, and opens the first one that has a screen of its own. */
export function ClubCompletionBanner({ club }: { club: Club }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: clubId, completion } = club;
  if (!completion || completion.completedStepCount === completion.totalStepCount) return null;

  const isBlocked = completion.requiredSteps.length > 0;
  const steps = isBlocked ? completion.requiredSteps : completion.recommendedSteps;
  const stepNames = steps.map((step) => t(`clubs.completion.steps.${step}`)).join(', ');
  const unblockedTitle = t(
    club.published ? 'clubs.completion.recommendedTitle' : 'clubs.completion.readyTitle',
  );
  const nextStep = steps
    .filter((step) => step !== 'photos')
    .find((step) => step !== 'paymentDetails' || club.coachRole === 'owner');

  function openNextStep(): void {
    if (nextStep === 'group') {
      const groupType = club.format === 'individual' ? 'individual' : 'group';
      navigation.navigate('GroupEditor', { clubId, groupType });
    } else if (nextStep) {
      navigation.navigate('ClubSectionEditor', { clubId, section: SECTIONS_BY_STEP[nextStep] });
    }
  }

  return (
    <CompletionBanner
      title={isBlocked ? t('clubs.completion.requiredTitle') : unblockedTitle}
      message={t(
        isBlocked ? 'clubs.completion.requiredMessage' : 'clubs.completion.recommendedMessage',
        { stepNames },
      )}
      completedCount={completion.completedStepCount}
      totalCount={completion.totalStepCount}
      onPress={nextStep && openNextStep}
    />
  );
}
