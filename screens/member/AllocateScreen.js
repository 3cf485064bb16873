import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/common/EmptyState';
import { ProgramBrowser } from '../../components/programs/ProgramBrowser';
import { selectFundablePrograms } from '../../store/selectors/programs';
import { selectWallets } from '../../store/selectors/wallet';

/** Route param: `draft`, a rejected allocation that needs another program. */
export function AllocateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const programs = useSelector(selectFundablePrograms);
  const hasBalance = useSelector(selectWallets).some((wallet) => wallet.availableMinor > 0);

  const emptyState = hasBalance ? (
    <EmptyState
      icon="school-outline"
      title={t('wallet.allocation.noProgramsTitle')}
      message={t('wallet.allocation.noProgramsMessage')}
      actionLabel={t('programs.browse')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Programs' })}
    />
  ) : (
    <EmptyState
      icon="wallet-outline"
      title={t('wallet.allocation.noBalanceTitle')}
      message={t('wallet.noDepositsMessage')}
      actionLabel={t('wallet.recordDeposit')}
      onAction={() => navigation.navigate('RecordDeposit')}
    />
  );

  return (
    <ProgramBrowser
      title={t('wallet.allocate')}
      subtitle={t('wallet.allocation.chooseProgram')}
      programs={programs}
      emptyState={emptyState}
      onSelect={(programId) =>
        navigation.navigate('AllocationAmount', { programId, draft: route.params?.draft })
      }
    />
  );
}
