import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';

/**
 * Opens the platform's picker when its children are tapped.
 *
 * @param {{label: string, options: {value: string, label: string}[], value: string}} props
 */
export function PickerControl(props) {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />;
}

const renderItems = (options) =>
  options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);

/** On iOS the picker is a wheel, shown in a sheet. */
function WheelPicker({ label, options, value, onChange, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(itemValue) => onChange(itemValue)}
            itemStyle={{ color: colors.text }}
          >
            {renderItems(options)}
          </Picker>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}

/** On Android the picker opens its own dialog, so a transparent one covers the children. */
function DialogPicker({ label, options, value, onChange, children }) {
  return (
    <View>
      {children}
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(itemValue) => onChange(itemValue)}
        style={[StyleSheet.absoluteFill, styles.transparent]}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  transparent: { opacity: 0.01 },
});
