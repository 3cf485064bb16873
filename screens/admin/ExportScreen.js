import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getDateRange } from '../../components/admin/overview/period';
import { PeriodFields } from '../../components/admin/overview/PeriodFields';
import { useDisabledReason } from '../../components/admin/useAdminOps';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { OptionField } from '../../components/form/OptionField';
import { SelectField } from '../../components/form/SelectField';
import { Screen } from '../../components/screen/Screen';
import { exportDataset } from '../../store/admin/exportDataset';

const ALL_CURRENCIES = 'all';
const DATASET_ICONS = {
  deposits: 'wallet-outline',
  allocations: 'school-outline',
  disbursements: 'cash-outline',
  donations: 'gift-outline',
  audit: 'receipt-outline',
};

/** Route params: the overview's `filter` and `currencies`. */
export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { filter, currencies } = route.params;
  const form = useForm({ defaultValues: { ...filter, dataset: 'deposits' } });
  const disabledReason = useDisabledReason();

  function shareDataset({ dataset, currency, ...periodValues }) {
    return dispatch(
      exportDataset(dataset, {
        currency: currency === ALL_CURRENCIES ? undefined : currency,
        ...getDateRange(periodValues),
      }),
    );
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('accounting.export.title')}
        isRefreshable={false}
        footer={
          <Button
            label={t('accounting.export.submit')}
            icon="share-outline"
            disabledReason={disabledReason}
            onPress={form.handleSubmit(shareDataset)}
          />
        }
      >
        <PeriodFields />
        <SelectField
          name="currency"
          label={t('form.currency')}
          icon="cash-outline"
          options={[
            { value: ALL_CURRENCIES, label: t('common.all') },
            ...currencies.map((code) => ({ value: code, label: code })),
          ]}
        />
        <OptionField
          name="dataset"
          label={t('accounting.export.dataset')}
          options={Object.entries(DATASET_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`accounting.export.datasets.${value}`),
          }))}
        />
        <Notice icon="lock-closed-outline" message={t('accounting.export.privacy')} />
      </Screen>
    </FormProvider>
  );
}
