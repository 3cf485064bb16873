import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';

export function DatePicker({ title, value, minimumDate, maximumDate, onPick, onClose }) {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setSelectedDate(target.validity.valid ? target.value : '')}
        style={{ fontSize: 18, padding: 12 }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!selectedDate}
        onPress={() => onPick(selectedDate)}
      />
    </BottomSheet>
  );
}
