import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { previewInvitation } from '@/api/generated/invitations';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Header } from '@/components/ui/Header';
import { useAppForm } from '@/hooks/useAppForm';
import { createRequiredTextSchema } from '@/utils/validation';

const MAX_CODE_LENGTH = 64;
const LINK_PATTERN = /invitations\/([\w-]+)/;

const codeSchema = z.object({
  // A pasted message or link is reduced to its code.
  code: z
    .string()
    .transform((text) => LINK_PATTERN.exec(text)?.[1] ?? text)
    .pipe(createRequiredTextSchema(MAX_CODE_LENGTH)),
});

/** Calls `onValidCode` once the server knows the code, so that a mistyped one can be corrected. */
export function InvitationCodeForm({
  onValidCode,
}: {
  onValidCode: (code: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      await previewInvitation({ code });
      onValidCode(code);
    },
  });

  return (
    <FormScreen
      header={
        <Header
          title={t('invitations.title')}
          subtitle={t('invitations.codeSubtitle')}
          watermarkText={t('invitations.watermark')}
        />
      }
      form={form}
      submitLabel={t('common.continue')}
      confirmDiscard={false}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('invitations.code')}
        hint={t('invitations.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        icon="ticket-confirmation-outline"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
