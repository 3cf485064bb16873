import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PROGRAM_LIMITS } from './programForm';
import { Notice } from '../common/Notice';
import { AmountField } from '../form/AmountField';
import { CurrencyField } from '../form/CurrencyField';
import { DateField } from '../form/DateField';
import { IntegerField } from '../form/IntegerField';
import { ListField } from '../form/ListField';
import { TextField } from '../form/TextField';
import { TradeField } from '../form/TradeField';

export function SubjectFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="title"
        label={t('contractor.editor.programTitle')}
        icon="school-outline"
        limits={PROGRAM_LIMITS.title}
      />
      <TradeField name="trade" label={t('programs.fields.trade')} limits={PROGRAM_LIMITS.trade} />
      <TextField
        name="description"
        label={t('contractor.description')}
        limits={PROGRAM_LIMITS.description}
        multiline
        isOptional
      />
      <ListField
        name="skills"
        label={t('programs.skills')}
        icon="ribbon-outline"
        limits={PROGRAM_LIMITS.skills}
        isOptional
      />
    </>
  );
}

export function ScheduleFields() {
  const { t } = useTranslation();
  const startDate = useWatch({ name: 'startDate' });
  return (
    <>
      <TextField
        name="location"
        label={t('contractor.editor.location')}
        icon="location-outline"
        limits={PROGRAM_LIMITS.location}
      />
      <DateField name="startDate" label={t('contractor.editor.startDate')} />
      <DateField
        name="endDate"
        label={t('contractor.editor.endDate')}
        minimumDate={startDate || undefined}
        validate={(endDate, values) =>
          endDate < values.startDate ? t('errors.invalid_date_range') : undefined
        }
      />
      <TextField
        name="schedule"
        label={t('contractor.editor.schedule')}
        icon="time-outline"
        placeholder={t('contractor.editor.schedulePlaceholder')}
        limits={PROGRAM_LIMITS.schedule}
        isOptional
      />
    </>
  );
}

/** @param {{publishedProgram?: import('../../api/schema').components['schemas']['Program']}} props */
export function CapacityFields({ publishedProgram }) {
  const { t } = useTranslation();
  const currency = useWatch({ name: 'currency' });
  const { occupiedSeatCount = 0, fundedMinor = 0 } = publishedProgram ?? {};
  return (
    <>
      <IntegerField
        name="seats"
        label={t('contractor.editor.seats')}
        limits={{ ...PROGRAM_LIMITS.seats, minimum: 1 }}
        validate={(seats) =>
          seats < occupiedSeatCount ? t('errors.seats_below_occupied') : undefined
        }
      />
      <AmountField
        name="fundingGoal"
        label={t('contractor.editor.fundingGoal')}
        icon="flag-outline"
        currency={currency}
        maximumMinor={PROGRAM_LIMITS.fundingGoalMinor.maximum}
        validate={(goalMinor) =>
          goalMinor < fundedMinor ? t('errors.goal_below_funded') : undefined
        }
      />
      {currency !== publishedProgram?.currency && <CurrencyField label={t('form.currency')} />}
      <Notice message={t('errors.currency_fixed')} />
    </>
  );
}
