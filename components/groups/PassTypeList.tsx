import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { formatMoney } from '@/utils/money';

interface PassTypeListProps {
  /** Undefined until the group is saved. */
  group?: Group;
  onAdd: () => void;
}

export function PassTypeList({ group, onAdd }: PassTypeListProps): ReactElement {
  const { t } = useTranslation();
  const { formatPassTerms } = useGroupFormatters();
  const navigation = useNavigation();

  return (
    <Stack gap="sm">
      <SectionHeader title={t('clubs.passTypes.title')} />
      <Text variant="caption" tone="secondary">
        {t('clubs.passTypes.hint')}
      </Text>
      {group?.passTypes.map((passType) => (
        <Row
          key={passType.id}
          showChevron
          title={passType.name}
          subtitle={formatPassTerms(passType)}
          trailing={
            <Text variant="label" tone="primary">
              {formatMoney(passType.priceMinor, group.currency)}
            </Text>
          }
          onPress={() =>
            navigation.navigate('PassTypeEditor', {
              clubId: group.clubId,
              groupId: group.id,
              passTypeId: passType.id,
            })
          }
        />
      ))}
      <Button
        compact
        variant="secondary"
        icon="plus"
        label={t(group ? 'clubs.passTypes.add' : 'clubs.passTypes.saveAndAdd')}
        onPress={onAdd}
      />
    </Stack>
  );
}
