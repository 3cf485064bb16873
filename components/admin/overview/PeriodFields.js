import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PERIODS } from './period';
import { FilterChips } from '../../common/Chips';
import { DateField } from '../../form/DateField';
import { SelectField } from '../../form/SelectField';
import { useField } from '../../form/useField';

/** Edits `period`, `from` and `to` of the enclosing form. Read them with `getDateRange`. */
export function PeriodFields({ hasChips = false }) {
  const { t } = useTranslation();
  const [period, from, to] = useWatch({ name: ['period', 'from', 'to'] });
  const options = PERIODS.map((value) => ({ value, label: t(`accounting.periods.${value}`) }));
  return (
    <>
      {hasChips ? (
        <PeriodChips options={options} />
      ) : (
        <SelectField
          name="period"
          label={t('accounting.period')}
          icon="time-outline"
          options={options}
        />
      )}
      {period === 'custom' && (
        <>
          <DateField name="from" label={t('accounting.firstDay')} maximumDate={to} />
          <DateField name="to" label={t('accounting.lastDay')} minimumDate={from} />
        </>
      )}
    </>
  );
}

function PeriodChips({ options }) {
  const { value, onChange } = useField({ name: 'period' });
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
