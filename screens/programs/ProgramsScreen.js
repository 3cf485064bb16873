import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/common/EmptyState';
import { NewProgramButton } from '../../components/contractor/NewProgramButton';
import { ProgramBrowser } from '../../components/programs/ProgramBrowser';
import { retrySync } from '../../store/outbox';
import { selectOpenPrograms } from '../../store/selectors/programs';
import { selectHasRole } from '../../store/selectors/user';

export function ProgramsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const programs = useSelector(selectOpenPrograms);
  const isContractor = useSelector((state) => selectHasRole(state, 'contractor'));
  return (
    <ProgramBrowser
      title={t('common.tabs.programs')}
      programs={programs}
      onSelect={(programId) => navigation.navigate('ProgramDetail', { programId })}
      footer={isContractor && <NewProgramButton />}
      emptyState={
        <EmptyState
          icon="school-outline"
          title={t('programs.emptyTitle')}
          message={t('programs.emptyMessage')}
          actionLabel={t('common.refresh')}
          onAction={() => dispatch(retrySync())}
        />
      }
    />
  );
}
