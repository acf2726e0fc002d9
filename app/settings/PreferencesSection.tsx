import type { ReactNode } from 'react';

import { useSetting } from '@/hooks/useSetting';
import { ChoiceField } from '@/lib/components/settings/ChoiceField';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { BASES, getBasisLabel } from '@/lib/nutrition/basis';
import { ENERGY_UNITS } from '@/lib/nutrition/units';
import { setThemeChoice, usePreferencesStore } from '@/lib/state/preferencesStore';
import { setDefaultBasis } from '@/lib/state/settingsActions';
import { saveSetting } from '@/lib/state/userDataStore';

const THEME_SEGMENTS = [
  { value: 'system', text: 'System' },
  { value: 'dark', text: 'Dark' },
  { value: 'light', text: 'Light' },
] as const;

const CSV_SEGMENTS = [
  { value: 'comma', text: 'Commas, 9.1' },
  { value: 'semicolon', text: 'Semicolons, 9,1' },
] as const;

export function PreferencesSection(): ReactNode {
  const themeChoice = usePreferencesStore((state) => state.themeChoice);
  const defaultBasis = useSetting('defaultBasis');
  const energyUnit = useSetting('energyUnit');
  const csvFormat = useSetting('csvFormat');
  return (
    <Section title="Preferences">
      <RowGroup>
        <ChoiceField
          label="Theme"
          segments={THEME_SEGMENTS}
          value={themeChoice}
          onChange={setThemeChoice}
        />
        <ChoiceField
          label="Default basis"
          segments={BASES.map((basis) => ({
            value: basis,
            text: getBasisLabel(basis, energyUnit),
          }))}
          value={defaultBasis}
          onChange={setDefaultBasis}
        />
        <ChoiceField
          label="Energy unit"
          segments={ENERGY_UNITS.map((unit) => ({ value: unit, text: unit }))}
          value={energyUnit}
          onChange={(unit) => saveSetting('energyUnit', unit)}
        />
        <ChoiceField
          label="CSV format"
          hint="Most European spreadsheets expect semicolons and decimal commas."
          segments={CSV_SEGMENTS}
          value={csvFormat}
          onChange={(format) => saveSetting('csvFormat', format)}
        />
      </RowGroup>
    </Section>
  );
}
