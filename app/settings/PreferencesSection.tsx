import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useHomeTables } from '@/hooks/useHomeTables';
import { useSetting } from '@/hooks/useSetting';
import { ChoiceField } from '@/lib/components/settings/ChoiceField';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { BASES, getBasisLabel } from '@/lib/nutrition/basis';
import { COUNTRIES } from '@/lib/nutrition/table';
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

const COUNTRY_SEGMENTS = [
  { value: 'US', text: 'United States' },
  { value: 'KR', text: 'Korea' },
] as const;

export function PreferencesSection(): ReactNode {
  const themeChoice = usePreferencesStore((state) => state.themeChoice);
  const defaultBasis = useSetting('defaultBasis');
  const energyUnit = useSetting('energyUnit');
  const csvFormat = useSetting('csvFormat');
  const { tables } = useCatalog();
  const { country } = useHomeTables();
  const hasAllCountries = COUNTRIES.every((code) => tables.some((table) => table.country === code));
  return (
    <Section title="Preferences">
      <RowGroup>
        <ChoiceField
          label="Theme"
          segments={THEME_SEGMENTS}
          value={themeChoice}
          onChange={setThemeChoice}
        />
        {hasAllCountries && (
          <ChoiceField
            label="Home tables"
            hint="Everyday foods come from this country’s tables."
            segments={COUNTRY_SEGMENTS}
            value={country}
            onChange={(code) => saveSetting('homeCountry', code)}
          />
        )}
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
