import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createNavigationTheme } from '@/lib/theme/createNavigationTheme';
import { useTheme } from '@/lib/theme/themeContext';
import { useIsMotionReduced } from '@/lib/theme/useIsMotionReduced';

import { linking } from './linking';
import { NotFoundScreen } from './NotFoundScreen';
import type { StackParamList } from './routes';
import { renderStackScreenLayout } from './StackScreenLayout';
import { TabNavigator } from './TabNavigator';
import { PushedCompareScreen } from '../compare/PushedCompareScreen';
import { FoodScreen } from '../food/FoodScreen';
import { FormulaScreen } from '../formulas/FormulaScreen';
import { OwnFoodScreen } from '../ownFoods/OwnFoodScreen';
import { PrivacyScreen } from '../privacy/PrivacyScreen';
import { HiddenFoodsScreen } from '../profiles/HiddenFoodsScreen';
import { ProfileEditorScreen } from '../profiles/ProfileEditorScreen';
import { ProfileScreen } from '../profiles/ProfileScreen';
import { PushedRankingScreen } from '../rankings/PushedRankingScreen';
import { RecipeScreen } from '../recipes/RecipeScreen';

// The default on phones. In a browser it takes inactive tabs out of the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackParamList>();

export function AppNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useIsMotionReduced() ? 'none' : 'slide_from_right';
  return (
    <NavigationContainer
      linking={linking}
      // Android mounts the app again after a change of font size or language.
      onReady={clearInitialURL}
      theme={navigationTheme}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Pith` }}
    >
      <Stack.Navigator
        screenLayout={renderStackScreenLayout}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Food" getComponent={() => FoodScreen} />
        <Stack.Screen name="Ranking" getComponent={() => PushedRankingScreen} />
        <Stack.Screen name="Comparison" getComponent={() => PushedCompareScreen} />
        {/* A back swipe from anywhere would compete with the sliders. */}
        <Stack.Screen
          name="Formula"
          // Another formula opens above the editor, so that it cannot discard unsaved changes.
          getId={({ params }) => params.formulaId}
          getComponent={() => FormulaScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
        <Stack.Screen
          name="NewProfile"
          getComponent={() => ProfileEditorScreen}
          options={{ title: 'New profile' }}
        />
        <Stack.Screen
          name="EditProfile"
          getComponent={() => ProfileEditorScreen}
          options={{ title: 'Edit profile' }}
        />
        <Stack.Screen
          name="HiddenFoods"
          getComponent={() => HiddenFoodsScreen}
          options={{ title: 'Hidden foods' }}
        />
        <Stack.Screen
          name="OwnFood"
          getComponent={() => OwnFoodScreen}
          options={{ title: 'My food' }}
        />
        <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen
          name="NotFound"
          getComponent={() => NotFoundScreen}
          options={{ title: 'Not found' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
