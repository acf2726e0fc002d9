import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { SETTINGS, type SettingValues } from '@/lib/user/settings';

import { showWriteFailure } from './toastStore';

const THEME_KEY = 'pith.theme';
const DISCLAIMER_KEY = 'pith.disclaimerAcceptedAt';

export type ThemeChoice = SettingValues['theme'];

/** What the first frame needs, kept in AsyncStorage so that it does not wait for SQLite. */
interface PreferencesState {
  isLoaded: boolean;
  themeChoice: ThemeChoice;
  disclaimerAcceptedAt: string | null;
}

export const usePreferencesStore = create<PreferencesState>(() => ({
  isLoaded: false,
  themeChoice: SETTINGS.theme.defaultValue,
  disclaimerAcceptedAt: null,
}));

/** An unreadable preference takes its default. */
export async function loadPreferences(): Promise<void> {
  const [theme, disclaimerAcceptedAt] = await Promise.all(
    [THEME_KEY, DISCLAIMER_KEY].map((key) => AsyncStorage.getItem(key).catch(() => null))
  );
  const themeChoice = SETTINGS.theme.schema.safeParse(theme).data ?? SETTINGS.theme.defaultValue;
  usePreferencesStore.setState({ isLoaded: true, themeChoice, disclaimerAcceptedAt });
}

export function setThemeChoice(themeChoice: ThemeChoice): void {
  usePreferencesStore.setState({ themeChoice });
  AsyncStorage.setItem(THEME_KEY, themeChoice).catch(showWriteFailure);
}

export function acceptDisclaimer(): void {
  const disclaimerAcceptedAt = new Date().toISOString();
  usePreferencesStore.setState({ disclaimerAcceptedAt });
  AsyncStorage.setItem(DISCLAIMER_KEY, disclaimerAcceptedAt).catch(showWriteFailure);
}
