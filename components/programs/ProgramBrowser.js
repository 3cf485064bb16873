import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgramCard } from './ProgramCard';
import { useSearch } from '../../hooks/useSearch';
import { formatTrade } from '../../locales/format';
import { FilterChips } from '../common/Chips';
import { NoMatchesState } from '../common/EmptyState';
import { SearchBar } from '../common/SearchBar';
import { ListScreen } from '../screen/ListScreen';

const ALL_TRADES = '';
const MAX_TRADE_CHIP_COUNT = 15;

/** Returns a chip for each of the most frequent trades. */
function buildTradeOptions(programs) {
  const countsByTrade = new Map();
  for (const { trade } of programs) {
    countsByTrade.set(trade, (countsByTrade.get(trade) ?? 0) + 1);
  }
  return [...countsByTrade]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_TRADE_CHIP_COUNT)
    .map(([trade, count]) => ({ value: trade, label: formatTrade(trade), count }));
}

/** A list of programs with search and trade filters. Other props go to ListScreen. */
export function ProgramBrowser({ programs, emptyState, onSelect, ...screenProps }) {
  const { t } = useTranslation();
  const getSearchText = useCallback(
    (program) =>
      [
        program.title,
        formatTrade(program.trade, t),
        program.orgName,
        program.location,
        ...program.skills,
      ].join(' '),
    [t],
  );
  const { query, setQuery, matches } = useSearch(programs, getSearchText);
  const [selectedTrade, setSelectedTrade] = useState(ALL_TRADES);

  function changeQuery(text) {
    setQuery(text);
    setSelectedTrade(ALL_TRADES);
  }

  const filters = (
    <>
      <SearchBar label={t('programs.search')} value={query} onChange={changeQuery} />
      <FilterChips
        options={[
          { value: ALL_TRADES, label: t('common.all'), count: matches.length },
          ...buildTradeOptions(matches),
        ]}
        value={selectedTrade}
        onChange={setSelectedTrade}
      />
    </>
  );

  return (
    <ListScreen
      items={
        selectedTrade === ALL_TRADES
          ? matches
          : matches.filter((program) => program.trade === selectedTrade)
      }
      renderItem={(program) => (
        <ProgramCard program={program} onPress={() => onSelect(program.id)} />
      )}
      listHeader={programs.length > 0 && filters}
      emptyState={
        programs.length > 0 ? <NoMatchesState onClear={() => changeQuery('')} /> : emptyState
      }
      {...screenProps}
    />
  );
}
