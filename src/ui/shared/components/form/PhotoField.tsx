import type { ReactNode } from 'react';
import type { Mutation } from '@data/queries/mutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { t } from '../../i18n';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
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
  const removalSheet = useDisclosure();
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
          <Button label={t('common.remove')} variant="danger" isSmall onPress={removalSheet.open} />
        )}
      </Row>
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={t('common.removePhotoTitle')}
        message={t('common.removePhotoMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => setPhoto.mutate(null)}
      />
    </Column>
  );
}
