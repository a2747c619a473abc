import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreatePackage, useListPackages } from '@/api/generated/packages';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { PackageChargePreview } from '@/components/lessons/PackageChargePreview';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { Stack } from '@/components/ui/Stack';
import { useAppForm } from '@/hooks/useAppForm';
import { formatAmount, formatMoney } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';
import { createIntegerSchema, createMoneySchema } from '@/utils/validation';

import type { ScreenProps } from '../navigation/types';

const MAX_LESSON_COUNT = 100;
const PAY_MODES = ['upfront', 'perLesson'] as const;

const schema = z.object({
  lessonCount: createIntegerSchema(1, MAX_LESSON_COUNT),
  priceMinor: createMoneySchema({ allowZero: true }),
  payMode: z.enum(PAY_MODES),
});

export function CreatePackageScreen({
  route,
  navigation,
}: ScreenProps<'CreatePackage'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const [packageId] = useState(randomUUID);
  const query = useListPackages(membershipId);
  const createPackage = useCreatePackage();
  const form = useAppForm({
    schema,
    defaultValues: { lessonCount: '8', priceMinor: '', payMode: 'upfront' },
    onSubmit: async (values) => {
      await createPackage.mutateAsync({ data: { ...values, id: packageId, membershipId } });
      showSuccessToast(t('lessons.package.createdToast'));
      navigation.popTo('StudentLessons', { membershipId });
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const terms = schema.safeParse(values).data;
  const lessonCount = schema.shape.lessonCount.safeParse(values.lessonCount).data;
  const header = (
    <Header
      title={t('lessons.package.new')}
      subtitle={query.data?.participantName}
      watermarkText={t('lessons.watermark')}
    />
  );

  function setPrice(priceMinor: number): void {
    form.setValue('priceMinor', formatAmount(priceMinor), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {({ currency, lessonPriceMinor }) => (
        <FormScreen
          header={header}
          form={form}
          query={query}
          submitLabel={t('lessons.package.create')}
        >
          <NumberField
            control={control}
            name="lessonCount"
            label={t('lessons.package.lessonCount')}
          />
          <Stack gap="xs">
            <MoneyField
              control={control}
              name="priceMinor"
              label={t('lessons.package.price')}
              currency={currency}
            />
            {lessonCount && lessonPriceMinor ? (
              <ChipRow wrap>
                <Chip
                  icon="calculator-variant-outline"
                  label={t('lessons.package.suggestedPrice', {
                    lessonCount,
                    price: formatMoney(lessonPriceMinor, currency),
                  })}
                  onPress={() => setPrice(lessonCount * lessonPriceMinor)}
                />
              </ChipRow>
            ) : null}
          </Stack>
          <ChoiceField
            control={control}
            name="payMode"
            label={t('lessons.package.payment')}
            options={PAY_MODES.map((value) => ({
              value,
              label: t(`lessons.package.payMode.${value}`),
            }))}
          />
          {terms && <PackageChargePreview terms={terms} currency={currency} />}
        </FormScreen>
      )}
    </ScreenLoader>
  );
}
