import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SelectionMark, Summary } from './ListRow';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { radius, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** A selectable card. Compact cards stand two to a line in a wrapping Row. */
export function OptionCard({
  icon,
  label,
  caption,
  role = 'radio',
  isCompact = false,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const mark = <SelectionMark isSelected={isSelected} />;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, isSelected && styles.selectedCard]}
    >
      {isCompact ? (
        <>
          <Row isSpread>
            <Icon name={icon} size={24} color="primary" />
            {mark}
          </Row>
          <Column>
            <Text variant="title">{label}</Text>
            {caption ? <Caption>{caption}</Caption> : null}
          </Column>
        </>
      ) : (
        <Summary
          icon={icon}
          tone={isSelected ? 'solid' : 'primary'}
          title={label}
          caption={caption}
          trailing={mark}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactCard: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
