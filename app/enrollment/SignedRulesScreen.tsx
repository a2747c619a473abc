import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSignedRules } from '@/api/generated/signatures';
import { RulesCard } from '@/components/enrollment/RulesCard';
import { SignatureImage } from '@/components/enrollment/SignatureImage';
import { SignRulesForm } from '@/components/enrollment/SignRulesForm';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getDateInZone } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import type { ScreenProps } from '../navigation/types';

export function SignedRulesScreen({ route }: ScreenProps<'SignedRules'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { membershipId } = route.params;
  const query = useGetSignedRules(membershipId);
  const header = (
    <Header
      title={t('enrollment.rules.title')}
      subtitle={joinDetails(query.data?.participantName, query.data?.clubName)}
      watermarkText={t('enrollment.rules.watermark')}
    />
  );

  if (query.data?.canSign) {
    return (
      <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
        {(rules) => (
          <SignRulesForm
            header={header}
            membershipId={membershipId}
            rules={rules}
            onRefused={() => void query.refetch()}
          />
        )}
      </ScreenLoader>
    );
  }
  return (
    <Screen header={header} query={query} skeleton={<DetailSkeleton />}>
      {({ signaturePng, signerName, signedAt, currentRulesVersion, ...rules }) => (
        <>
          {rules.rulesVersion < currentRulesVersion && (
            <Banner message={t('enrollment.rules.newerVersion')} />
          )}
          <RulesCard rules={rules} />
          {signaturePng && signedAt ? (
            <Card>
              <SignatureImage signaturePng={signaturePng} signerName={signerName} />
              <Stack gap="xxs" align="center">
                <Text variant="bodyBold" align="center">
                  {signerName}
                </Text>
                <Text variant="caption" tone="secondary">
                  {t('enrollment.rules.signedOn', { date: formatDate(getDateInZone(signedAt)) })}
                </Text>
              </Stack>
            </Card>
          ) : (
            <Banner
              tone="warning"
              title={t('enrollment.rules.notSigned')}
              message={t('enrollment.rules.notSignedMessage')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
