import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { VOLUNTEER_KIND_ICONS } from '../../constants/giving';
import { selectVolunteerSignups } from '../../store/selectors/giving';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Leads to the user's signups, or to the form while there is none. */
export function VolunteerCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSignups = useSelector(selectVolunteerSignups).length > 0;
  return (
    <RowGroup>
      <ListRow
        icon={VOLUNTEER_KIND_ICONS.volunteer}
        tone="accent"
        title={t('give.volunteer.title')}
        caption={hasSignups ? t('give.volunteer.signups') : t('give.volunteer.invitation')}
        onPress={() => navigation.navigate(hasSignups ? 'VolunteerSignups' : 'Volunteer')}
      />
    </RowGroup>
  );
}
