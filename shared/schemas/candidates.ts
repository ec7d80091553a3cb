import type { CandidateSummary } from './profiles';
import type { CandidateReliability } from './reliability';
import type { Shift } from './shifts';

/** A candidate in an office's search results. */
export interface CandidateListing extends CandidateSummary {
  /** The candidate's credentials cover a shift at this office. */
  isVerified: boolean;
  isFavorite: boolean;
  reliability: CandidateReliability;
}

export interface CandidateDetail extends CandidateListing {
  /** The latest shift that the candidate worked at this office. */
  lastShift: Shift | null;
}
