import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignRules } from '@/api/generated/signatures';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';

import type { ClubRules } from './RulesCard';
import { createEmptySignature, signatureSchema, SigningFormScreen } from './SigningFormScreen';

const signRulesSchema = z.object({ signature: signatureSchema });

interface SignRulesFormProps {
  header: ReactNode;
  membershipId: string;
  rules: ClubRules;
  /** Reloads the rules, which can have changed. */
  onRefused: () => void;
}

export function SignRulesForm({
  header,
  membershipId,
  rules,
  onRefused,
}: SignRulesFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signRules = useSignRules({ mutation: { onError: () => onRefused() } });
  const form = useAppForm({
    schema: signRulesSchema,
    defaultValues: { signature: createEmptySignature(rules) },
    onSubmit: async ({ signature }) => {
      await signRules.mutateAsync({ id: membershipId, data: signature });
      showSuccessToast(t('enrollment.rules.signed'));
      navigation.goBack();
    },
  });

  return (
    <SigningFormScreen
      header={header}
      form={form}
      name="signature"
      rules={rules}
      submitLabel={t('enrollment.rules.sign')}
    />
  );
}
