import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Stack } from '@/components/ui/Stack';
import type { LabeledAction } from '@/components/ui/types';
import { CONTROL_HEIGHT } from '@/constants/theme';
import type { AppForm } from '@/hooks/useAppForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { QueryResult } from '@/hooks/useQueryState';

import { FormBanner } from './FormBanner';
import { FormContent } from './FormContent';
import { FormError } from './FormError';

interface FormScreenProps<TValues extends FieldValues, TOutput> {
  header: ReactNode;
  form: AppForm<TValues, TOutput>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  submitDisabled?: boolean;
  /** Replaces `form.submit` as the button's action, e.g. to advance a wizard. */
  onSubmitPress?: () => void;
  /** A button beside the submit button. Both labels must be short. */
  secondaryAction?: LabeledAction;
  /** Content under the submit button. */
  footer?: ReactNode;
  /** Set to false where leaving loses nothing of value, such as on sign-in. */
  confirmDiscard?: boolean;
  /** Set to false while a child, such as the signature pad, handles drags. */
  scrollEnabled?: boolean;
  /** A change remounts the content at the top, e.g. on each step of a wizard. */
  contentKey?: string | number;
  /** The query that supplied the default values, where no `ScreenLoader` did. */
  query?: QueryResult<unknown>;
  children: ReactNode;
}

export function FormScreen<TValues extends FieldValues, TOutput>({
  header,
  form,
  submitLabel,
  submitVariant = 'form',
  submitDisabled,
  onSubmitPress,
  secondaryAction,
  footer,
  confirmDiscard = true,
  scrollEnabled,
  contentKey,
  query,
  children,
}: FormScreenProps<TValues, TOutput>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const [footerHeight, setFooterHeight] = useState(CONTROL_HEIGHT);

  useDiscardGuard(confirmDiscard && isDirty && !form.isSubmitting, form.getIsSubmitting);

  return (
    <ScreenFrame
      header={header}
      footer={
        <Stack gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <FormError form={form} />
          <Inline align="stretch">
            {secondaryAction && (
              <Button {...secondaryAction} variant="secondary" style={styles.button} />
            )}
            <Button
              label={submitLabel}
              variant={submitVariant}
              busy={form.isSubmitting}
              disabled={submitDisabled}
              onPress={onSubmitPress ?? form.submit}
              style={styles.button}
            />
          </Inline>
          {footer}
        </Stack>
      }
    >
      <FormBanner query={query} />
      <FormContent key={contentKey} footerHeight={footerHeight} scrollEnabled={scrollEnabled}>
        {children}
      </FormContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
