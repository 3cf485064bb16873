import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { radius, sizes } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** The outline of a list that is loading. */
export function Skeleton({ rowCount = 4, hasHero = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {hasHero && <View style={[styles.block, styles.hero]} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row>
            <View style={[styles.block, styles.tile]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.caption]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: radius.tile, backgroundColor: colors.progressTrack },
  hero: { height: 200, borderRadius: radius.hero },
  tile: { width: sizes.tile, height: sizes.tile },
  title: { width: '70%', height: 13 },
  caption: { width: '45%', height: 10 },
}));
