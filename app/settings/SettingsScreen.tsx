import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { DisclaimerPanel } from '@/lib/components/common/DisclaimerPanel';
import { DataSources } from '@/lib/components/settings/DataSources';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TabTitle } from '@/lib/components/ui/TabTitle';

import { BackupSection } from './BackupSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactNode {
  const { repository } = useCatalog();
  return (
    <ScreenFrame>
      <ScrollColumn>
        <TabTitle title="Settings" subtitle="No account, no network, no tracking" />
        <PreferencesSection />
        <BackupSection />
        <DataSources details={repository.getDetails()} />
        <Section title="Disclaimer" footnote={`Pith ${Constants.expoConfig?.version ?? ''}`}>
          <DisclaimerPanel />
        </Section>
      </ScrollColumn>
    </ScreenFrame>
  );
}
