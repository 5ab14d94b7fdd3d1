import { t } from '@ui/shared/i18n';
import type { VenueAdminTab } from '@ui/shared/navigation/params/venueAdmin';

const TABS: VenueAdminTab[] = ['schedule', 'revenue', 'settings'];

export const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`venueAdmin.tabs.${value}`) }));
