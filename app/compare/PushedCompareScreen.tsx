import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinkedView } from '@/hooks/useLinkedView';
import { AppText } from '@/lib/components/ui/AppText';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { formatCompareParams } from '@/lib/nutrition/compare/compareView';
import { readCompareLink } from '@/lib/state/compareStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { COMPARE_SUBTITLE, CompareContent } from './CompareContent';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A comparison above another screen. Its view is independent of the tab's. */
export function PushedCompareScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  const [view, setView] = useLinkedView(readCompareLink, formatCompareParams);

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Compare" onBack={goBack} />
      <CompareContent
        view={view}
        onChange={(changes) => setView((current) => ({ ...current, ...changes }))}
        renderHeader={(exportButtons) => (
          <View style={styles.header}>
            <AppText tone="muted" style={layoutStyles.fill}>
              {COMPARE_SUBTITLE}
            </AppText>
            {exportButtons}
          </View>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
