import type { AccountRouteParams } from '@ui/shared/navigation/params/account';
import type { RouteTable } from '@ui/shared/navigation/types';
import { DataCreditsScreen } from './screens/DataCreditsScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const accountRoutes: RouteTable<AccountRouteParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  EditProfile: { component: EditProfileScreen, path: 'settings/profile', isModal: true },
  DataCredits: { component: DataCreditsScreen, path: 'settings/credits' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
