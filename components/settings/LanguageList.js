import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import languages from '../../constants/languages.json';
import { changeLanguage } from '../../store/appearance';
import { ChoiceRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { showErrorToast } from '../common/Toast';

/** Every language under its own name. A tap applies it. */
export function LanguageList() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <RowGroup>
        {Object.entries(languages).map(([language, name]) => (
          <ChoiceRow
            key={language}
            title={name}
            isSelected={language === i18n.language}
            onPress={() => dispatch(changeLanguage(language)).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
