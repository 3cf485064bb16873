import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { showSuccessToast } from '../../components/common/Toast';
import { CountryField } from '../../components/form/CountryField';
import { ListField } from '../../components/form/ListField';
import { OptionField } from '../../components/form/OptionField';
import { PhoneField } from '../../components/form/PhoneField';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { VOLUNTEER_KIND_ICONS } from '../../constants/giving';
import { useAppForm } from '../../hooks/useAppForm';
import { selectUser } from '../../store/selectors/user';
import { parseList } from '../../utils/list';
import { parsePhoneNumber } from '../../utils/phone';

const LIMITS = fieldLimits['volunteerSignup.create'];

/** Route param: `draft`, a rejected outbox item. */
export function VolunteerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const prefill = draft?.payload ?? {};
  const user = useSelector(selectUser);
  const form = useAppForm(
    {
      kind: prefill.kind ?? 'volunteer',
      skills: prefill.skills?.join(', ') ?? '',
      availability: prefill.availability ?? '',
      country: prefill.country ?? user.country,
      phone: prefill.phoneE164 ?? '',
    },
    draft,
  );
  const country = useWatch({ control: form.control, name: 'country' });

  async function saveSignup({ kind, skills, availability, phone }) {
    await form.saveOp('volunteerSignup.create', {
      kind,
      skills: parseList(skills),
      availability: availability.trim(),
      country,
      phoneE164: parsePhoneNumber(phone, country).phoneE164,
    });
    showSuccessToast(t('give.volunteer.saved'));
    navigation.popTo('VolunteerSignups');
  }

  const kindOptions = Object.entries(VOLUNTEER_KIND_ICONS).map(([kind, icon]) => ({
    value: kind,
    icon,
    label: t(`give.volunteer.kinds.${kind}`),
    caption: t(`give.volunteer.kindCaptions.${kind}`),
  }));

  return (
    <FormScreen
      form={form}
      title={t('give.volunteer.title')}
      submitLabel={t('give.volunteer.submit')}
      onSubmit={saveSignup}
    >
      <OptionField name="kind" label={t('give.volunteer.kind')} options={kindOptions} isCompact />
      <ListField
        name="skills"
        label={t('programs.skills')}
        icon="construct-outline"
        placeholder={t('give.volunteer.skillsPlaceholder')}
        limits={LIMITS.skills}
        isOptional
      />
      <TextField
        name="availability"
        label={t('give.volunteer.availability')}
        icon="time-outline"
        placeholder={t('give.volunteer.availabilityPlaceholder')}
        limits={LIMITS.availability}
      />
      <CountryField />
      <PhoneField
        name="phone"
        label={t('form.phone')}
        hint={t('give.volunteer.phoneHint')}
        country={country}
      />
    </FormScreen>
  );
}
