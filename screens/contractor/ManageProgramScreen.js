import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { EnrollmentsRow } from '../../components/contractor/EnrollmentsRow';
import { FundingHero } from '../../components/contractor/FundingHero';
import {
  PrimaryProgramAction,
  SecondaryProgramActions,
} from '../../components/contractor/ProgramActions';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { formatDate, formatMoney } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectOwnProgram } from '../../store/selectors/contractor';

export function ManageProgramScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { programId } = route.params;
  const program = useSelector((state) => selectOwnProgram(state, programId));
  if (!program) {
    return <MissingRecordScreen title={t('programs.detailTitle')} />;
  }
  const openScreen = (name) => navigation.navigate(name, { programId });

  return (
    <Screen
      title={isolateText(program.title)}
      subtitle={t('programs.dateRange', {
        start: formatDate(program.startDate),
        end: formatDate(program.endDate),
      })}
      footer={<PrimaryProgramAction program={program} />}
    >
      <OutboxNotice />
      <FundingHero program={program} />
      {program.status === 'draft' && (
        <Notice icon="eye-off-outline" message={t('contractor.manage.draftNotice')} />
      )}
      <RowGroup>
        {program.publishedAt ? <EnrollmentsRow program={program} /> : null}
        {program.publishedAt ? (
          <ListRow
            icon="cash-outline"
            tone="success"
            title={t('contractor.disbursements.title')}
            caption={formatMoney(program.disbursedMinor, program.currency)}
            onPress={() => openScreen('ReceivedDisbursements')}
          />
        ) : null}
        {program.status !== 'closed' && (
          <ListRow
            icon="create-outline"
            title={t('contractor.editProgram')}
            onPress={() => openScreen('ProgramEditor')}
          />
        )}
        <ListRow
          icon="eye-outline"
          title={t('contractor.manage.viewDetails')}
          onPress={() => openScreen('ProgramDetail')}
        />
      </RowGroup>
      <SecondaryProgramActions program={program} />
    </Screen>
  );
}
