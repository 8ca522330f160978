import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSnapshot } from '../context/SnapshotContext';
import { ActivityPage } from '../pages/ActivityPage';
import { AppPickerPage } from '../pages/AppPickerPage';
import { BlockedPeriodFormPage } from '../pages/BlockedPeriodFormPage';
import { BreathworkPage } from '../pages/BreathworkPage';
import { ConversionRateSheet } from '../pages/ConversionRateSheet';
import { DailyLimitSheet } from '../pages/DailyLimitSheet';
import { DiagnosticsPage } from '../pages/DiagnosticsPage';
import { GoalsSheet } from '../pages/GoalsSheet';
import { HeldChangeSheet } from '../pages/HeldChangeSheet';
import { LimitsPage } from '../pages/LimitsPage';
import { OnboardingPage } from '../pages/OnboardingPage';
import { PaywallPage } from '../pages/PaywallPage';
import { PrivacyPage } from '../pages/PrivacyPage';
import { RuleFormPage } from '../pages/RuleFormPage';
import { SelectionPickerPage } from '../pages/SelectionPickerPage';
import { SettingsPage } from '../pages/SettingsPage';
import { SourceDetailPage } from '../pages/SourceDetailPage';
import { SourceGoalSheet } from '../pages/SourceGoalSheet';
import { StrictModeSheet } from '../pages/StrictModeSheet';
import { UnlockSheet } from '../pages/UnlockSheet';
import { useColors, useIsDark } from '../styles/useTheme';
import { createSheetOptions, MODAL_OPTIONS, PAGE_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createStackNavigator();

export function RootNavigator() {
  const { onboardingDone } = useSnapshot().profile;
  return <RootStack isOnboarded={onboardingDone} />;
}

const RootStack = memo(function RootStack({ isOnboarded }) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigationRef, isReady);
  const colors = useColors();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={theme} ref={navigationRef} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ ...PAGE_OPTIONS, ...(isMotionReduced && { animation: 'none' }) }}
      >
        <Stack.Screen name="Main" component={isOnboarded ? TabNavigator : OnboardingPage} />
        {/* Health Connect's permission prompt links here, also during onboarding. */}
        <Stack.Screen name="Privacy" component={PrivacyPage} />
        {/* The swipe area overlaps iOS's app list, and a swipe would discard the draft. */}
        <Stack.Screen
          name="SelectionPicker"
          component={SelectionPickerPage}
          options={{ ...MODAL_OPTIONS, gestureEnabled: false }}
        />
        {isOnboarded && (
          <>
            <Stack.Screen name="Activity" component={ActivityPage} />
            <Stack.Screen name="AppPicker" component={AppPickerPage} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsPage} />
            <Stack.Screen name="Limits" component={LimitsPage} />
            <Stack.Screen name="Settings" component={SettingsPage} />
            <Stack.Screen name="SourceDetail" component={SourceDetailPage} />
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen name="BlockedPeriodForm" component={BlockedPeriodFormPage} />
              <Stack.Screen name="Breathwork" component={BreathworkPage} />
              <Stack.Screen name="Paywall" component={PaywallPage} />
              <Stack.Screen name="RuleForm" component={RuleFormPage} />
            </Stack.Group>
            <Stack.Group screenOptions={createSheetOptions(colors.scrim)}>
              <Stack.Screen name="Unlock" component={UnlockSheet} />
              <Stack.Screen name="SourceGoal" component={SourceGoalSheet} />
              <Stack.Screen name="Goals" component={GoalsSheet} />
              <Stack.Screen name="ConversionRate" component={ConversionRateSheet} />
              <Stack.Screen name="DailyLimit" component={DailyLimitSheet} />
              <Stack.Screen name="StrictMode" component={StrictModeSheet} />
              <Stack.Screen name="HeldChange" component={HeldChangeSheet} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});

function useNavigationTheme() {
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { background, surface, text, border, accentText } = useColors();
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: surface, text, border, primary: accentText },
  };
}
