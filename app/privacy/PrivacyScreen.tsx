import type { ReactNode } from 'react';

import { AppText } from '@/lib/components/ui/AppText';
import { Panel } from '@/lib/components/ui/Panel';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { Section } from '@/lib/components/ui/Section';
import { TitleBar } from '@/lib/components/ui/TitleBar';

import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacyPolicy';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PrivacyScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Privacy policy" onBack={goBack} />
      <ScrollColumn tabIndex={0}>
        <AppText variant="heading" tone="strong">
          {PRIVACY_SUMMARY}
        </AppText>
        {PRIVACY_SECTIONS.map(({ title, text }) => (
          <Section key={title} title={title}>
            <Panel>
              <AppText>{text}</AppText>
            </Panel>
          </Section>
        ))}
      </ScrollColumn>
    </ScreenFrame>
  );
}
