import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export interface ClubRules {
  rulesText: string;
  rulesVersion: number;
}

export function RulesCard({ rules }: { rules: ClubRules }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="filled">
      <Text selectable>{rules.rulesText || t('enrollment.rules.none')}</Text>
      {rules.rulesVersion > 0 && (
        <Text variant="caption" tone="secondary">
          {t('enrollment.rules.version', { version: rules.rulesVersion })}
        </Text>
      )}
    </Card>
  );
}
