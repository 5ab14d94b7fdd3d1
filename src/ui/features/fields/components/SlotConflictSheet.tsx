import type { ReactNode } from 'react';
import { useAlternativeSlots } from '@data/queries/venues';
import { formatDate } from '@domain/dates';
import { formatShortAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatSlotTime } from '@domain/slotTimes';
import {
  Button,
  ErrorBanner,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  SkeletonRows,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { formatPitchSize } from '../formatVenue';
import { useOpenCheckout } from '../hooks/useOpenCheckout';
import type { SlotHold, SlotSelection } from '../hooks/useSlotHold';

function AlternativeSlots({
  conflict,
  slotHold,
}: {
  conflict: SlotSelection;
  slotHold: SlotHold;
}): ReactNode {
  const openCheckout = useOpenCheckout();
  const { data: slots, error } = useAlternativeSlots(conflict.pitch.id, conflict.startsAt);
  if (!slots) {
    return error ? <ErrorBanner message={getErrorMessage(error)} /> : <SkeletonRows rowCount={3} />;
  }
  if (slots.length === 0) {
    return <Text color="secondaryText">{t('fields.conflict.none')}</Text>;
  }
  return (
    <Section title={t('fields.conflict.alternatives')} isMinor>
      <ListGroup>
        {slots.map(({ pitch, startsAt, price, currency }) => {
          const title = joinDetails(formatSlotTime(startsAt, conflict.timezone), pitch.name);
          return (
            <ListRow
              key={`${pitch.id}:${startsAt}`}
              title={title}
              subtitle={joinDetails(
                formatDate(startsAt, conflict.timezone),
                formatPitchSize(pitch.size),
                formatShortAmount(price, currency),
              )}
              controls={
                <Button
                  label={t('fields.conflict.book')}
                  accessibilityLabel={`${t('fields.conflict.book')} ${title}`}
                  isSmall
                  isDisabled={slotHold.pendingRequest !== undefined}
                  onPress={() => slotHold.holdSlot({ ...conflict, pitch, startsAt }, openCheckout)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function SlotConflictSheet({ slotHold }: { slotHold: SlotHold }): ReactNode {
  const { conflict, dismissConflict } = slotHold;
  return (
    <Sheet
      title={t('fields.conflict.title')}
      icon="clock-alert-outline"
      tone="warning"
      isOpen={conflict !== null}
      onClose={dismissConflict}
    >
      {conflict && (
        <>
          <Text color="secondaryText">
            {t('fields.conflict.message', {
              time: formatSlotTime(conflict.startsAt, conflict.timezone),
              pitch: conflict.pitch.name,
            })}
          </Text>
          <AlternativeSlots conflict={conflict} slotHold={slotHold} />
        </>
      )}
      <Button label={t('fields.conflict.back')} variant="secondary" onPress={dismissConflict} />
    </Sheet>
  );
}
