import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { showErrorToast } from '../../components/common/Toast';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormScreen } from '../../components/screen/FormScreen';
import {
  EMPTY_PRICES,
  getInitialValues,
  parseCalculatorValues,
} from '../../components/zakat/calculatorForm';
import { MetalItemsCard } from '../../components/zakat/MetalItemsCard';
import { MethodCard } from '../../components/zakat/MethodCard';
import { PricesCard } from '../../components/zakat/PricesCard';
import { WealthField } from '../../components/zakat/WealthField';
import { ASSET_ICONS } from '../../constants/zakat';
import { useAppForm } from '../../hooks/useAppForm';
import { saveAccountSettings, selectAccountSettings } from '../../store/accountSettingsSlice';
import { selectUser } from '../../store/selectors/user';
import { getTodayString } from '../../utils/dates';
import { calculateZakat } from '../../utils/zakat';

export function ZakatCalculatorScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = usePersistedForm();
  const currency = useWatch({ control: form.control, name: 'currency' });

  async function showResult(values) {
    const inputs = parseCalculatorValues(values);
    const { dueMinor, error } = calculateZakat(inputs);
    if (error) {
      showErrorToast({ code: error });
      return;
    }
    const zakatDue = { amountMinor: dueMinor, currency, date: getTodayString() };
    await dispatch(saveAccountSettings({ zakatDue }));
    navigation.navigate('ZakatResult', { inputs });
  }

  return (
    <FormScreen
      form={form}
      title={t('zakat.calculator.title')}
      submitLabel={t('zakat.calculator.submit')}
      onSubmit={showResult}
    >
      <Notice icon="lock-closed-outline" message={t('zakat.calculator.privacy')} />
      <Card title={t('zakat.calculator.assetsTitle')}>
        <CurrencyField label={t('form.currency')} />
        {Object.entries(ASSET_ICONS).map(([asset, icon]) => (
          <WealthField
            key={asset}
            name={`assets.${asset}`}
            label={t(`zakat.assets.${asset}`)}
            icon={icon}
            currency={currency}
          />
        ))}
      </Card>
      <MetalItemsCard />
      <MethodCard />
      <PricesCard />
      <Notice message={t('zakat.disclaimer')} />
    </FormScreen>
  );
}

/** Returns the calculator's form, which stores every edit in the account's settings. */
function usePersistedForm() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { zakatForm } = useSelector(selectAccountSettings);
  const form = useAppForm(getInitialValues(zakatForm, user.currency));
  const { subscribe, markSaved, setValue, watch } = form;

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (name === 'currency') {
        setValue('prices', EMPTY_PRICES);
      }
    });
    return subscription.unsubscribe;
  }, [setValue, watch]);

  useEffect(() => {
    function saveValues({ values }) {
      // The store freezes what it holds, and react-hook-form mutates `values`.
      const savedForm = { values: structuredClone(values), date: getTodayString() };
      dispatch(saveAccountSettings({ zakatForm: savedForm })).then(markSaved, showErrorToast);
    }
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [dispatch, markSaved, subscribe]);

  return form;
}
