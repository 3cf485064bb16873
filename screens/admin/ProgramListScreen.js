import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { useAdminList } from '../../components/admin/useAdminList';
import { useServerSearch } from '../../components/admin/useServerSearch';
import { Card } from '../../components/common/Card';
import { FilterChips } from '../../components/common/Chips';
import { EmptyState, NoMatchesState } from '../../components/common/EmptyState';
import { SearchBar } from '../../components/common/SearchBar';
import { ProgramStatusBadge } from '../../components/programs/ProgramStatusBadge';
import { ProgramFunding, ProgramSummary } from '../../components/programs/ProgramSummary';

const ALL_STATUSES = '';
const PUBLISHED_STATUSES = ['open', 'running', 'closed'];

export function ProgramListScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, setQuery, search } = useServerSearch();
  const [status, setStatus] = useState(ALL_STATUSES);
  const list = useAdminList('programs', { search, status: status || undefined });

  function clearFilters() {
    setQuery('');
    setStatus(ALL_STATUSES);
  }

  const filters = (
    <>
      <SearchBar label={t('programs.search')} value={query} onChange={setQuery} />
      <FilterChips
        options={[
          { value: ALL_STATUSES, label: t('common.all') },
          ...PUBLISHED_STATUSES.map((value) => ({ value, label: t(`programs.statuses.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  const emptyState =
    search || status ? (
      <NoMatchesState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="school-outline"
        title={t('admin.programs.emptyTitle')}
        message={t('programs.emptyMessage')}
        actionLabel={t('common.refresh')}
        onAction={list.refresh}
      />
    );

  return (
    <AdminListScreen
      title={t('admin.programs.title')}
      list={list}
      listHeader={filters}
      emptyState={emptyState}
      renderItem={(program) => (
        <Card onPress={() => navigation.navigate('AdminProgram', { programId: program.id })}>
          <ProgramSummary program={program} badge={<ProgramStatusBadge program={program} />} />
          <ProgramFunding program={program} />
        </Card>
      )}
    />
  );
}
