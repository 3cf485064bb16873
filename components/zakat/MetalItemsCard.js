import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizePurity } from './calculatorForm';
import { DecimalField } from './DecimalField';
import { formatPurity, formatWeight } from './zakatFormat';
import { METALS, PURITY_DECIMAL_COUNT, WEIGHT_DECIMAL_COUNT } from '../../constants/zakat';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { getMaxScaledPurity } from '../../utils/zakat';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Summary } from '../common/ListRow';
import { CheckboxField } from '../form/CheckboxField';

export function MetalItemsCard() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'metalItems' });
  return (
    <Card title={t('zakat.calculator.metalsTitle')}>
      {fields.map(({ id, metal }, index) => (
        <MetalItemFields
          key={id}
          name={`metalItems.${index}`}
          metal={metal}
          onRemove={() => remove(index)}
        />
      ))}
      <ButtonRow>
        {Object.keys(METALS).map((metal) => (
          <Button
            key={metal}
            label={t(`zakat.metals.${metal}.add`)}
            icon="add"
            variant="tinted"
            onPress={() => append({ metal, weight: '', purity: '', isWorn: false })}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

function MetalItemFields({ name, metal, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.item}>
      <Summary
        icon={METALS[metal].icon}
        tone={METALS[metal].tone}
        title={t(`zakat.metals.${metal}.name`)}
        trailing={
          <IconButton
            label={t('zakat.calculator.removeItem')}
            icon="trash-outline"
            tone="surface"
            onPress={onRemove}
          />
        }
      />
      <Row style={styles.fields}>
        <Column isFlexible>
          <DecimalField
            name={`${name}.weight`}
            label={t('zakat.calculator.weight')}
            decimalCount={WEIGHT_DECIMAL_COUNT}
            formatValue={formatWeight}
          />
        </Column>
        <Column isFlexible>
          <DecimalField
            name={`${name}.purity`}
            label={t(`zakat.metals.${metal}.purity`)}
            hint={t('zakat.calculator.purityHint', { maximum: METALS[metal].maxPurity })}
            decimalCount={PURITY_DECIMAL_COUNT}
            minScaledValue={METALS[metal].minPurity * 10 ** PURITY_DECIMAL_COUNT}
            maxScaledValue={getMaxScaledPurity(metal)}
            formatValue={(scaledPurity) =>
              formatPurity(normalizePurity(scaledPurity, metal), metal)
            }
          />
        </Column>
      </Row>
      <CheckboxField name={`${name}.isWorn`} label={t('zakat.calculator.isWorn')} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  item: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  fields: { alignItems: 'flex-start' },
}));
