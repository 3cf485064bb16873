import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  AnswersPreview,
  CircumstanceFields,
  ContactFields,
  IncomeFields,
} from '../../components/beneficiary/ApplicationFields';
import {
  APPLICATION_LIMITS,
  buildBlankValues,
  buildPayload,
  buildValues,
} from '../../components/beneficiary/applicationForm';
import { showSuccessToast } from '../../components/common/Toast';
import { IntegerField } from '../../components/form/IntegerField';
import { TradeField } from '../../components/form/TradeField';
import { StepFormScreen } from '../../components/screen/StepFormScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { selectCurrentApplication } from '../../store/selectors/beneficiary';
import { selectUser } from '../../store/selectors/user';

/** Starts from the previous application, if any. Route param: `draft`, a rejected outbox item. */
export function ApplicationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const user = useSelector(selectUser);
  const previousApplication = useSelector(selectCurrentApplication);
  const [initialValues] = useState(() => {
    const answers = draft?.payload ?? previousApplication;
    return answers ? buildValues(answers, user) : buildBlankValues(user);
  });
  const form = useAppForm(initialValues, draft);

  async function submitApplication(values) {
    await form.saveOp('application.submit', buildPayload(values));
    showSuccessToast(t('beneficiary.application.saved'));
    navigation.goBack();
  }

  const steps = [
    {
      icon: 'home-outline',
      title: t('beneficiary.application.questions.householdSize'),
      content: (
        <IntegerField
          name="householdSize"
          label={t('beneficiary.application.labels.householdSize')}
          hint={t('beneficiary.application.householdHint')}
          limits={APPLICATION_LIMITS.householdSize}
        />
      ),
    },
    {
      icon: 'people-outline',
      title: t('beneficiary.application.questions.dependants'),
      content: (
        <IntegerField
          name="dependants"
          label={t('beneficiary.application.labels.dependants')}
          hint={t('beneficiary.application.dependantsHint')}
          limits={APPLICATION_LIMITS.dependants}
        />
      ),
    },
    {
      icon: 'cash-outline',
      title: t('beneficiary.application.questions.monthlyIncome'),
      content: <IncomeFields />,
    },
    {
      icon: 'heart-outline',
      title: t('beneficiary.application.questions.circumstances'),
      content: <CircumstanceFields />,
    },
    {
      icon: 'construct-outline',
      title: t('beneficiary.application.questions.desiredTrade'),
      content: <TradeField name="desiredTrade" limits={APPLICATION_LIMITS.desiredTrade} hasCards />,
    },
    {
      icon: 'call-outline',
      title: t('beneficiary.application.questions.phone'),
      content: <ContactFields />,
    },
    {
      icon: 'checkmark-done-outline',
      title: t('beneficiary.application.questions.summary'),
      content: <AnswersPreview />,
    },
  ];

  return (
    <StepFormScreen
      form={form}
      title={t('beneficiary.application.title')}
      steps={steps}
      submitLabel={t('beneficiary.application.submit')}
      onSubmit={submitApplication}
    />
  );
}
