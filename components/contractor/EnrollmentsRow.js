import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProgramEnrollments } from '../../store/selectors/contractor';
import { isRequested } from '../../utils/enrollments';
import { isProgramActive } from '../../utils/programs';
import { ListRow } from '../common/ListRow';

/**
 * Leads to a program's enrollments.
 *
 * @param {import('../programs/ProgramSummary').ProgramProps} props
 */
export function EnrollmentsRow({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useSelector(
    (state) => selectProgramEnrollments(state, program.id).filter(isRequested).length,
  );
  const seatsCaption =
    isProgramActive(program) &&
    t('programs.seatsTaken', { taken: program.occupiedSeatCount, seats: program.seats });

  return (
    <ListRow
      icon={requestCount > 0 ? 'person-add-outline' : 'people-outline'}
      tone={requestCount > 0 ? 'warning' : 'primary'}
      title={t('contractor.enrollments.title')}
      caption={
        requestCount > 0 ? t('contractor.requestCount', { count: requestCount }) : seatsCaption
      }
      onPress={() => navigation.navigate('Enrollments', { programId: program.id })}
    />
  );
}
