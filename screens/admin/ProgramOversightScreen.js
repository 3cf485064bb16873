import { useTranslation } from 'react-i18next';

import { useGetProgramQuery } from '../../api/adminApi';
import { ProgramEndButtons } from '../../components/admin/programs/ProgramEndButtons';
import { QueryFallback } from '../../components/admin/QueryFallback';
import { useQueryState } from '../../components/admin/useQueryState';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ProgramCard } from '../../components/programs/ProgramCard';
import { ProgramSections } from '../../components/programs/ProgramSections';
import { Screen } from '../../components/screen/Screen';
import { formatMoney } from '../../locales/format';

/** Route param: `programId`. */
export function ProgramOversightScreen({ navigation, route }) {
  const { t } = useTranslation();
  const state = useQueryState(useGetProgramQuery(route.params.programId));
  /** @type {import('../../api/schema').components['schemas']['Program'] | undefined} */
  const program = state.data;

  return (
    <Screen title={t('programs.detailTitle')} onRefresh={state.refresh}>
      {program ? (
        <>
          <ProgramCard program={program} />
          <RowGroup>
            <ListRow
              icon="people-outline"
              title={t('admin.roster.title')}
              caption={t('admin.roster.caption')}
              onPress={() => navigation.navigate('AdminRoster', { program })}
            />
            <ListRow
              icon="cash-outline"
              title={t('accounting.disbursements.title')}
              caption={t('accounting.disbursements.paidSoFar', {
                amount: formatMoney(program.disbursedMinor, program.currency),
              })}
              onPress={() => navigation.navigate('AdminDisbursements', { programId: program.id })}
            />
          </RowGroup>
          <ProgramSections program={program} />
          {program.status !== 'closed' && <ProgramEndButtons program={program} />}
        </>
      ) : (
        <QueryFallback state={state} hasHero />
      )}
    </Screen>
  );
}
