import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../locales/format';
import { ConfirmButton } from '../../common/ConfirmSheet';
import { showSuccessToast } from '../../common/Toast';
import { useAdminOps } from '../useAdminOps';

/** @param {import('../../programs/ProgramSummary').ProgramProps} props */
export function ProgramEndButtons({ program }) {
  const { t } = useTranslation();
  const { sendOp } = useAdminOps();

  async function endProgram(action) {
    await sendOp(`program.${action}`, { id: program.id });
    showSuccessToast(t(`admin.programs.${action}.done`));
  }

  return (
    <>
      <ConfirmButton
        label={t('admin.programs.close.label')}
        icon="lock-closed-outline"
        title={program.title}
        message={t('admin.programs.close.message')}
        cancelLabel={t('common.goBack')}
        isDestructive
        onConfirm={() => endProgram('close')}
      />
      <ConfirmButton
        label={t('admin.programs.cancel.label')}
        icon="close-circle-outline"
        variant="danger"
        disabledReason={
          program.disbursedMinor > 0 ? t('admin.programs.cancel.unavailable') : undefined
        }
        title={program.title}
        message={t('admin.programs.cancel.message', {
          amount: formatMoney(program.fundedMinor, program.currency),
        })}
        cancelLabel={t('common.goBack')}
        onConfirm={() => endProgram('cancel')}
      />
    </>
  );
}
