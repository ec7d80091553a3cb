import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { HomeLocationFields } from '@/components/profiles/HomeLocationFields';
import { IdentityFields } from '@/components/profiles/IdentityFields';
import { RadiusField } from '@/components/profiles/RadiusField';
import { useApiForm } from '@/hooks/api-form';
import { useGeocodeLocation } from '@/hooks/geo';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { getDeviceCountry } from '@/lib/i18n/device-country';
import { DISTANCE_UNIT_BY_COUNTRY } from '@/shared/rules/country';
import { locationSchema, type GeocodedLocation } from '@/shared/schemas/geo';
import { candidateIdentitySchema } from '@/shared/schemas/profiles';

const DEFAULT_RADIUS = 25;

/**
 * Saving the profile unmounts this screen and registers the candidate's screens.
 * The returned function opens Credentials above the tabs after that change of navigation state.
 */
function useOpenCredentialsAfterOnboarding(): () => void {
  const container = useContext(NavigationContainerRefContext);
  return () => {
    const unsubscribe = container?.addListener('state', () => {
      unsubscribe?.();
      container.navigate('Credentials');
    });
  };
}

export function CandidateOnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveCandidateProfile();
  const openCredentials = useOpenCredentialsAfterOnboarding();
  const [stepIndex, setStepIndex] = useState(0);
  const [home, setHome] = useState<GeocodedLocation>();
  const stepProps = { stepIndex, stepCount: 3, onStepIndexChange: setStepIndex };

  const identityForm = useApiForm({
    schema: candidateIdentitySchema,
    defaultValues: { firstName: '', lastName: '', phone: '' },
    action: { run: () => setStepIndex(1), isPending: false },
  });
  const homeForm = useApiForm({
    schema: locationSchema,
    defaultValues: { country: getDeviceCountry(), region: '', postalCode: '', city: '' },
    action: useGeocodeLocation(),
    onSuccess: (location) => {
      setHome(location);
      setStepIndex(2);
    },
  });
  const radiusForm = useForm({ defaultValues: { radius: DEFAULT_RADIUS } });

  function createProfile(): void {
    saveProfile.run(
      { ...identityForm.getValues(), ...homeForm.getValues(), ...radiusForm.getValues() },
      { onSuccess: openCredentials },
    );
  }

  if (stepIndex === 0) {
    return (
      <OnboardingStep
        {...stepProps}
        heading={t('profiles.identity.heading')}
        body={t('profiles.identity.body')}
        onSubmit={identityForm.submit}
      >
        <IdentityFields control={identityForm.control} />
      </OnboardingStep>
    );
  }
  if (stepIndex === 1 || !home) {
    return (
      <OnboardingStep
        {...stepProps}
        heading={t('profiles.home.heading')}
        body={t('profiles.home.body')}
        isSubmitting={homeForm.isPending}
        onSubmit={homeForm.submit}
      >
        <HomeLocationFields form={homeForm} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      {...stepProps}
      heading={t('profiles.radius.heading')}
      body={t('profiles.radius.body')}
      submitLabel={t('profiles.radius.finish')}
      isSubmitting={saveProfile.isPending}
      onSubmit={createProfile}
    >
      <RadiusField
        control={radiusForm.control}
        unit={DISTANCE_UNIT_BY_COUNTRY[homeForm.getValues('country')]}
        home={home}
      />
    </OnboardingStep>
  );
}
