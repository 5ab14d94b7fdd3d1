import type { ReactNode } from 'react';
import { MenuButton, ShareImageSheet, Sheet } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { scoutingSizes } from '@ui/shared/theme/features/scouting';
import type { Draft } from '../draft';
import { LineupImage } from './LineupImage';
import { RenameForm } from './RenameForm';

type BoardMenuProps = { draft: Draft; onRename(name: string): void; onDelete?(): void };

export function BoardMenu({ draft, onRename, onDelete }: BoardMenuProps): ReactNode {
  const renameSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const submitName = (name: string): void => {
    onRename(name);
    renameSheet.close();
  };
  return (
    <>
      <MenuButton
        label={t('common.moreOptions')}
        title={draft.name}
        actions={[
          { label: t('scouting.board.rename'), icon: 'pencil-outline', onPress: renameSheet.open },
          { label: t('scouting.board.share'), icon: 'share-variant', onPress: shareSheet.open },
          onDelete !== undefined && {
            label: t('scouting.board.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            confirmation: {
              title: t('scouting.board.deleteTitle', { name: draft.name }),
              message: t('scouting.board.deleteMessage'),
            },
            onPress: onDelete,
          },
        ]}
      />
      <Sheet
        title={t('scouting.board.rename')}
        isOpen={renameSheet.isOpen}
        onClose={renameSheet.close}
      >
        <RenameForm initialName={draft.name} onSubmit={submitName} />
      </Sheet>
      <ShareImageSheet
        title={t('scouting.board.share')}
        fileName="dream-team"
        aspectRatio={scoutingSizes.imageAspectRatio}
        layoutWidth={scoutingSizes.imageWidth}
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
      >
        <LineupImage draft={draft} />
      </ShareImageSheet>
    </>
  );
}
