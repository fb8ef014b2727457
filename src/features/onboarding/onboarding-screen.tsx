import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSettings } from '../data/use-settings';
import { SetupStep } from './setup-step';
import { WelcomeStep } from './welcome-step';

export function OnboardingScreen(): ReactNode {
  const { isOnboardingComplete } = useSettings();
  const [step, setStep] = useState<'welcome' | 'setup'>('welcome');

  if (isOnboardingComplete) {
    return <Redirect href="/" />;
  }
  if (step === 'welcome') {
    return <WelcomeStep onContinue={() => setStep('setup')} />;
  }
  return <SetupStep />;
}
