import { useTranslation } from 'react-i18next';
import type {
  CandidateProfile,
  CandidateProfileValues,
  Office,
  OfficeValues,
} from '@/shared/schemas/profiles';
import { useApiAction, type ApiAction } from './api-action';
import { useCacheUser, useUser } from './user';

function pickRequiredCandidateValues(profile: CandidateProfile): CandidateProfileValues {
  const { firstName, lastName, profession, country, region, postalCode, radius } = profile;
  return { firstName, lastName, profession, country, region, postalCode, radius };
}

function pickRequiredOfficeValues(office: Office): OfficeValues {
  const { name, contactPhone, address, city, region, country, postalCode } = office;
  return { name, contactPhone, address, city, region, country, postalCode };
}

/** Takes the changed fields. The other required fields come from the current profile, if any. */
export function useSaveCandidateProfile(): ApiAction<
  Partial<CandidateProfileValues>,
  CandidateProfile
> {
  const { t } = useTranslation();
  const cacheUser = useCacheUser();
  const currentProfile = useUser().candidateProfile;
  return useApiAction({
    request: (api, changes) =>
      api.put<CandidateProfile>('/me/candidate-profile', {
        ...(currentProfile && pickRequiredCandidateValues(currentProfile)),
        ...changes,
      }),
    successMessage: t('profiles.profileSaved'),
    onSuccess: (candidateProfile) => cacheUser({ candidateProfile }),
  });
}

/** Takes the changed fields. The other required fields come from the current office, if any. */
export function useSaveOffice(): ApiAction<Partial<OfficeValues>, Office> {
  const { t } = useTranslation();
  const cacheUser = useCacheUser();
  const currentOffice = useUser().office;
  return useApiAction({
    request: (api, changes) =>
      api.put<Office>('/me/office', {
        ...(currentOffice && pickRequiredOfficeValues(currentOffice)),
        ...changes,
      }),
    successMessage: t('profiles.officeSaved'),
    onSuccess: (office) => cacheUser({ office }),
  });
}
