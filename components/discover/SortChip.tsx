import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubSort } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface SortChipProps {
  sort: ClubSort;
  onChange: (sort: ClubSort) => void;
}

export function SortChip({ sort, onChange }: SortChipProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('discover.sort.title');
  const label = t(`discover.sort.${sort}`);

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={title}
        options={Object.values(ClubSort).map((value) => ({
          value,
          label: t(`discover.sort.${value}`),
          description: t(`discover.sort.${value}Hint`),
        }))}
        value={sort}
        onChange={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
