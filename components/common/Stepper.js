import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

const TONES = { done: 'success', current: 'solid', upcoming: 'neutral' };

/**
 * @typedef {object} Step
 * @property {string} icon A check mark replaces it once the step is done.
 * @property {string} title
 * @property {string} [caption]
 * @property {'done' | 'current' | 'upcoming'} state
 */

/** @param {{steps: Step[]}} props */
export function Stepper({ steps }) {
  return (
    <View>
      {steps.map((step, index) => (
        <StepRow key={index} {...step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function StepRow({ icon, title, caption, state, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = state === 'done';
  return (
    <Row style={styles.row}>
      <Column style={styles.track}>
        <IconTile icon={isDone ? 'checkmark' : icon} tone={TONES[state]} isRound />
        {!isLast && <View style={[styles.connector, isDone && styles.doneConnector]} />}
      </Column>
      <Column isFlexible style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text variant="title" aria-label={`${title}: ${t(`programs.stepStates.${state}`)}`}>
          {title}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2, minHeight: spacing.xl, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  texts: { justifyContent: 'center' },
  spacedTexts: { paddingBottom: spacing.xl },
}));
