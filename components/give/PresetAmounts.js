import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountInput, formatMoney, formatNumber } from '../../locales/format';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { getPresetAmountsMajor } from '../../utils/donation';
import { convertToMinor } from '../../utils/money';
import { FittedText } from '../common/FittedText';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { parseAmountInput } from '../form/amountInput';

/** A grid of suggested amounts that fill the enclosing form's amount field `name`. */
export function PresetAmounts({ name, currency }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setValue } = useFormContext();
  const enteredMinor = parseAmountInput(useWatch({ name }), currency);

  function renderPreset(amountMajor) {
    const amountMinor = convertToMinor(amountMajor, currency);
    const isSelected = amountMinor === enteredMinor;
    return (
      <Touchable
        key={amountMajor}
        role="radio"
        aria-label={formatMoney(amountMinor, currency)}
        aria-checked={isSelected}
        onPress={() =>
          setValue(name, formatAmountInput(amountMinor, currency), { shouldValidate: true })
        }
        style={[styles.preset, isSelected && styles.selectedPreset]}
      >
        <FittedText variant="button" color={isSelected ? 'onPrimary' : 'text'} isCentered>
          {formatNumber(amountMajor)}
        </FittedText>
      </Touchable>
    );
  }

  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={t('give.card.presets')}>
      {getPresetAmountsMajor(currency).map(renderPreset)}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  preset: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPreset: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
