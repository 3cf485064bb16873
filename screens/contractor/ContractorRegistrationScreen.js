import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/common/Notice';
import { showSuccessToast } from '../../components/common/Toast';
import { CountryField } from '../../components/form/CountryField';
import { PhoneField } from '../../components/form/PhoneField';
import { TextField } from '../../components/form/TextField';
import { TradeListField } from '../../components/form/TradeField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';
import { isolateText } from '../../locales/i18n';
import { selectRegistration } from '../../store/selectors/contractor';
import { selectUser } from '../../store/selectors/user';
import { parsePhoneNumber } from '../../utils/phone';

const LIMITS = fieldLimits['contractor.register'];

/** Registers, or edits the existing registration. Route param: `draft`, a rejected outbox item. */
export function ContractorRegistrationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const user = useSelector(selectUser);
  const registration = useSelector(selectRegistration);
  const prefill = draft?.payload ?? registration ?? {};
  const form = useAppForm(
    {
      orgName: prefill.orgName ?? '',
      trades: prefill.trades ?? [],
      city: prefill.city ?? '',
      country: prefill.country ?? user.country,
      phone: prefill.phoneE164 ?? '',
      description: prefill.description ?? '',
    },
    draft,
  );
  const country = useWatch({ control: form.control, name: 'country' });
  const isRejected = registration?.status === 'rejected';
  const startsReview = !registration || isRejected;

  async function saveRegistration({ orgName, trades, city, phone, description }) {
    const details = {
      orgName: orgName.trim(),
      trades,
      city: city.trim(),
      country,
      phoneE164: parsePhoneNumber(phone, country).phoneE164,
      description: description.trim(),
    };
    await (registration
      ? form.saveOp('contractor.update', { ...details, id: registration.id })
      : form.saveOp('contractor.register', details));
    showSuccessToast(
      startsReview ? t('contractor.registration.saved') : t('contractor.changesSaved'),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('contractor.registration.title')}
      submitLabel={startsReview ? t('contractor.registration.submit') : t('common.save')}
      onSubmit={saveRegistration}
    >
      {isRejected && (
        <Notice
          tone="danger"
          title={t('programs.reviewerNote')}
          message={isolateText(registration.reviewNote)}
        />
      )}
      <TextField
        name="orgName"
        label={t('contractor.registration.orgName')}
        icon="business-outline"
        autoCapitalize="words"
        limits={LIMITS.orgName}
      />
      <TradeListField
        name="trades"
        label={t('contractor.registration.trades')}
        limits={LIMITS.trades}
      />
      <TextField
        name="city"
        label={t('contractor.registration.city')}
        icon="location-outline"
        autoCapitalize="words"
        limits={LIMITS.city}
      />
      <CountryField />
      <PhoneField name="phone" label={t('form.phone')} country={country} />
      <TextField
        name="description"
        label={t('contractor.description')}
        placeholder={t('contractor.registration.descriptionPlaceholder')}
        limits={LIMITS.description}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
