import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { Summary } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OptionCard } from '../../components/common/OptionCard';
import { showErrorToast } from '../../components/common/Toast';
import { Screen } from '../../components/screen/Screen';
import { getRoleOptions } from '../../components/settings/roleOptions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { enqueueOp } from '../../store/outbox';
import { selectHasRole, selectHomeRoles } from '../../store/selectors/user';

export function RolesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const heldRoles = useSelector(selectHomeRoles);
  const isReviewer = useSelector((state) => selectHasRole(state, 'reviewer'));

  const [toggleRole] = useAsyncAction(async (role) => {
    if (!heldRoles.includes(role)) {
      await dispatch(enqueueOp('user.addRole', { role }));
    } else if (heldRoles.length > 1) {
      await dispatch(enqueueOp('user.removeRole', { role }));
    } else {
      showErrorToast({ code: 'last_role' });
    }
  }, showErrorToast);

  return (
    <Screen title={t('settings.roles')}>
      {getRoleOptions().map(({ value: role, ...option }) => (
        <OptionCard
          key={role}
          {...option}
          role="checkbox"
          isSelected={heldRoles.includes(role)}
          onPress={() => toggleRole(role)}
        />
      ))}
      {isReviewer && (
        <Card>
          <Summary
            icon="shield-checkmark-outline"
            tone="success"
            title={t('common.roles.reviewer')}
            caption={t('settings.reviewerCaption')}
          />
        </Card>
      )}
      <Notice message={t('settings.rolesHint')} />
    </Screen>
  );
}
