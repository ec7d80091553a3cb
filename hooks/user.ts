import { useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { DistanceUnit } from '@/shared/enums';
import { DISTANCE_UNIT_BY_COUNTRY } from '@/shared/rules/country';
import type { User } from '@/shared/schemas/auth';
import type { CandidateProfile, Office } from '@/shared/schemas/profiles';

/** Null while signed out. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

/** For screens that only an onboarded candidate reaches. */
export function useCandidateProfile(): CandidateProfile {
  const { candidateProfile, role } = useUser();
  if (!candidateProfile) throw new Error(`candidateProfile is null for a user with role ${role}`);
  return candidateProfile;
}

/** For screens that only an onboarded office reaches. */
export function useOffice(): Office {
  const { office, role } = useUser();
  if (!office) throw new Error(`office is null for a user with role ${role}`);
  return office;
}

/** A coordinator has no country, and reads kilometers. */
export function useDistanceUnit(): DistanceUnit {
  const { candidateProfile, office } = useUser();
  return DISTANCE_UNIT_BY_COUNTRY[(candidateProfile ?? office)?.country ?? 'CA'];
}

/** Returns a function that merges `changes` into the cached user. */
export function useCacheUser(): (changes: Partial<User>) => void {
  const queryClient = useQueryClient();
  return (changes) => {
    queryClient.setQueryData<User>(['/me'], (user) => user && { ...user, ...changes });
  };
}
