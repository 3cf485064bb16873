import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Input, InputFrame } from './Input';
import { Touchable } from './Touchable';
import { sizes } from '../../theme/tokens';

const MAX_QUERY_LENGTH = 120;

export function SearchBar({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <InputFrame icon="search-outline">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
      />
      {value !== '' && (
        <Touchable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
