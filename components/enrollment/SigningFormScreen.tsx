import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SignatureInput } from '@/api/generated/api.schemas';
import { FormScreen } from '@/components/form/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Checkbox';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import type { AppForm } from '@/hooks/useAppForm';

import { type ClubRules, RulesCard } from './RulesCard';
import { SignatureBox } from './SignatureBox';

export const signatureSchema = z.object({
  rulesVersion: z.number(),
  rulesAccepted: z.boolean(),
  signaturePng: z.string(),
});

export function createEmptySignature({ rulesVersion }: ClubRules): SignatureInput {
  return { rulesVersion, rulesAccepted: false, signaturePng: '' };
}

interface SigningFormScreenProps<TValues extends FieldValues, TOutput> {
  header: ReactNode;
  form: AppForm<TValues, TOutput>;
  /** The field that `signatureSchema` validates. */
  name: FieldPath<TValues>;
  rules: ClubRules;
  submitLabel: string;
  /** The fields above the rules. */
  children?: ReactNode;
}

/** A form that ends with a club's rules and can be submitted once they are accepted and signed. */
export function SigningFormScreen<TValues extends FieldValues, TOutput>({
  name,
  rules,
  children,
  ...screenProps
}: SigningFormScreenProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: screenProps.form.control, name });
  const [isDrawing, setIsDrawing] = useState(false);

  // A signature applies only to the version that was on the screen when it was drawn.
  const haveRulesChanged = field.value.rulesVersion !== rules.rulesVersion;
  const signature: SignatureInput = haveRulesChanged ? createEmptySignature(rules) : field.value;

  return (
    <FormScreen
      {...screenProps}
      submitVariant="primary"
      submitDisabled={!signature.rulesAccepted || !signature.signaturePng}
      scrollEnabled={!isDrawing}
    >
      {children}
      <Stack gap="sm">
        {children ? <SectionHeader title={t('enrollment.rules.title')} /> : null}
        {haveRulesChanged && <Banner tone="warning" message={t('enrollment.rules.changed')} />}
        <RulesCard rules={rules} />
        <Checkbox
          label={t('enrollment.rules.agree')}
          checked={signature.rulesAccepted}
          onChange={(rulesAccepted) => field.onChange({ ...signature, rulesAccepted })}
        />
        <SignatureBox
          key={rules.rulesVersion}
          isEmpty={!signature.signaturePng}
          onChange={(signaturePng) => field.onChange({ ...signature, signaturePng })}
          onDrawingChange={setIsDrawing}
        />
      </Stack>
    </FormScreen>
  );
}
