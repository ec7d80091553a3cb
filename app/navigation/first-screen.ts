import { useContext } from 'react';
import { UserContext } from '@/hooks/user';
import type { User } from '@/shared/schemas/auth';

type FirstScreenName =
  | 'Welcome'
  | 'CandidateOnboarding'
  | 'OfficeOnboarding'
  | 'CandidateTabs'
  | 'OfficeTabs'
  | 'CoordinatorTabs';

export function getFirstScreenName(user: User | null): FirstScreenName {
  switch (user?.role) {
    case undefined:
      return 'Welcome';
    case 'candidate':
      return user.candidateProfile ? 'CandidateTabs' : 'CandidateOnboarding';
    case 'office':
      return user.office ? 'OfficeTabs' : 'OfficeOnboarding';
    case 'coordinator':
      return 'CoordinatorTabs';
  }
}

/** Creates the `if` hook of a screen group that exists for users who start on one of `names`. */
export function createGroupCondition(...names: FirstScreenName[]): () => boolean {
  return function useIsGroupActive() {
    return names.includes(getFirstScreenName(useContext(UserContext)));
  };
}
