import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';
import type { ConfirmOptions } from '@/context/confirm';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onClose(false)}
        style={[styles.dialog, { borderColor: colors.divider }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView alwaysBounceVertical={false}>
            <Stack gap="sm">
              <Text role="heading" variant="headline">
                {title}
              </Text>
              <Text tone="secondary">{message}</Text>
            </Stack>
          </ScrollView>
          <Stack gap="sm">
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onClose(false)}
            />
          </Stack>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderWidth: 1, borderRadius: RADIUS.sheet },
  content: { flexShrink: 1, gap: SPACING.xl, marginTop: 0, padding: SPACING.xl },
});
