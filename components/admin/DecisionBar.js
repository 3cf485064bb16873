import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisabledReason } from './useAdminOps';
import { useReview } from './useReview';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Caption } from '../common/Text';

/**
 * Reject and Approve for pending records. Children are shown in the approval's sheet.
 *
 * @param {object} props
 * @param {keyof import('./queues').QUEUES} props.entity
 * @param {import('./useReview').ReviewTarget[]} props.targets
 * @param {string} [props.subject] Names the targets, if there are several.
 * @param {string} [props.ownerId] A reviewer cannot decide their own record.
 */
export function DecisionBar({ entity, targets, subject = targets[0].label, ownerId, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submitReview = useReview(entity);
  const disabledReason = useDisabledReason(ownerId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          label={t('admin.review.reject')}
          icon="close"
          variant="secondary"
          isDisabled={Boolean(disabledReason)}
          onPress={() => navigation.navigate('AdminRejection', { entity, targets, subject })}
        />
        <Button
          label={t('admin.review.approve')}
          icon="checkmark"
          isDisabled={Boolean(disabledReason)}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {disabledReason ? <Caption isCentered>{disabledReason}</Caption> : null}
      {isConfirming && (
        <ConfirmSheet
          title={subject}
          message={t(`admin.entities.${entity}.approvalMessage`)}
          confirmLabel={t('admin.review.approve')}
          onConfirm={() => submitReview(targets, { decision: 'approved' })}
          onClose={() => setIsConfirming(false)}
        >
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
