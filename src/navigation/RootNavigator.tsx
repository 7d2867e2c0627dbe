import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { DARK_COLORS } from '../constants/colors';
import { useAppSelector } from '../hooks/useAppStore';
import { useColors } from '../hooks/useTheme';
import { MealDetailScreen } from '../screens/meals/MealDetailScreen';
import { MealFormScreen } from '../screens/meals/MealFormScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PlannedMealDetailScreen } from '../screens/plan/PlannedMealDetailScreen';
import { TargetHistoryScreen } from '../screens/progress/TargetHistoryScreen';
import { WeighInHistoryScreen } from '../screens/progress/WeighInHistoryScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SessionDetailScreen } from '../screens/train/SessionDetailScreen';
import { SessionHistoryScreen } from '../screens/train/SessionHistoryScreen';
import { WizardScreen } from '../screens/wizard/WizardScreen';
import { selectIsOnboarded } from '../store/profile/profileSlice';
import type { RootState } from '../store/rootReducer';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const OPEN_WIZARD_STATE = { routes: [{ name: 'Tabs' }, { name: 'Wizard' }] };

function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: { ...DefaultTheme.colors, background: colors.screenBackground },
    }),
    [colors],
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  // Read without a subscription, since `initialState` applies only to the first render.
  const wasWizardOpen = useStore<RootState>().getState().wizard.isOpen;

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={isOnboarded && wasWizardOpen ? OPEN_WIZARD_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Wizard" component={WizardScreen} />
            <Stack.Screen name="MealDetail" component={MealDetailScreen} />
            <Stack.Screen name="PlannedMealDetail" component={PlannedMealDetailScreen} />
            <Stack.Screen name="MealForm" component={MealFormScreen} />
            <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="WeighInHistory" component={WeighInHistoryScreen} />
            <Stack.Screen name="TargetHistory" component={TargetHistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
