import type { ReactNode } from 'react';
import { useAlternativeSlots } from '@data/queries/venues';
import { formatDate } from '@domain/dates';
import { formatShortAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatSlotTime } from '@domain/slotTimes';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Section,
  SectionPlaceholder,
  Sheet,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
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
  const slotsQuery = useAlternativeSlots(conflict.pitch.id, conflict.startsAt);
  const slots = slotsQuery.data;
  if (!slots) {
    return <SectionPlaceholder query={slotsQuery} />;
  }
  if (slots.length === 0) {
    return (
      <Banner icon="calendar-remove-outline" tone="neutral" message={t('fields.conflict.none')} />
    );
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
