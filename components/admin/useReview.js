import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QUEUES } from './queues';
import { useAdminOps } from './useAdminOps';
import { showErrorToast, showSuccessToast } from '../common/Toast';

/**
 * @typedef {{label: string, payload: {id: string}}} ReviewTarget
 * @typedef {{id: string, label: string, errorCode?: string}} ReviewResult
 */

/**
 * Returns a function that applies one decision to its targets, then returns to their queue with
 * the route param `reviewResults`.
 *
 * @param {keyof QUEUES} entity
 * @param {() => void} [onAnswered] Called before the screen closes.
 */
export function useReview(entity, onAnswered) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendOps } = useAdminOps();

  return async function submitReview(targets, review) {
    const results = await sendOps(
      `${entity}.review`,
      targets.map(({ payload }) => ({ ...payload, ...review })),
    );
    const firstError = results.find((result) => result.error)?.error;
    if (firstError) {
      showErrorToast(firstError);
    } else {
      showSuccessToast(t('admin.review.saved'));
    }
    onAnswered?.();
    navigation.popTo(QUEUES[entity].routeName, {
      reviewResults: targets.map(({ label, payload }, index) => ({
        id: payload.id,
        label,
        errorCode: results[index].error?.code,
      })),
    });
  };
}
