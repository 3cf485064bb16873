import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PERIODS } from './period';
import { FilterChips } from '../../common/Chips';
import { DateField } from '../../form/DateField';
import { useField } from '../../form/useField';

/** Edits `period`, `from` and `to` of the enclosing form. Read them with `getDateRange`. */
export function PeriodFields() {
  const { t } = useTranslation();
  const { value: period, onChange } = useField({ name: 'period' });
  const [from, to] = useWatch({ name: ['from', 'to'] });
  return (
    <>
      <FilterChips
        options={PERIODS.map((value) => ({ value, label: t(`accounting.periods.${value}`) }))}
        value={period}
        onChange={onChange}
      />
      {period === 'custom' && (
        <>
          <DateField name="from" label={t('accounting.firstDay')} maximumDate={to} />
          <DateField name="to" label={t('accounting.lastDay')} minimumDate={from} />
        </>
      )}
    </>
  );
}
