import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen } from './FormScreen';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/**
 * @typedef {object} FormStep
 * @property {string} icon
 * @property {string} title
 * @property {import('react').ReactNode} content
 * @property {import('react').ComponentType} [scrollComponent] Replaces the screen's ScrollView.
 */

/**
 * A form that shows one step at a time. Next validates the mounted fields, and going back returns to
 * the previous step. Other props go to FormScreen.
 *
 * @param {{steps: FormStep[], submitLabel: string, onSubmit: (values: object) => unknown}} props
 */
export function StepFormScreen({ form, steps, submitLabel, onSubmit, ...screenProps }) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const { icon, title, content, scrollComponent } = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const stepLabel = t('common.step', { step: stepIndex + 1, stepCount: steps.length });
  const { reset } = form;

  // A submitted form validates on every keystroke, which would flag a half-typed value in the new step.
  useEffect(() => {
    reset(undefined, { keepValues: true, keepDefaultValues: true, keepDirty: true });
  }, [reset, stepIndex]);

  return (
    <FormScreen
      key={stepIndex}
      form={form}
      subtitle={stepLabel}
      scrollComponent={scrollComponent}
      submitLabel={isLastStep ? submitLabel : t('common.next')}
      onSubmit={isLastStep ? onSubmit : () => setStepIndex(stepIndex + 1)}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      {...screenProps}
    >
      <ProgressBar label={stepLabel} percent={Math.round((100 * (stepIndex + 1)) / steps.length)} />
      <Row style={styles.heading}>
        <IconTile icon={icon} tone="accent" size={56} />
        <Column isFlexible>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        </Column>
      </Row>
      {content}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: spacing.sm },
});
