import type { OfficeBooking } from '@/shared/schemas/shifts';

function removeFreeText(booking: OfficeBooking): OfficeBooking {
  const { candidate, timeEntry } = booking;
  return {
    ...booking,
    candidate: candidate && { ...candidate, introduction: '' },
    timeEntry: timeEntry && {
      ...timeEntry,
      reason: null,
      clockOutReason: null,
      editReason: null,
      disputeReason: null,
      disputeReply: null,
      resolutionNote: null,
    },
  };
}

/**
 * A JSON.stringify replacer for an office's shifts. It removes the candidate's contact details,
 * credentials and reliability, and the free text by and about the candidate.
 */
export function redactCandidateData(key: string, value: unknown): unknown {
  if (key === 'candidateDetails') return null;
  return key === 'booking' && value ? removeFreeText(value as OfficeBooking) : value;
}
