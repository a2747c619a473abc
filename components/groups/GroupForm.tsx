import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group, GroupType } from '@/api/generated/api.schemas';
import { useCreateGroup, useUpdateGroup } from '@/api/generated/groups';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/ui/Inline';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAppForm } from '@/hooks/useAppForm';
import { showSuccessToast } from '@/utils/toast';

import { GroupArchiveAction } from './GroupArchiveAction';
import {
  convertToFormValues,
  getNewGroupValues,
  groupFormSchema,
  type InitialGroupValues,
} from './groupFormSchema';
import { PassTypeList } from './PassTypeList';
import { SlotFields } from './SlotFields';

interface GroupFormProps {
  header: ReactNode;
  clubId: string;
  currency: string;
  groupType: GroupType;
  /** Undefined for a new group. */
  group?: Group;
  /** Prefills the form of a new group. */
  initialValues?: InitialGroupValues;
}

export function GroupForm({
  header,
  clubId,
  currency,
  groupType,
  group,
  initialValues,
}: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createGroup = useCreateGroup();
  const updateGroup = useUpdateGroup();
  const shouldAddPassTypeRef = useRef(false);
  const isIndividual = groupType === 'individual';

  const form = useAppForm({
    schema: groupFormSchema,
    defaultValues: group
      ? convertToFormValues(group)
      : { ...getNewGroupValues(groupType), ...initialValues },
    onSubmit: async (data) => {
      const { id: groupId } = group
        ? await updateGroup.mutateAsync({ id: group.id, data })
        : await createGroup.mutateAsync({ data: { ...data, clubId, groupType } });
      showSuccessToast(t('common.saved'));
      if (shouldAddPassTypeRef.current) {
        navigation.dispatch(StackActions.replace('PassTypeEditor', { clubId, groupId }));
      } else {
        navigation.goBack();
      }
    },
  });
  const { control } = form;

  function submitForm({ shouldAddPassType }: { shouldAddPassType: boolean }): void {
    shouldAddPassTypeRef.current = shouldAddPassType;
    form.submit();
  }

  function addPassType(): void {
    if (group) navigation.navigate('PassTypeEditor', { clubId, groupId: group.id });
    else submitForm({ shouldAddPassType: true });
  }

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('common.save')}
      onSubmitPress={() => submitForm({ shouldAddPassType: false })}
    >
      <TextField control={control} name="name" label={t('clubs.groupEditor.name')} />
      <Inline gap="md" align="flex-start">
        <NumberField
          control={control}
          name="ageMin"
          label={t('clubs.groupEditor.ageMin')}
          style={styles.field}
        />
        <NumberField
          control={control}
          name="ageMax"
          label={t('clubs.groupEditor.ageMax')}
          style={styles.field}
        />
      </Inline>
      {!isIndividual && (
        <NumberField
          control={control}
          name="capacity"
          label={t('clubs.groupEditor.capacity')}
          hint={t('clubs.groupEditor.capacityHint')}
        />
      )}
      <MoneyField
        control={control}
        name="priceMinor"
        currency={currency}
        label={t(isIndividual ? 'clubs.groupEditor.lessonPrice' : 'clubs.groupEditor.price')}
        hint={group && t('clubs.groupEditor.priceHint')}
      />
      {!isIndividual && (
        <>
          <ChoiceField
            control={control}
            name="priceUnit"
            label={t('clubs.groupEditor.priceUnit')}
            options={[
              { value: 'month', label: t('clubs.groupEditor.perMonth') },
              { value: 'visit', label: t('clubs.groupEditor.perVisit') },
            ]}
          />
          <Stack gap="sm">
            <SectionHeader title={t('clubs.groupEditor.schedule')} />
            {group && (
              <Text variant="caption" tone="secondary">
                {t('clubs.groupEditor.scheduleHint')}
              </Text>
            )}
            <SlotFields control={control} />
          </Stack>
          <PassTypeList group={group} onAdd={addPassType} />
        </>
      )}
      {group && <GroupArchiveAction group={group} onArchived={() => navigation.goBack()} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
