import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import languages from '../../constants/languages.json';
import { getDeviceLanguage } from '../../locales/i18n';
import { changeLanguage } from '../../store/appearance';
import { ChoiceRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { showErrorToast } from '../common/Toast';

/** Every language under its own name, the device's first. A tap applies it. */
export function LanguageList() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <RowGroup>
        {[...new Set([getDeviceLanguage(), ...Object.keys(languages)])].map((language) => (
          <ChoiceRow
            key={language}
            title={languages[language]}
            isSelected={language === i18n.language}
            onPress={() => dispatch(changeLanguage(language)).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
