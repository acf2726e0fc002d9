import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { renderTabScreenLayout } from './TabScreenLayout';
import { CompareScreen } from '../compare/CompareScreen';
import { FormulasScreen } from '../formulas/FormulasScreen';
import { RankingsScreen } from '../rankings/RankingsScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ServicesGate } from '../startup/ServicesGate';

const Tab = createBottomTabNavigator<TabParamList>();

/** Back returns to the previous tab. Android visits each tab once; a browser retraces every switch. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      // The bar precedes the screens in focus order, so that a long list does not bury it.
      layout={({ state, navigation, children }) => (
        <View style={styles.reversedColumn}>
          <ServicesGate>
            <TabBar state={state} navigation={navigation} />
          </ServicesGate>
          {children}
        </View>
      )}
      tabBar={() => null}
      screenLayout={renderTabScreenLayout}
      // With `freezeOnBlur`, two quick switches can leave the wrong tab in view on a phone.
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Rankings" component={RankingsScreen} />
      <Tab.Screen name="Compare" getComponent={() => CompareScreen} />
      <Tab.Screen name="Formulas" getComponent={() => FormulasScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ reversedColumn: { flex: 1, flexDirection: 'column-reverse' } });
