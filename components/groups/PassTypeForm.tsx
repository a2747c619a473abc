import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Club } from '@/api/generated/api.schemas';
import {
  useArchivePassType,
  useCreatePassType,
  useUpdatePassType,
} from '@/api/generated/pass-types';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useAppForm } from '@/hooks/useAppForm';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatAmount } from '@/utils/money';
import {
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  makeOptional,
} from '@/utils/validation';

const DEFAULT_VALID_DAYS = 30;

const schema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  visits: makeOptional(createIntegerSchema(1, 999)),
  validDays: createIntegerSchema(1, 730),
  priceMinor: createMoneySchema({ allowZero: true }),
});

interface PassTypeFormProps {
  header: ReactNode;
  club: Club;
  groupId: string;
  /** Undefined for a new pass type. */
  passTypeId?: string;
}

export function PassTypeForm({
  header,
  club,
  groupId,
  passTypeId,
}: PassTypeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const createPassType = useCreatePassType();
  const updatePassType = useUpdatePassType();
  const archivePassType = useArchivePassType();
  const passType = club.groups
    .flatMap((group) => group.passTypes)
    .find(({ id }) => id === passTypeId);

  const form = useAppForm({
    schema,
    defaultValues: {
      name: passType?.name ?? '',
      visits: String(passType?.visits ?? ''),
      validDays: String(passType?.validDays ?? DEFAULT_VALID_DAYS),
      priceMinor: passType ? formatAmount(passType.priceMinor) : '',
    },
    onSubmit: async (data) => {
      if (passTypeId) await updatePassType.mutateAsync({ id: passTypeId, data });
      else await createPassType.mutateAsync({ data: { ...data, groupId } });
      navigation.goBack();
    },
  });
  const { control } = form;

  function confirmArchiving(id: string): Promise<void> {
    return runConfirmedAction({
      title: t('clubs.passTypes.archiveTitle'),
      message: t('clubs.passTypes.archiveMessage'),
      confirmLabel: t('clubs.passTypes.archive'),
      runAction: () =>
        archivePassType.mutateAsync({ id }, { onSuccess: () => navigation.goBack() }),
      successMessage: t('clubs.passTypes.archived'),
    });
  }

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <TextField
        control={control}
        name="name"
        label={t('clubs.groupEditor.name')}
        placeholder={t('clubs.passTypes.namePlaceholder')}
      />
      <NumberField
        control={control}
        name="visits"
        label={t('clubs.passTypes.visits')}
        hint={t('clubs.passTypes.visitsHint')}
      />
      <NumberField control={control} name="validDays" label={t('clubs.passTypes.validDays')} />
      <MoneyField
        control={control}
        name="priceMinor"
        currency={club.currency}
        label={t('clubs.groupEditor.price')}
      />
      {passTypeId !== undefined && (
        <>
          <Banner message={t('clubs.passTypes.editHint')} />
          <Row
            icon="archive-outline"
            title={t('clubs.passTypes.archive')}
            titleTone="error"
            showChevron={false}
            disabled={archivePassType.isPending}
            onPress={() => void confirmArchiving(passTypeId)}
          />
        </>
      )}
    </FormScreen>
  );
}
