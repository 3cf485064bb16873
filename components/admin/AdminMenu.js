import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Links to the Admin screens that are not review queues. */
export function AdminMenu({ onOpenExport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="school-outline"
        title={t('admin.programs.title')}
        onPress={() => navigation.navigate('AdminPrograms')}
      />
      <ListRow
        icon="gift-outline"
        title={t('accounting.donations.title')}
        onPress={() => navigation.navigate('AdminDonations')}
      />
      <ListRow
        icon="hand-left-outline"
        title={t('admin.volunteers.title')}
        onPress={() => navigation.navigate('AdminVolunteers')}
      />
      <ListRow
        icon="chatbubbles-outline"
        title={t('admin.support.title')}
        onPress={() => navigation.navigate('AdminSupportMessages')}
      />
      <ListRow
        icon="business-outline"
        title={t('accounting.instructions.title')}
        onPress={() => navigation.navigate('AdminInstructions')}
      />
      <ListRow
        icon="download-outline"
        title={t('accounting.export.title')}
        onPress={onOpenExport}
      />
    </RowGroup>
  );
}
