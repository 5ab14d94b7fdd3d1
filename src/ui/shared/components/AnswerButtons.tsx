import type { ReactNode } from 'react';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { t } from '../i18n';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';

type AnswerButtonsProps = {
  /** The name of the player or team, for a screen reader. */
  subject: string;
  acceptLabel?: string;
  isBusy: boolean;
  onAccept(): void;
  onDecline(): void;
};

/** The decline and accept controls of an invite or a request. */
export function AnswerButtons({
  subject,
  acceptLabel = t('common.accept'),
  isBusy,
  onAccept,
  onDecline,
}: AnswerButtonsProps): ReactNode {
  // With large text, a ListRow gives its controls a line of their own.
  const hasOwnLine = useHasLargeText();
  const isIconOnly = useIsNarrowScreen() && !hasOwnLine;
  return (
    <Row gap="none">
      <IconButton
        icon="close"
        label={`${t('common.decline')} ${subject}`}
        onPress={onDecline}
        isDisabled={isBusy}
        isPlain
      />
      <Button
        label={acceptLabel}
        accessibilityLabel={`${acceptLabel} ${subject}`}
        icon={isIconOnly ? 'check-bold' : undefined}
        isIconOnly={isIconOnly}
        isSmall
        isBusy={isBusy}
        onPress={onAccept}
      />
    </Row>
  );
}
