import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { copyText } from '@/utils/clipboard';

interface CopyableValueProps {
  label: string;
  value: string;
  /** The form that a banking app accepts. Defaults to `value`. */
  clipboardText?: string;
}

export function CopyableValue({
  label,
  value,
  clipboardText = value,
}: CopyableValueProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Inline>
      <Stack fill gap="none">
        <Text variant="bodyBold">{label}</Text>
        <Text selectable variant="caption" tone="secondary">
          {value}
        </Text>
      </Stack>
      <IconButton
        icon="content-copy"
        tone="primary"
        label={t('finance.details.copy', { label })}
        onPress={() => void copyText(clipboardText)}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.sm },
});
