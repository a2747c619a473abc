import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/utils/clipboard';

interface InvitationCodeCardProps {
  code: string;
  onShare: () => void;
}

export function InvitationCodeCard({ code, onShare }: InvitationCodeCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="dark" style={styles.card}>
      <Text variant="caption" tone="onDarkSecondary">
        {t('invitations.code')}
      </Text>
      <Text selectable variant="headline" tone="onDark">
        {code}
      </Text>
      <Inline wrap justify="space-between">
        <Button compact icon="share-variant" label={t('common.share')} onPress={onShare} />
        <IconButton
          icon="content-copy"
          tone="onDark"
          label={t('invitations.copyCode')}
          onPress={() => copyText(code)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  // In the dark scheme the parent card has the same fill.
  card: { borderWidth: 1 },
});
