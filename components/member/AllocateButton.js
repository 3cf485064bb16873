import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAvailableMinor } from '../../store/selectors/wallet';
import { getRemainingGoalMinor } from '../../utils/allocation';
import { Button } from '../common/Button';

/**
 * Starts an allocation to an open program.
 *
 * @param {import('../programs/ProgramSummary').ProgramProps} props
 */
export function AllocateButton({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availableMinor = useSelector((state) => selectAvailableMinor(state, program.currency));

  function getDisabledReason() {
    if (getRemainingGoalMinor(program) === 0) {
      return t('errors.goal_reached');
    }
    return availableMinor > 0
      ? undefined
      : t('wallet.allocation.noBalanceInCurrency', { currency: program.currency });
  }

  return (
    <Button
      label={t('wallet.allocate')}
      icon="school-outline"
      disabledReason={getDisabledReason()}
      onPress={() => navigation.navigate('AllocationAmount', { programId: program.id })}
    />
  );
}
