import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../common/Button';

/**
 * The buttons that a contractor sees on the detail screen of their own program.
 *
 * @param {import('../programs/ProgramSummary').ProgramProps} props
 */
export function OwnerActions({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { programId: program.id };
  return (
    <ButtonRow>
      {program.status !== 'closed' && (
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ProgramEditor', params)}
        />
      )}
      <Button
        label={t('contractor.manage.label')}
        icon="options-outline"
        onPress={() => navigation.navigate('ManageProgram', params, { pop: true })}
      />
    </ButtonRow>
  );
}
