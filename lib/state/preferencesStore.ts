import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { parseOption } from '@/lib/nutrition/linkParams';

import { showWriteFailure } from './toastStore';

const THEME_KEY = 'pith.theme';
const DISCLAIMER_KEY = 'pith.disclaimerAcceptedAt';
const THEME_CHOICES = ['system', 'dark', 'light'] as const;

export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** What the first frame needs, kept in AsyncStorage so that it does not wait for SQLite. */
interface PreferencesState {
  isLoaded: boolean;
  themeChoice: ThemeChoice;
  disclaimerAcceptedAt: string | null;
}

export const usePreferencesStore = create<PreferencesState>(() => ({
  isLoaded: false,
  themeChoice: 'system',
  disclaimerAcceptedAt: null,
}));

/** An unreadable preference takes its default. */
export async function loadPreferences(): Promise<void> {
  const [theme, disclaimerAcceptedAt] = await Promise.all(
    [THEME_KEY, DISCLAIMER_KEY].map((key) => AsyncStorage.getItem(key).catch(() => null))
  );
  const themeChoice = parseOption(theme ?? '', THEME_CHOICES) ?? 'system';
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
