import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { CoordinatesPicker } from '@/components/profiles/CoordinatesPicker';
import { OfficeAddressFields } from '@/components/profiles/OfficeAddressFields';
import { OfficeContactFields } from '@/components/profiles/OfficeContactFields';
import { Button } from '@/components/ui/Button';
import { useApiForm } from '@/hooks/api-form';
import { useGeocodeLocation } from '@/hooks/geo';
import { useSaveOffice } from '@/hooks/profiles';
import { getDeviceCountry } from '@/lib/i18n/device-country';
import type { Coordinates } from '@/shared/rules/distance';
import { officeAddressSchema, officeContactSchema } from '@/shared/schemas/profiles';

export function OfficeOnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const saveOffice = useSaveOffice();
  const [stepIndex, setStepIndex] = useState(0);
  const [geocodedCoordinates, setGeocodedCoordinates] = useState<Coordinates>();
  const [pickedCoordinates, setPickedCoordinates] = useState<Coordinates>();
  const stepProps = { stepIndex, stepCount: 3, onStepIndexChange: setStepIndex };

  const contactForm = useApiForm({
    schema: officeContactSchema,
    defaultValues: { name: '', contactPhone: '' },
    action: { run: () => setStepIndex(1), isPending: false },
  });
  const addressForm = useApiForm({
    schema: officeAddressSchema,
    defaultValues: {
      country: getDeviceCountry(),
      region: '',
      postalCode: '',
      city: '',
      address: '',
    },
    action: useGeocodeLocation(),
    onSuccess: (location) => {
      setGeocodedCoordinates(location);
      setPickedCoordinates(undefined);
      setStepIndex(2);
    },
  });

  function createOffice(coordinates?: Coordinates): void {
    if (saveOffice.isPending) return;
    saveOffice.run({ ...contactForm.getValues(), ...addressForm.getValues(), coordinates });
  }

  if (stepIndex === 0) {
    return (
      <OnboardingStep
        {...stepProps}
        heading={t('profiles.contact.heading')}
        body={t('profiles.contact.body')}
        onSubmit={contactForm.submit}
      >
        <OfficeContactFields control={contactForm.control} />
      </OnboardingStep>
    );
  }
  if (stepIndex === 1 || !geocodedCoordinates) {
    return (
      <OnboardingStep
        {...stepProps}
        heading={t('profiles.address.heading')}
        body={t('profiles.address.body')}
        isSubmitting={addressForm.isPending}
        onSubmit={addressForm.submit}
      >
        <OfficeAddressFields form={addressForm} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      {...stepProps}
      heading={t('profiles.coordinates.heading')}
      body={t('profiles.coordinates.body')}
      submitLabel={t('profiles.coordinates.confirm')}
      isSubmitting={saveOffice.isPending}
      // The geocoded coordinates are a postal centroid, which is rarely near the office.
      isSubmitDisabled={!pickedCoordinates}
      onSubmit={() => createOffice(pickedCoordinates)}
      secondaryAction={
        <Button
          variant="text"
          label={t('profiles.coordinates.postpone')}
          onPress={() => createOffice()}
        />
      }
    >
      <CoordinatesPicker
        office={addressForm.getValues()}
        initialCoordinates={geocodedCoordinates}
        value={pickedCoordinates}
        onChange={setPickedCoordinates}
      />
    </OnboardingStep>
  );
}
