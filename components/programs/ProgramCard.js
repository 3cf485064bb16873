import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgramStatusBadge } from './ProgramStatusBadge';
import { ProgramFunding } from './ProgramSummary';
import { getTradeIcon } from '../../constants/trades';
import { formatTrade, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { IconCaption } from '../common/IconCaption';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

/** @param {import('./ProgramSummary').ProgramProps & {onPress?: () => void}} props */
export function ProgramCard({ program, onPress }) {
  return (
    <Card onPress={onPress}>
      <ProgramCardContent program={program} />
    </Card>
  );
}

/** Memoized, because a searchable list renders on every keystroke. */
const ProgramCardContent = memo(function ProgramCardContent({ program }) {
  const { t } = useTranslation();
  const freeSeatCount = program.seats - program.occupiedSeatCount;
  const seatsLabel =
    freeSeatCount > 0 ? t('programs.seatsLeft', { count: freeSeatCount }) : t('programs.full');

  return (
    <>
      <Hero style={styles.banner}>
        <IconTile icon={getTradeIcon(program.trade)} tone="accent" size={52} />
        <Row isSpread style={styles.bannerTexts}>
          <Text variant="title" color="onHero" style={styles.trade}>
            {formatTrade(program.trade)}
          </Text>
          {program.status === 'open' ? (
            <Badge tone="surface" label={seatsLabel} />
          ) : (
            <ProgramStatusBadge program={program} />
          )}
        </Row>
      </Hero>
      <Column>
        <Text variant="button">{isolateText(program.title)}</Text>
        <IconCaption
          icon={program.publishedAt ? 'shield-checkmark' : 'business-outline'}
          iconColor="success"
          text={joinCaption(program.orgName, program.location)}
        />
      </Column>
      <ProgramFunding program={program} />
    </>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg,
    padding: spacing.lg,
    borderRadius: 0,
  },
  bannerTexts: { flex: 1, alignContent: 'center' },
  trade: { flexShrink: 1 },
});
