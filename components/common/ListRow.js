import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { spacing } from '../../theme/tokens';

/**
 * An icon, a title with its caption, and a value. The value and badges move under the title when
 * both do not fit on one line. Enlarged text also takes the icon's width.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.leading] Replaces the icon tile.
 * @param {import('react').ReactNode} [props.badge] Shown under the value.
 * @param {import('react').ReactNode} [props.trailing] Shown at the end.
 */
export function Summary({ icon, tone, leading, title, caption, value, badge, trailing }) {
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <Row>
      {leading ?? (icon && !isTextEnlarged && <IconTile icon={icon} tone={tone} />)}
      <Row gap="sm" isSpread style={styles.content}>
        <Column style={[styles.texts, isTextEnlarged && styles.fullWidth]}>
          <Text variant="title">{title}</Text>
          {caption ? <Caption>{caption}</Caption> : null}
        </Column>
        {value || badge ? (
          <Column style={styles.values}>
            {value ? <Text variant="title">{value}</Text> : null}
            {badge}
          </Column>
        ) : null}
      </Row>
      {trailing}
    </Row>
  );
}

/** A Summary as a row of a RowGroup. A pressable row with no value shows a chevron. */
export function ListRow({ onPress, trailing, ...summaryProps }) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && !summaryProps.value && (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  );
  return (
    <Container onPress={onPress} style={styles.row}>
      <Summary {...summaryProps} trailing={trailing ?? chevron} />
    </Container>
  );
}

/** A row that is one choice among several. `role` is `radio` or `checkbox`. */
export function ChoiceRow({ role = 'radio', isSelected, isDisabled, onPress, ...summaryProps }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Summary {...summaryProps} trailing={<SelectionMark isSelected={isSelected} />} />
    </Touchable>
  );
}

export function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: 52, paddingVertical: spacing.md },
  content: { flex: 1, rowGap: 2 },
  texts: { flexGrow: 1, flexBasis: '50%' },
  fullWidth: { flexBasis: '100%' },
  values: { gap: 2, marginStart: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
});
