import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ActivityRow, hasActivityRow } from '../../components/activity/ActivityRow';
import { FilterChips } from '../../components/common/Chips';
import { EmptyState, NoMatchesState } from '../../components/common/EmptyState';
import { RowGroupItem } from '../../components/common/RowGroup';
import { Text } from '../../components/common/Text';
import { ListScreen } from '../../components/screen/ListScreen';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { RejectedItemCard } from '../../components/sync/RejectedItemCard';
import { formatMonth } from '../../locales/format';
import { selectRejectedItems } from '../../store/outboxSlice';
import { selectActivityEntries } from '../../store/selectors/activity';
import { spacing } from '../../theme/tokens';

const ENTITY_FILTERS = ['deposit', 'allocation', 'donation', 'enrollment'];
/** The sync status screen lists the rest. */
const MAX_REJECTED_CARD_COUNT = 3;

/** Route param: `filter`, `all` or an entity. */
export function ActivityScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? 'all';
  const setFilter = (value) => navigation.setParams({ filter: value });
  const rejectedItems = useSelector(selectRejectedItems);
  const allEntries = useSelector(selectActivityEntries);
  const entries = useMemo(
    () =>
      allEntries.filter((entry) =>
        filter === 'all' ? hasActivityRow(entry) : entry.entity === filter,
      ),
    [allEntries, filter],
  );

  function renderEntry(entry, index) {
    const month = formatMonth(entry.at);
    const isInMonth = (other) => other !== undefined && formatMonth(other.at) === month;
    const isFirst = !isInMonth(entries[index - 1]);
    return (
      <>
        {isFirst && (
          <Text
            role="heading"
            variant="label"
            color="textMuted"
            style={[styles.month, index > 0 && styles.laterMonth]}
          >
            {month}
          </Text>
        )}
        <RowGroupItem isFirst={isFirst} isLast={!isInMonth(entries[index + 1])}>
          <ActivityRow entry={entry} />
        </RowGroupItem>
      </>
    );
  }

  const listHeader = (
    <>
      <FilterChips
        options={[
          { value: 'all', label: t('common.all') },
          ...ENTITY_FILTERS.map((value) => ({ value, label: t(`activity.filters.${value}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      <OutboxNotice listedRejectionCount={MAX_REJECTED_CARD_COUNT} />
      {rejectedItems.slice(0, MAX_REJECTED_CARD_COUNT).map((item) => (
        <RejectedItemCard key={item.clientId} item={item} />
      ))}
    </>
  );

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon="receipt-outline"
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
        actionLabel={t('programs.browse')}
        onAction={() => navigation.navigate('Programs')}
      />
    ) : (
      <NoMatchesState onClear={() => setFilter('all')} />
    );

  return (
    <ListScreen
      title={t('common.tabs.activity')}
      layout="custom"
      items={entries}
      renderItem={renderEntry}
      listHeader={listHeader}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginBottom: spacing.sm },
  laterMonth: { marginTop: spacing.lg },
});
