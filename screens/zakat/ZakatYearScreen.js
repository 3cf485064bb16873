import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Hero } from '../../components/common/Hero';
import { HeroAmount } from '../../components/common/HeroAmount';
import { Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { CheckboxField } from '../../components/form/CheckboxField';
import { SelectField } from '../../components/form/SelectField';
import { FormScreen } from '../../components/screen/FormScreen';
import { formatRemainingDays } from '../../components/zakat/zakatFormat';
import { useAppForm } from '../../hooks/useAppForm';
import { formatDate, formatHijriDate, formatNumber } from '../../locales/format';
import { selectAccountSettings } from '../../store/accountSettingsSlice';
import { saveZakatYear } from '../../store/zakatReminders';
import { getTodayString, toHijriDate } from '../../utils/dates';
import { getZakatYear } from '../../utils/zakatYear';

const MONTH_COUNT = 12;
const MAX_DAY_COUNT = 30;

const listOptions = (count, formatLabel) =>
  Array.from({ length: count }, (_, index) => ({
    value: String(index + 1),
    label: formatLabel(index + 1),
  }));

export function ZakatYearScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = getTodayString();
  const { zakatAnniversary = toHijriDate(today), hasZakatReminder = false } =
    useSelector(selectAccountSettings);
  const form = useAppForm({
    month: String(zakatAnniversary.month),
    day: String(zakatAnniversary.day),
    isReminderRequested: hasZakatReminder,
  });
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [month, day] = useWatch({ control: form.control, name: ['month', 'day'] }).map(Number);
  const year = getZakatYear({ month, day }, today);

  async function saveYear({ isReminderRequested }) {
    const hasReminder = await dispatch(saveZakatYear({ month, day }, isReminderRequested));
    if (isReminderRequested && !hasReminder) {
      form.reset({ ...form.getValues(), isReminderRequested: false });
      setIsPermissionDenied(true);
      return;
    }
    form.markSaved();
    showSuccessToast(t('zakat.year.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('zakat.year.title')}
      submitLabel={t('common.save')}
      onSubmit={saveYear}
    >
      <Hero>
        <HeroAmount label={t('zakat.year.nextDate')} amount={formatHijriDate(year.nextDueDate)} />
        <Row gap="sm" isWrapping>
          <Badge tone="accent" label={formatRemainingDays(year.remainingDayCount)} />
          <Badge tone="hero" icon="calendar-outline" label={formatDate(year.nextDueDate)} />
        </Row>
      </Hero>
      <SelectField
        name="month"
        label={t('zakat.year.month')}
        icon="moon-outline"
        options={listOptions(MONTH_COUNT, (number) => t(`common.hijriMonths.${number}`))}
      />
      <SelectField
        name="day"
        label={t('zakat.year.day')}
        icon="calendar-outline"
        hint={day === MAX_DAY_COUNT ? t('zakat.year.shortMonthHint') : t('zakat.year.dateHint')}
        options={listOptions(MAX_DAY_COUNT, formatNumber)}
      />
      <Card>
        <CheckboxField
          name="isReminderRequested"
          icon="notifications-outline"
          label={t('zakat.reminder.label')}
          caption={t('zakat.reminder.caption')}
        />
        {isPermissionDenied && (
          <Notice
            tone="warning"
            message={t('zakat.reminder.permissionDenied')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </Card>
      <Notice
        message={t('zakat.year.period', {
          start: formatDate(year.startDate),
          end: formatDate(year.endDate),
          date: formatHijriDate(year.dueDate),
        })}
      />
    </FormScreen>
  );
}
