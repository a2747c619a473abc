import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserRole } from '@/api/generated/api.schemas';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Stack } from '@/components/ui/Stack';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

const ROLES = Object.values(UserRole);
const ROLE_ICONS: Record<UserRole, IconName> = {
  student: 'run-fast',
  parent: 'human-male-child',
  coach: 'whistle',
};

interface RoleCardsProps {
  value: UserRole[];
  onChange: (roles: UserRole[]) => void;
  error?: string;
  /** Content under the card of a role, such as a field that the role requires. */
  detailsByRole: Partial<Record<UserRole, ReactNode>>;
}

export function RoleCards({ value, onChange, error, detailsByRole }: RoleCardsProps): ReactElement {
  const { t } = useTranslation();

  function toggleRole(toggledRole: UserRole): void {
    onChange(
      ROLES.filter((role) => (role === toggledRole ? !value.includes(role) : value.includes(role))),
    );
  }

  return (
    <FieldLayout error={error}>
      <Stack gap="sm">
        {ROLES.map((role) => (
          <Fragment key={role}>
            <SelectableCard
              icon={ROLE_ICONS[role]}
              label={t(`auth.roles.${role}.label`)}
              description={t(`auth.roles.${role}.description`)}
              selected={value.includes(role)}
              onPress={() => toggleRole(role)}
            />
            {detailsByRole[role] ? <View style={styles.details}>{detailsByRole[role]}</View> : null}
          </Fragment>
        ))}
      </Stack>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
