export interface CandidateReliability {
  /** True with too few shifts for the counts to be meaningful. */
  isNew: boolean;
  workedShiftCount: number;
  lateCancellationCount: number;
  noShowCount: number;
}

export interface OfficeReliability {
  /** True with too few shifts for the counts to be meaningful. */
  isNew: boolean;
  completedShiftCount: number;
  lateCancellationCount: number;
  /** From submission to approval. Null before the first approval. */
  medianApprovalMinutes: number | null;
}
