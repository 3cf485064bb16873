import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FilterChips } from '../../components/common/Chips';
import { EmptyState, NoMatchesState } from '../../components/common/EmptyState';
import { SearchBar } from '../../components/common/SearchBar';
import { ClassMilestoneButton } from '../../components/contractor/ClassMilestoneButton';
import { EnrollmentCard } from '../../components/contractor/EnrollmentCard';
import { formatTraineeName } from '../../components/contractor/formatTraineeName';
import { useRoster } from '../../components/contractor/useRoster';
import { ListScreen } from '../../components/screen/ListScreen';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { useRecord } from '../../hooks/useRecord';
import { useSearch } from '../../hooks/useSearch';
import { joinCaption } from '../../locales/format';
import { retrySync } from '../../store/outbox';
import { isEnded, isGraduate, isRequested, isSeated } from '../../utils/enrollments';
import { isProgramActive } from '../../utils/programs';
import { toggleItem } from '../../utils/selection';

/** The filters, in list order. Completing a milestone never moves a row to another group. */
const GROUP_PREDICATES = {
  requests: isRequested,
  trainees: isSeated,
  graduates: isGraduate,
  ended: isEnded,
};

export function EnrollmentsScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { programId } = route.params;
  const program = useRecord('programs', programId);
  const enrollments = useRoster(programId);
  const { query, setQuery, matches } = useSearch(enrollments, formatTraineeName);
  const [filter, setFilter] = useState('all');
  // Several rows can be open: collapsing an earlier one would scroll the tapped row out of view.
  const [expandedIds, toggleExpandedId] = useReducer(toggleItem, []);
  if (!program) {
    return <MissingRecordScreen title={t('contractor.enrollments.title')} />;
  }

  const trainees = enrollments.filter(isSeated);
  const groups = Object.entries(GROUP_PREDICATES).map(([name, isInGroup]) => ({
    name,
    items: matches.filter(isInGroup),
  }));
  const groupOptions = groups
    .filter(({ name, items }) => items.length > 0 || name === filter)
    .map(({ name, items }) => ({
      value: name,
      label: t(`contractor.filters.${name}`),
      count: items.length,
    }));

  function changeQuery(text) {
    setQuery(text);
    setFilter('all');
  }

  const filters = (
    <>
      <OutboxNotice />
      <SearchBar label={t('contractor.enrollments.search')} value={query} onChange={changeQuery} />
      <FilterChips
        options={[{ value: 'all', label: t('common.all'), count: matches.length }, ...groupOptions]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  const emptyState =
    enrollments.length > 0 ? (
      <NoMatchesState onClear={() => changeQuery('')} />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t('contractor.enrollments.emptyTitle')}
        message={t('contractor.enrollments.emptyMessage')}
        actionLabel={t('common.refresh')}
        onAction={() => dispatch(retrySync())}
      />
    );

  return (
    <ListScreen
      title={t('contractor.enrollments.title')}
      subtitle={joinCaption(
        program.title,
        isProgramActive(program) &&
          t('programs.seatsTaken', { taken: program.occupiedSeatCount, seats: program.seats }),
      )}
      items={groups.flatMap(({ name, items }) => (['all', name].includes(filter) ? items : []))}
      renderItem={(enrollment) => (
        <EnrollmentCard
          enrollment={enrollment}
          program={program}
          isExpanded={expandedIds.includes(enrollment.id)}
          onToggle={toggleExpandedId}
        />
      )}
      listHeader={enrollments.length > 0 && filters}
      emptyState={emptyState}
      footer={trainees.length > 0 && <ClassMilestoneButton program={program} trainees={trainees} />}
    />
  );
}
