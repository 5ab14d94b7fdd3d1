import { type ReactNode, useState } from 'react';
import { Button, TextField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@ui/shared/schemas/teamName';

type RenameFormProps = { initialName: string; onSubmit(name: string): void };

export function RenameForm({ initialName, onSubmit }: RenameFormProps): ReactNode {
  const [text, setText] = useState(initialName);
  // Invite can create a team with this name.
  const { data: name, error } = teamNameSchema.safeParse(text);
  const submitName = (): void => {
    if (name !== undefined) {
      onSubmit(name);
    }
  };
  return (
    <>
      <TextField
        label={t('scouting.name')}
        value={text}
        onChangeText={setText}
        error={error?.issues[0]?.message}
        maxLength={MAX_TEAM_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('common.done')} isDisabled={name === undefined} onPress={submitName} />
    </>
  );
}
