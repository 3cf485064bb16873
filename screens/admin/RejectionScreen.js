import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisabledReason } from '../../components/admin/useAdminOps';
import { useReview } from '../../components/admin/useReview';
import { Notice } from '../../components/common/Notice';
import { OptionField } from '../../components/form/OptionField';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';

/** An application's preset reasons, which the applicant reads in their own language. */
const PRESET_ICONS = {
  income_above_limit: 'cash-outline',
  incomplete_information: 'document-text-outline',
  unreachable: 'call-outline',
  outside_service_area: 'location-outline',
};

/** Route params: DecisionBar's `entity`, `targets` and `subject`, and optionally `consequences`. */
export function RejectionScreen({ route }) {
  const { t } = useTranslation();
  const { entity, targets, subject, consequences } = route.params;
  const form = useAppForm({ preset: '', reviewNote: '' });
  const preset = useWatch({ control: form.control, name: 'preset' });
  const rejectionReason = preset in PRESET_ICONS ? preset : undefined;
  const submitReview = useReview(entity, form.markSaved);
  const disabledReason = useDisabledReason();
  const hasPresets = entity === 'application';

  const presetOptions = [
    ...Object.entries(PRESET_ICONS).map(([value, icon]) => ({
      value,
      icon,
      label: t(`beneficiary.rejectionReasons.${value}`),
    })),
    { value: 'other', icon: 'create-outline', label: t('admin.review.otherReason') },
  ];

  return (
    <FormScreen
      form={form}
      title={t('admin.review.rejectionTitle')}
      subtitle={subject}
      submitLabel={t('admin.review.reject')}
      submitVariant="danger"
      disabledReason={disabledReason}
      onSubmit={({ reviewNote }) =>
        submitReview(targets, {
          decision: 'rejected',
          rejectionReason,
          reviewNote: reviewNote.trim(),
        })
      }
    >
      <Notice
        tone="warning"
        message={consequences ?? t(`admin.entities.${entity}.rejectionMessage`)}
      />
      {hasPresets && (
        <OptionField name="preset" label={t('admin.review.reason')} options={presetOptions} />
      )}
      <TextField
        name="reviewNote"
        label={hasPresets ? t('form.note') : t('admin.review.reason')}
        limits={fieldLimits[`${entity}.review`].reviewNote}
        isOptional={hasPresets && preset !== 'other'}
        multiline
      />
    </FormScreen>
  );
}
