import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { BAR_RADIUS, calculateBarPercent } from './BarChart';
import { formatMoney, formatMonth } from '../../../locales/format';
import { spacing } from '../../../theme/tokens';
import { createStyles, useTheme } from '../../../theme/useTheme';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Layout';
import { Caption, Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

const MONTHS_PER_PAGE = 12;
const CHART_HEIGHT = 112;
const OUTLINE_WIDTH = 1;

/** Returns the months that are drawn with the selected one. Pages are counted from the latest. */
function getPage(months, selectedIndex) {
  const pageIndex = Math.floor((months.length - 1 - selectedIndex) / MONTHS_PER_PAGE);
  const endIndex = months.length - pageIndex * MONTHS_PER_PAGE;
  return months.slice(Math.max(endIndex - MONTHS_PER_PAGE, 0), endIndex);
}

/**
 * A column per month, with the amounts of the selected one. `months` must not be empty.
 *
 * @param {{months: import('../../../api/schema').components['schemas']['MonthTotals'][], currency: string}} props
 */
export function MonthChart({ months, currency }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedMonth, setSelectedMonth] = useState();
  const selectedTotals = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  const selectedIndex = months.indexOf(selectedTotals);
  const page = getPage(months, selectedIndex);
  const maxMinor = Math.max(...page.map((totals) => totals.recordedMinor));
  const moveSelection = (offset) =>
    setSelectedMonth(months.at((selectedIndex + offset) % months.length).month);

  return (
    <>
      <Row gap="xs">
        <IconButton
          label={t('accounting.overview.previousMonth')}
          icon="chevron-back"
          onPress={() => moveSelection(-1)}
        />
        <Text variant="title" isCentered aria-live="polite" style={styles.flexible}>
          {formatMonth(selectedTotals.month)}
        </Text>
        <IconButton
          label={t('accounting.overview.nextMonth')}
          icon="chevron-forward"
          onPress={() => moveSelection(1)}
        />
      </Row>
      <Column gap="xs">
        <Row role="radiogroup" style={styles.columns}>
          {page.map((totals) => (
            <Touchable
              key={totals.month}
              accessibilityRole="radio"
              role="radio"
              aria-checked={totals === selectedTotals}
              aria-label={t('accounting.overview.monthSummary', {
                month: formatMonth(totals.month),
                recorded: formatMoney(totals.recordedMinor, currency),
                received: formatMoney(totals.receivedMinor, currency),
              })}
              onPress={() => setSelectedMonth(totals.month)}
              style={[styles.column, totals === selectedTotals && styles.selectedColumn]}
            >
              <Svg width="100%" height={CHART_HEIGHT}>
                <MonthBar percent={calculateBarPercent(totals.recordedMinor, maxMinor)} />
                <MonthBar percent={calculateBarPercent(totals.receivedMinor, maxMinor)} isFilled />
              </Svg>
            </Touchable>
          ))}
        </Row>
        {page.length > 1 && (
          <Row isSpread aria-hidden>
            <Caption>{formatMonth(page[0].month)}</Caption>
            <Caption>{formatMonth(page.at(-1).month)}</Caption>
          </Row>
        )}
      </Column>
      <LegendRow
        icon="square-outline"
        label={t('accounting.overview.recorded')}
        value={formatMoney(selectedTotals.recordedMinor, currency)}
      />
      <LegendRow
        icon="square"
        label={t('accounting.overview.received')}
        value={formatMoney(selectedTotals.receivedMinor, currency)}
      />
    </>
  );
}

function MonthBar({ percent, isFilled = false }) {
  const { colors } = useTheme();
  const height = ((CHART_HEIGHT - 2 * OUTLINE_WIDTH) * percent) / 100;
  return (
    percent > 0 && (
      <Rect
        x="20%"
        y={CHART_HEIGHT - OUTLINE_WIDTH - height}
        width="60%"
        height={height}
        rx={BAR_RADIUS}
        fill={isFilled ? colors.primary : colors.surface}
        stroke={colors.primary}
        strokeWidth={OUTLINE_WIDTH}
      />
    )
  );
}

function LegendRow({ icon, label, value }) {
  return (
    <Row isSpread accessible aria-label={`${label}: ${value}`}>
      <Row gap="sm">
        <Icon name={icon} size={16} color="primary" />
        <Text color="textMuted">{label}</Text>
      </Row>
      <Text variant="title">{value}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  flexible: { flex: 1 },
  columns: {
    columnGap: 0,
    justifyContent: 'space-around',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: {
    flex: 1,
    maxWidth: 64,
    paddingTop: spacing.sm,
    borderTopStartRadius: spacing.sm,
    borderTopEndRadius: spacing.sm,
  },
  selectedColumn: { backgroundColor: colors.primaryTint },
}));
