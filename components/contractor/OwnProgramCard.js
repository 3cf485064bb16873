import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EnrollmentsRow } from './EnrollmentsRow';
import { getTradeIcon } from '../../constants/trades';
import { formatShortDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';
import { Summary } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { ProgramStatusBadge } from '../programs/ProgramStatusBadge';
import { ProgramFunding } from '../programs/ProgramSummary';
import { SyncBadge } from '../sync/SyncBadge';

/** @param {import('../programs/ProgramSummary').ProgramProps} props */
export function OwnProgramCard({ program }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Touchable
        role="button"
        onPress={() => navigation.navigate('ManageProgram', { programId: program.id })}
        style={styles.summary}
      >
        <Summary
          icon={getTradeIcon(program.trade)}
          title={isolateText(program.title)}
          caption={joinCaption(program.location, formatShortDate(program.startDate))}
          badge={
            <>
              <ProgramStatusBadge program={program} />
              <SyncBadge recordId={program.id} />
            </>
          }
        />
        <ProgramFunding program={program} />
      </Touchable>
      {program.publishedAt ? <EnrollmentsRow program={program} /> : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingVertical: spacing.lg },
});
