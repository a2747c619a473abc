import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/utils/clipboard';
import { showErrorToast } from '@/utils/toast';

export function CalendarLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();

  function openInCalendar(): void {
    openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showErrorToast(t('schedule.calendar.openFailed')),
    );
  }

  return (
    <>
      <Text>{t('schedule.calendar.description')}</Text>
      <Button variant="primary" label={t('schedule.calendar.open')} onPress={openInCalendar} />
      <Card>
        <Inline>
          <Stack fill gap="xxs">
            <Text variant="bodyBold">{t('schedule.calendar.link')}</Text>
            <Text variant="caption" tone="secondary" selectable>
              {url}
            </Text>
          </Stack>
          <IconButton
            icon="content-copy"
            tone="primary"
            label={t('schedule.calendar.copy')}
            onPress={() => void copyText(url)}
          />
        </Inline>
      </Card>
      <Text variant="caption" tone="secondary">
        {t('schedule.calendar.instructions')}
      </Text>
      <Banner tone="warning" icon="lock-outline" message={t('schedule.calendar.privacy')} />
    </>
  );
}
