import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { showSuccessToast } from '../../components/common/Toast';
import { AmountCard } from '../../components/form/AmountCard';
import { parseAmountInput } from '../../components/form/amountInput';
import { MaximumAmountButton } from '../../components/form/MaximumAmountButton';
import { AllocationConfirmSheet } from '../../components/member/AllocationConfirmSheet';
import { ProgramFunding, ProgramSummary } from '../../components/programs/ProgramSummary';
import { FormScreen } from '../../components/screen/FormScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { useRecord } from '../../hooks/useRecord';
import { formatAmountInput, formatErrorCode, formatMoney } from '../../locales/format';
import { selectAvailableMinor } from '../../store/selectors/wallet';
import { findAllocationError, getRemainingGoalMinor } from '../../utils/allocation';

/** Route params: `programId`, or `draft`, a rejected outbox item. */
export function AllocationAmountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draft, programId = draft.payload.programId } = route.params;
  const program = useRecord('programs', programId);
  const availableMinor = useSelector((state) => selectAvailableMinor(state, program?.currency));
  const form = useAppForm(
    { amount: draft ? formatAmountInput(draft.payload.amountMinor, draft.payload.currency) : '' },
    draft,
  );
  // A snapshot, so that the sheet's figures do not change when the allocation is applied.
  const [confirmation, setConfirmation] = useState(null);
  if (!program) {
    return <MissingRecordScreen title={t('wallet.allocate')} />;
  }

  const { currency } = program;
  const remainingMinor = getRemainingGoalMinor(program);
  const largestMinor = Math.min(availableMinor, remainingMinor);

  function validateAmount(amountMinor) {
    const errorCode = findAllocationError(program, availableMinor, amountMinor);
    return errorCode && formatErrorCode(errorCode);
  }

  function openConfirmation({ amount }) {
    setConfirmation({ program, availableMinor, amountMinor: parseAmountInput(amount, currency) });
  }

  async function saveAllocation() {
    await form.saveOp('allocation.create', {
      programId,
      amountMinor: confirmation.amountMinor,
      currency,
    });
    showSuccessToast(t('wallet.allocation.saved'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <FormScreen
      form={form}
      title={t('wallet.allocate')}
      submitLabel={t('common.continue')}
      onSubmit={openConfirmation}
    >
      <AmountCard
        name="amount"
        label={t('form.amount')}
        currency={currency}
        maximumMinor={Infinity}
        validate={validateAmount}
      />
      {largestMinor > 0 && (
        <MaximumAmountButton name="amount" amountMinor={largestMinor} currency={currency} />
      )}
      <RowGroup>
        <DetailRow
          label={t('wallet.availableBalance')}
          value={formatMoney(availableMinor, currency)}
        />
        <DetailRow
          label={t('wallet.allocation.stillNeeded')}
          value={formatMoney(remainingMinor, currency)}
        />
      </RowGroup>
      <Card>
        <ProgramSummary program={program} />
        <ProgramFunding program={program} />
      </Card>
      {confirmation && (
        <AllocationConfirmSheet
          {...confirmation}
          onConfirm={saveAllocation}
          onClose={() => setConfirmation(null)}
        />
      )}
    </FormScreen>
  );
}
