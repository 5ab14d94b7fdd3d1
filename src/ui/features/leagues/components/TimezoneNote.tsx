import type { ReactNode } from 'react';
import { getTimezoneCity, hasDeviceUtcOffset } from '@domain/dates';
import { Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

/** Names the time zone of a list's kick-off times if it differs from the device's. */
export function TimezoneNote({
  fixture,
}: {
  fixture: { startsAt: string; timezone: string } | undefined;
}): ReactNode {
  if (!fixture || hasDeviceUtcOffset(fixture.startsAt, fixture.timezone)) {
    return null;
  }
  return (
    <Text variant="caption" color="secondaryText">
      {t('leagues.calendar.timezone', { city: getTimezoneCity(fixture.timezone) })}
    </Text>
  );
}
