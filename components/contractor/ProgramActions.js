import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CloseProgramButton } from './CloseProgramButton';
import { formatErrorCode, formatMoney } from '../../locales/format';
import { selectIsApprovedContractor } from '../../store/selectors/contractor';
import { findPublishErrorCode } from '../../utils/programs';
import { Button } from '../common/Button';
import { ConfirmButton } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { ProgramFunding } from '../programs/ProgramSummary';
import { useRecordOp } from '../sync/useRecordOp';

/**
 * The next step in a program's lifecycle.
 *
 * @param {import('../programs/ProgramSummary').ProgramProps} props
 */
export function PrimaryProgramAction({ program }) {
  switch (program.status) {
    case 'draft':
      return <PublishButton program={program} />;
    case 'open':
      return (
        <ProgramTransitionButton
          program={program}
          action="start"
          icon="flag-outline"
          variant="primary"
        >
          <ProgramFunding program={program} />
        </ProgramTransitionButton>
      );
    case 'running':
      return <CloseProgramButton program={program} variant="primary" />;
    default:
      return <RunAgainButton program={program} variant="primary" />;
  }
}

/** @param {import('../programs/ProgramSummary').ProgramProps} props */
export function SecondaryProgramActions({ program }) {
  return (
    <>
      {program.status === 'open' && <CloseProgramButton program={program} variant="secondary" />}
      {program.status === 'running' && <RunAgainButton program={program} variant="secondary" />}
      {program.status !== 'closed' && <CancelButton program={program} />}
    </>
  );
}

function PublishButton({ program }) {
  const errorCode = findPublishErrorCode(program, useSelector(selectIsApprovedContractor));
  return (
    <ProgramTransitionButton
      program={program}
      action="publish"
      icon="megaphone-outline"
      variant="primary"
      disabledReason={errorCode && formatErrorCode(errorCode)}
    />
  );
}

function CancelButton({ program }) {
  const { t } = useTranslation();
  const amount = formatMoney(program.fundedMinor, program.currency);
  return (
    <ProgramTransitionButton
      program={program}
      action="cancel"
      icon="close-circle-outline"
      variant="danger"
      cancelLabel={t('common.goBack')}
      disabledReason={program.disbursedMinor > 0 ? t('contractor.manage.cannotCancel') : undefined}
    >
      {program.fundedMinor > 0 && (
        <Notice tone="warning" message={t('contractor.manage.returnedAmount', { amount })} />
      )}
    </ProgramTransitionButton>
  );
}

function RunAgainButton({ program, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('contractor.manage.runAgain')}
      icon="repeat-outline"
      variant={variant}
      onPress={() => navigation.navigate('ProgramEditor', { templateId: program.id })}
    />
  );
}

/** States the consequences of the op `program.<action>`, and queues it. Other props go to ConfirmButton. */
function ProgramTransitionButton({ program, action, ...buttonProps }) {
  const { t } = useTranslation();
  const saveOp = useRecordOp(program.id);
  return (
    <ConfirmButton
      label={t(`contractor.programActions.${action}.label`)}
      title={t(`contractor.programActions.${action}.title`)}
      message={t(`contractor.programActions.${action}.message`)}
      onConfirm={() =>
        saveOp(
          `program.${action}`,
          t(`contractor.events.program.${action}`, { program: program.title }),
        )
      }
      {...buttonProps}
    />
  );
}
