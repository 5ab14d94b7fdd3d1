import type { ReactNode } from 'react';
import type { Mutation } from '@data/queries/mutation';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Column, Row } from '../Layout';

type PhotoFieldProps = {
  label: string;
  hasPhoto: boolean;
  /** Uploads the form data, or deletes the photo when given null. */
  setPhoto: Mutation<FormData | null>;
  /** The current avatar or crest. */
  children: ReactNode;
};

/** Saves a photo as soon as it is picked, independently of the surrounding form. */
export function PhotoField({ label, hasPhoto, setPhoto, children }: PhotoFieldProps): ReactNode {
  const pickPhoto = usePhotoPicker(setPhoto.mutate);
  return (
    <Column gap="md" align="center">
      {children}
      <Row>
        <Button
          label={label}
          icon="camera-outline"
          variant="secondary"
          isSmall
          isBusy={setPhoto.isPending}
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <Button
            label={t('common.remove')}
            variant="danger"
            isSmall
            onPress={() => setPhoto.mutate(null)}
          />
        )}
      </Row>
    </Column>
  );
}
