/** Opens this app's page in the phone's settings, where a permission can be given back. */

import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => Promise<void>) | undefined = openSettings;
