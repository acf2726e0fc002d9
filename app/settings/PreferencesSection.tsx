import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useHomeTables } from '@/hooks/useHomeTables';
import { useSetting } from '@/hooks/useSetting';
import { ChoiceField } from '@/lib/components/settings/ChoiceField';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { BASES, getBasisLabel } from '@/lib/nutrition/basis';
import { COUNTRIES } from '@/lib/nutrition/table';
import { setThemeChoice, usePreferencesStore } from '@/lib/state/preferencesStore';
import { setDefaultBasis } from '@/lib/state/settingsActions';
import { saveSetting } from '@/lib/state/userDataStore';
import { SETTINGS } from '@/lib/user/settings';

export function PreferencesSection(): ReactNode {
  const themeChoice = usePreferencesStore((state) => state.themeChoice);
  const defaultBasis = useSetting('defaultBasis');
  const energyUnit = useSetting('energyUnit');
  const csvFormat = useSetting('csvFormat');
  const { tables } = useCatalog();
  const { country } = useHomeTables();
  const hasAllCountries = COUNTRIES.every((code) => tables.some((table) => table.country === code));
  const basisOptions = BASES.map((value) => ({ value, text: getBasisLabel(value, energyUnit) }));
  return (
    <Section title="Preferences">
      <RowGroup>
        <ChoiceField
          isInline
          icon="contrast-outline"
          setting={SETTINGS.theme}
          value={themeChoice}
          onChange={setThemeChoice}
        />
        <ChoiceField
          isInline
          icon="flash-outline"
          setting={SETTINGS.energyUnit}
          value={energyUnit}
          onChange={(unit) => saveSetting('energyUnit', unit)}
        />
        <ChoiceField
          icon="scale-outline"
          setting={{ ...SETTINGS.defaultBasis, options: basisOptions }}
          value={defaultBasis}
          onChange={setDefaultBasis}
        />
        {hasAllCountries && (
          <ChoiceField
            icon="home-outline"
            setting={SETTINGS.homeCountry}
            hint="Where your everyday foods come from"
            value={country}
            onChange={(code) => saveSetting('homeCountry', code)}
          />
        )}
        <ChoiceField
          icon="grid-outline"
          setting={SETTINGS.csvFormat}
          hint="Most European spreadsheets expect semicolons"
          value={csvFormat}
          onChange={(format) => saveSetting('csvFormat', format)}
        />
      </RowGroup>
    </Section>
  );
}
