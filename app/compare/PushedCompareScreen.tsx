import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinkedView } from '@/hooks/useLinkedView';
import { AppText } from '@/lib/components/ui/AppText';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { formatCompareParams } from '@/lib/nutrition/compare/compareParams';
import { readCompareLink } from '@/lib/state/compareStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { TOUCH_TARGET } from '@/lib/theme/tokens';

import { CompareContent } from './CompareContent';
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
        onChange={setView}
        renderTitle={(subtitle, buttons) => (
          <View style={styles.header}>
            <AppText tone="muted" style={layoutStyles.fill}>
              {subtitle}
            </AppText>
            {buttons}
          </View>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
