import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet } from '../components/common/BottomSheet';
import { Button } from '../components/common/Button';
import { useTheme } from '../theme/useTheme';
import { toDateString, toLocalDate } from '../utils/dates';

/** The platform's date picker, open while it is mounted. Dates are YYYY-MM-DD. */
export function DatePicker({ title, value, minimumDate, maximumDate, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, mode } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(value));
  // Android's dialog reopens, at its initial date, whenever a handler's identity changes.
  const [dialogHandlers] = useState(() => ({
    onValueChange: (event, date) => onPick(toDateString(date)),
    onDismiss: onClose,
  }));
  const pickerProps = {
    mode: 'date',
    value: selectedDate,
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };

  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} {...dialogHandlers} />;
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={i18n.language}
        themeVariant={mode}
        accentColor={colors.primary}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
      <Button label={t('common.done')} onPress={() => onPick(toDateString(selectedDate))} />
    </BottomSheet>
  );
}
