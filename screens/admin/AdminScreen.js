import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  adminApi,
  SUMMARY_TAG,
  useGetOverviewQuery,
  useGetQueueCountsQuery,
} from '../../api/adminApi';
import { AdminMenu } from '../../components/admin/AdminMenu';
import { OverviewCharts } from '../../components/admin/overview/OverviewCharts';
import { OverviewHero } from '../../components/admin/overview/OverviewHero';
import { getDateRange, getDefaultPeriodValues } from '../../components/admin/overview/period';
import { PeriodFields } from '../../components/admin/overview/PeriodFields';
import { QueryFallback } from '../../components/admin/QueryFallback';
import { QueueTiles } from '../../components/admin/QueueTiles';
import { useQueryState } from '../../components/admin/useQueryState';
import { SectionHeader } from '../../components/common/SectionHeader';
import { CurrencyPill } from '../../components/form/CurrencyField';
import { Screen } from '../../components/screen/Screen';
import { selectUser } from '../../store/selectors/user';

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [chart, setChart] = useState('months');
  const filterForm = useForm({
    defaultValues: { currency: user.currency, ...getDefaultPeriodValues() },
  });
  const filter = useWatch({ control: filterForm.control });
  const overviewQuery = useGetOverviewQuery({ currency: filter.currency, ...getDateRange(filter) });
  const overview = useQueryState(overviewQuery);
  const counts = useQueryState(useGetQueueCountsQuery());
  // `overviewQuery.data` is the last response for any filter, so the options stay during a load.
  const currencies = [...new Set([...(overviewQuery.data?.currencies ?? []), filter.currency])];

  useEffect(
    () =>
      navigation.addListener('focus', () => dispatch(adminApi.util.invalidateTags([SUMMARY_TAG]))),
    [dispatch, navigation],
  );

  return (
    <FormProvider {...filterForm}>
      <Screen
        title={t('common.tabs.admin')}
        subtitle={counts.data && t(`accounting.periods.${filter.period}`)}
        headerAction={counts.data && <CurrencyPill currencies={currencies} />}
        onRefresh={() => Promise.all([counts.refresh(), overview.refresh()])}
      >
        {counts.data ? (
          <>
            <PeriodFields hasChips />
            {overview.data ? (
              <OverviewHero overview={overview.data} />
            ) : (
              <QueryFallback state={overview} hasHero rowCount={0} />
            )}
            <SectionHeader title={t('admin.waitingForReview')} />
            <QueueTiles counts={counts.data} />
            {overview.data && (
              <>
                <SectionHeader title={t('accounting.overview.title')} />
                <OverviewCharts overview={overview.data} chart={chart} onChartChange={setChart} />
              </>
            )}
            <SectionHeader title={t('admin.manage')} />
            <AdminMenu
              onOpenExport={() => navigation.navigate('AdminExport', { filter, currencies })}
            />
          </>
        ) : (
          <QueryFallback state={counts} hasHero />
        )}
      </Screen>
    </FormProvider>
  );
}
