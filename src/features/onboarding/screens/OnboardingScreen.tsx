import type { ReactElement } from 'react';

import type { PermissionName } from '@/adapters';
import { AppText, Button, FieldError, LanguagePicker, useAsyncAction } from '@/components/ui';
import { useAppServices } from '@/context';
import { PERMISSION_NAMES } from '@/features/permissions';
import { COMMON_STRINGS, useLanguage } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { OnboardingPage } from '../components/OnboardingPage';
import { ONBOARDING_STRINGS } from '../strings';

/** One step of the first launch. Storing the completion flag makes the navigator show Home. */
export function OnboardingScreen({
  navigation,
  route,
}: RootScreenProps<'Onboarding'>): ReactElement {
  const { permissions, preferences } = useAppServices();
  const language = useLanguage();
  const strings = ONBOARDING_STRINGS[language];
  const permissionName = route.params && PERMISSION_NAMES[route.params.permissionIndex];

  const completion = useAsyncAction('completeStep', async (requestedName?: PermissionName) => {
    if (requestedName) await permissions.requestPermission(requestedName);
    const nextIndex = route.params ? route.params.permissionIndex + 1 : 0;
    if (nextIndex < PERMISSION_NAMES.length) {
      navigation.navigate('Onboarding', { permissionIndex: nextIndex });
    } else {
      await preferences.updatePreferences({ hasCompletedOnboarding: true });
    }
  });

  if (!permissionName) {
    return (
      <OnboardingPage
        stepName="welcome"
        title={strings.welcomeTitle}
        message={strings.welcomeMessage}
      >
        <LanguagePicker />
        <Button label={strings.getStarted} onPress={completion.runAction} />
      </OnboardingPage>
    );
  }

  const { title, purpose, note } = strings.permissions[permissionName];
  return (
    <OnboardingPage stepName={permissionName} title={title} message={purpose}>
      <AppText variant="caption" color="secondaryText" isCentered>
        {note}
      </AppText>
      {completion.hasFailed && <FieldError message={COMMON_STRINGS[language].settingNotSaved} />}
      <Button label={strings.allow} onPress={() => completion.runAction(permissionName)} />
      <Button variant="outlined" label={strings.skip} onPress={completion.runAction} />
    </OnboardingPage>
  );
}
