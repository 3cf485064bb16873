import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatTraineeName } from './formatTraineeName';
import { useRecord } from '../../hooks/useRecord';
import { formatShortDate, joinCaption } from '../../locales/format';
import { isolateText } from '../../locales/i18n';
import { selectWaitingRequests } from '../../store/selectors/contractor';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

/** Each program's Enrollments screen lists the rest. */
const MAX_ROW_COUNT = 3;

export function WaitingRequests() {
  const { t } = useTranslation();
  const requests = useSelector(selectWaitingRequests);
  return (
    requests.length > 0 && (
      <>
        <SectionHeader title={t('contractor.requestCount', { count: requests.length })} />
        <RowGroup>
          {requests.slice(0, MAX_ROW_COUNT).map((enrollment) => (
            <RequestRow key={enrollment.id} enrollment={enrollment} />
          ))}
        </RowGroup>
      </>
    )
  );
}

function RequestRow({ enrollment }) {
  const navigation = useNavigation();
  const { programId } = enrollment;
  const program = useRecord('programs', programId);
  return (
    <ListRow
      leading={<Avatar name={enrollment.traineeName} />}
      title={isolateText(formatTraineeName(enrollment))}
      caption={joinCaption(program?.title, formatShortDate(enrollment.createdAt))}
      onPress={() => navigation.navigate('Enrollments', { programId })}
    />
  );
}
