import { StyleSheet, View } from 'react-native';

import { useField } from './useField';
import { spacing } from '../../theme/tokens';
import { ChoiceRow } from '../common/ListRow';

export function CheckboxField({ name, label, caption, icon }) {
  const { value, onChange } = useField({ name });
  return (
    <View style={styles.field}>
      <ChoiceRow
        role="checkbox"
        icon={icon}
        title={label}
        caption={caption}
        isSelected={value}
        onPress={() => onChange(!value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // ChoiceRow's own padding takes the place of the gap between fields.
  field: { marginVertical: -spacing.md / 2 },
});
