import { useTranslation } from 'react-i18next';

import { DepositRow } from '../../components/admin/deposits/DepositRow';
import { SelectionBar } from '../../components/admin/deposits/SelectionBar';
import { useDepositSelection } from '../../components/admin/deposits/useDepositSelection';
import { QueueScreen } from '../../components/admin/QueueScreen';
import { useQueue } from '../../components/admin/useAdminList';
import { useServerSearch } from '../../components/admin/useServerSearch';
import { NoMatchesState } from '../../components/common/EmptyState';
import { SearchBar } from '../../components/common/SearchBar';
import { SectionHeader } from '../../components/common/SectionHeader';

export function DepositQueueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, setQuery, search } = useServerSearch();
  const list = useQueue('deposits', { search });
  const selection = useDepositSelection(route.params?.reviewResults);
  const isPendingQueue = list.queue === 'pending';

  return (
    <QueueScreen
      entity="deposit"
      list={list}
      layout="rows"
      getItemKey={(item) => item.deposit.id}
      renderItem={(item) => (
        <DepositRow
          item={item}
          isSelected={selection.hasDeposit(item.deposit.id)}
          onToggle={() => selection.toggleItem(item)}
          onPress={() => navigation.navigate('AdminDeposit', item)}
        />
      )}
      searchBar={
        <SearchBar label={t('accounting.deposits.search')} value={query} onChange={setQuery} />
      }
      listHeader={
        isPendingQueue &&
        list.items.length > 1 && (
          <SectionHeader
            title={t('accounting.deposits.oldestFirst')}
            actionLabel={t('accounting.deposits.selectShown')}
            onAction={() => selection.addItems(list.items)}
          />
        )
      }
      emptyState={search && <NoMatchesState onClear={() => setQuery('')} />}
      footer={
        isPendingQueue &&
        selection.items.length > 0 && (
          <SelectionBar items={selection.items} onClear={selection.clearItems} />
        )
      }
    />
  );
}
