import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { User } from '@/shared/schemas/auth';
import type {
  CandidateProfile,
  CandidateProfileValues,
  Office,
  OfficeValues,
} from '@/shared/schemas/profiles';
import { useApiAction, type ApiAction } from './api-action';
import { useUser } from './user';

function updateCachedUser(queryClient: QueryClient, changes: Partial<User>): void {
  queryClient.setQueryData<User>(['/me'], (user) => user && { ...user, ...changes });
}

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
  const queryClient = useQueryClient();
  const currentProfile = useUser().candidateProfile;
  return useApiAction({
    request: (api, changes) =>
      api.put<CandidateProfile>('/me/candidate-profile', {
        ...(currentProfile && pickRequiredCandidateValues(currentProfile)),
        ...changes,
      }),
    successMessage: t('profiles.profileSaved'),
    onSuccess: (candidateProfile) => updateCachedUser(queryClient, { candidateProfile }),
  });
}

/** Takes the changed fields. The other required fields come from the current office, if any. */
export function useSaveOffice(): ApiAction<Partial<OfficeValues>, Office> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const currentOffice = useUser().office;
  return useApiAction({
    request: (api, changes) =>
      api.put<Office>('/me/office', {
        ...(currentOffice && pickRequiredOfficeValues(currentOffice)),
        ...changes,
      }),
    successMessage: t('profiles.officeSaved'),
    onSuccess: (office) => updateCachedUser(queryClient, { office }),
  });
}
