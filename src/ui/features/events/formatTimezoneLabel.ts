import { getTimezoneCity, hasDeviceUtcOffset, type Instant } from '@domain/dates';
import { t } from '@ui/shared/i18n';

/** Returns "London time", unless the device's clock shows the same time. */
export function formatTimezoneLabel(instant: Instant, timezone: string): string | undefined {
  return hasDeviceUtcOffset(instant, timezone)
    ? undefined
    : t('events.timezone', { city: getTimezoneCity(timezone) });
}
