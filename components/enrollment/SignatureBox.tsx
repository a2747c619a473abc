import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIGHT_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';

interface SignatureBoxProps {
  isEmpty: boolean;
  /** Receives a PNG data URL, or '' after the drawing is cleared. */
  onChange: (signaturePng: string) => void;
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignatureBox({
  isEmpty,
  onChange,
  onDrawingChange,
}: SignatureBoxProps): ReactElement {
  const { t } = useTranslation();
  const { SignaturePad } = useAdapters();
  const [clearCount, setClearCount] = useState(0);

  function clearSignature(): void {
    setClearCount(clearCount + 1);
    onChange('');
  }

  return (
    <Stack gap="none">
      <View
        testID="signature-pad"
        role="group"
        aria-label={t('enrollment.signature.label')}
        style={styles.pad}
      >
        <SignaturePad
          key={clearCount}
          penColor={LIGHT_COLORS.text}
          onChange={onChange}
          onDrawingChange={onDrawingChange}
        />
        <View style={styles.baseline}>
          <Text variant="caption" align="center" style={styles.hint}>
            {t('enrollment.signature.hint')}
          </Text>
        </View>
      </View>
      <LinkButton
        icon="eraser"
        label={t('enrollment.signature.clear')}
        disabled={isEmpty}
        style={styles.clearButton}
        onPress={clearSignature}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 170,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: LIGHT_COLORS.outline,
    backgroundColor: LIGHT_COLORS.surface,
  },
  baseline: {
    pointerEvents: 'none',
    marginHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.divider,
  },
  hint: { color: LIGHT_COLORS.secondaryText },
  clearButton: { alignSelf: 'flex-end' },
});
