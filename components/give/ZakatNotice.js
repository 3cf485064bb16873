import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { saveAccountSettings } from '../../store/accountSettingsSlice';
import { enqueueOp } from '../../store/outbox';
import { selectHasRole } from '../../store/selectors/user';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { showErrorToast } from '../common/Toast';

/** Links to the wallet. A user without the member role is first asked to add it. */
export function ZakatNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isMember = useSelector((state) => selectHasRole(state, 'member'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openWallet() {
    await dispatch(saveAccountSettings({ homeRole: 'member' }));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  async function addMemberRole() {
    await dispatch(enqueueOp('user.addRole', { role: 'member' }));
    await openWallet();
  }

  return (
    <>
      <Notice
        icon="moon-outline"
        title={t('give.zakat.title')}
        message={t('give.zakat.message')}
        onPress={() => (isMember ? openWallet().catch(showErrorToast) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('give.zakat.addRoleTitle')}
          message={t('give.zakat.addRoleMessage')}
          confirmLabel={t('common.continue')}
          onConfirm={addMemberRole}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
