import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { DisclaimerPanel } from '@/lib/components/common/DisclaimerPanel';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TabTitle } from '@/lib/components/ui/TabTitle';

import { BackupSection } from './BackupSection';
import { FoodDataSection } from './FoodDataSection';
import { PreferencesSection } from './PreferencesSection';
import { PrivacyRow } from '../privacy/PrivacyRow';
import { ProfileSection } from '../profiles/ProfileSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenFrame>
      <ScrollColumn>
        <TabTitle title="Settings" subtitle="No account, no network, no tracking" />
        <ProfileSection />
        <PreferencesSection />
        <BackupSection />
        <FoodDataSection />
        <Section title="Disclaimer">
          <DisclaimerPanel />
        </Section>
        <Section title="About">
          <RowGroup>
            <PrivacyRow />
            <ListRow
              icon="apps-outline"
              title="App version"
              value={Constants.expoConfig?.version}
            />
          </RowGroup>
        </Section>
      </ScrollColumn>
    </ScreenFrame>
  );
}
