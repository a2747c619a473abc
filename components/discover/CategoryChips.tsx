import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Category } from '@/api/generated/api.schemas';
import { Chip } from '@/components/ui/Chip';

import { type FilterControlProps, toggleFilterValue } from './clubFilters';

export function CategoryChips({
  filters: { categories = [] },
  onChange,
}: FilterControlProps): ReactNode {
  const { t } = useTranslation();

  return Object.values(Category).map((category) => (
    <Chip
      key={category}
      label={t(`activities.categories.${category}`)}
      selected={categories.includes(category)}
      onPress={() => onChange({ categories: toggleFilterValue(categories, category) })}
    />
  ));
}
