import { useTranslation } from 'react-i18next';

import { useUploadImageMutation } from '../../api/adminApi';
import { useServices } from '../../hooks/useServices';
import { Button, ButtonRow } from '../common/Button';
import { Field } from '../form/Field';
import { useField } from '../form/useField';
import { ProjectBanner } from '../give/ProjectBanner';

/**
 * Uploads a picked image at once. Its value is the image's URL, or '' for the generated banner.
 *
 * @param {{name: string, projectId?: string, onBusyChange: (isBusy: boolean) => void}} props
 */
export function ProjectImageField({ name, projectId, onBusyChange }) {
  const { t } = useTranslation();
  const { pickImage } = useServices();
  const [uploadImage] = useUploadImageMutation();
  const { value: imageUrl, onChange, error } = useField({ name, isOptional: true });

  async function chooseImage() {
    onBusyChange(true);
    try {
      const arrayBuffer = await pickImage();
      if (arrayBuffer) {
        const { url } = await uploadImage(arrayBuffer).unwrap();
        onChange(url);
      }
    } finally {
      onBusyChange(false);
    }
  }

  return (
    <Field label={t('admin.projects.image')} isOptional error={error}>
      <ProjectBanner project={{ id: projectId, imageUrl }} />
      <ButtonRow>
        <Button
          label={t('admin.projects.chooseImage')}
          icon="image-outline"
          variant="tinted"
          onPress={chooseImage}
        />
        {imageUrl ? (
          <Button
            label={t('admin.projects.removeImage')}
            variant="secondary"
            onPress={() => onChange('')}
          />
        ) : null}
      </ButtonRow>
    </Field>
  );
}
