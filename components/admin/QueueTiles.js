import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QUEUES } from './queues';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { formatNumber } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_EXACT_COUNT = 99;

function formatCount(count) {
  return count > MAX_EXACT_COUNT
    ? isolateText(`${formatNumber(MAX_EXACT_COUNT)}+`)
    : formatNumber(count);
}

/** @param {{counts: import('../../api/schema').components['schemas']['QueueCounts']}} props */
export function QueueTiles({ counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const flexBasis = useIsTextEnlarged() ? '100%' : '40%';

  return (
    <Row gap="sm" isWrapping>
      {Object.entries(QUEUES).map(([entity, { routeName, countKey, icon }]) => {
        const title = t(`admin.entities.${entity}.queueTitle`);
        const count = counts[countKey];
        return (
          <Touchable
            key={entity}
            role="button"
            aria-label={`${title}: ${formatCount(count)}`}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tile, { flexBasis }]}
          >
            <Row isSpread>
              <IconTile icon={icon} tone={count > 0 ? 'accent' : 'neutral'} size={34} />
              <Text variant="screenTitle" color={count > 0 ? 'text' : 'textMuted'}>
                {formatCount(count)}
              </Text>
            </Row>
            <Text variant="label">{title}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    alignSelf: 'stretch',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
