import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState, NoMatchesState } from '../../components/common/EmptyState';
import { SearchBar } from '../../components/common/SearchBar';
import { PublicProjectCard } from '../../components/give/PublicProjectCard';
import { VolunteerCard } from '../../components/give/VolunteerCard';
import { ListScreen } from '../../components/screen/ListScreen';
import { useSearch } from '../../hooks/useSearch';
import { retrySync } from '../../store/outbox';
import { selectLiveProjects } from '../../store/selectors/giving';

const getSearchText = (project) => `${project.title} ${project.description}`;

export function GiveScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const projects = useSelector(selectLiveProjects);
  const { query, setQuery, matches } = useSearch(projects, getSearchText);
  const hasProjects = projects.length > 0;

  const emptyState = hasProjects ? (
    <NoMatchesState onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="heart-outline"
      title={t('give.emptyTitle')}
      message={t('give.emptyMessage')}
      actionLabel={t('common.refresh')}
      onAction={() => dispatch(retrySync())}
    />
  );

  return (
    <ListScreen
      title={t('common.tabs.give')}
      items={matches}
      renderItem={(project) => <PublicProjectCard project={project} />}
      listHeader={
        <>
          {hasProjects && <SearchBar label={t('give.search')} value={query} onChange={setQuery} />}
          {query === '' && <VolunteerCard />}
        </>
      }
      emptyState={emptyState}
    />
  );
}
