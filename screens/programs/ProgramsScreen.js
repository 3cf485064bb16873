import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/common/EmptyState';
import { ProgramBrowser } from '../../components/programs/ProgramBrowser';
import { retrySync } from '../../store/outbox';
import { selectOpenPrograms } from '../../store/selectors/programs';

export function ProgramsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const programs = useSelector(selectOpenPrograms);
  return (
    <ProgramBrowser
      title={t('common.tabs.programs')}
      programs={programs}
      onSelect={(programId) => navigation.navigate('ProgramDetail', { programId })}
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
