import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@domain/names';
import {
  Button,
  Column,
  HeroCard,
  Logo,
  MenuButton,
  Row,
  ShareImageSheet,
  Sheet,
  Text,
  TextField,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@ui/shared/schemas/teamName';
import { type Draft, formatDraftSummary } from '../draft';
import { Pitch } from './Pitch';
import { PlayerMarker } from './PlayerMarker';

const IMAGE_ASPECT_RATIO = 2 / 3;

function RenameForm({
  initialName,
  onSubmit,
}: {
  initialName: string;
  onSubmit(name: string): void;
}): ReactNode {
  const [text, setText] = useState(initialName);
  // Invite can create a team with this name.
  const error = teamNameSchema.safeParse(text).error?.issues[0]?.message;
  return (
    <>
      <TextField
        label={t('scouting.name')}
        value={text}
        onChangeText={setText}
        error={error}
        maxLength={MAX_TEAM_NAME_LENGTH}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button
        label={t('common.done')}
        isDisabled={error !== undefined}
        onPress={() => onSubmit(text.trim())}
      />
    </>
  );
}

function LineupImage({ draft }: { draft: Draft }): ReactNode {
  return (
    <HeroCard gap="sm" style={styles.image}>
      <Column>
        <Text variant="title" color="heroText" isCompact>
          {draft.name}
        </Text>
        <Text variant="caption" color="heroSecondaryText" isCompact>
          {joinDetails(draft.formation, formatDraftSummary(draft))}
        </Text>
      </Column>
      <Pitch
        formation={draft.formation}
        renderSlot={(slot, index) => (
          <PlayerMarker player={draft.lineup[index] ?? null} slotPosition={slot.position} />
        )}
      />
      <Row justify="center">
        <Logo isSmall />
      </Row>
    </HeroCard>
  );
}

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
        aspectRatio={IMAGE_ASPECT_RATIO}
        isOpen={shareSheet.isOpen}
        onClose={shareSheet.close}
      >
        <LineupImage draft={draft} />
      </ShareImageSheet>
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: 0 },
});
