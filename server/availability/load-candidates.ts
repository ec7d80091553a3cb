import { and, desc, eq, inArray } from 'drizzle-orm';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Database } from '@/server/core/database';
import { getDateInZone } from '@/server/core/time-zone';
import { findVerifiedCandidateIds } from '@/server/credentials/check-credentials';
import { serializeCandidateSummary } from '@/server/profiles/serialize-candidate';
import {
  getCandidateReliability,
  loadCandidateReliabilities,
} from '@/server/reliability/load-candidate-reliability';
import { serializeShift } from '@/server/shifts/serialize-shift';
import type { CandidateDetail, CandidateListing } from '@/shared/schemas/candidates';
import {
  assertCandidateVisible,
  buildFavoriteCondition,
  buildNameFormatSql,
} from './candidate-visibility';

/** `isVerified` holds for a shift on `date`. The caller checks that the office may see the candidates. */
export async function loadCandidateListings(
  db: Database,
  office: OfficeRow,
  candidateIds: string[],
  date: string,
): Promise<CandidateListing[]> {
  const rows = await db
    .select({
      candidate: candidateProfiles,
      nameFormat: buildNameFormatSql(office.id),
      isFavorite: buildFavoriteCondition(office.id).mapWith(Boolean),
    })
    .from(candidateProfiles)
    .where(inArray(candidateProfiles.userId, candidateIds));
  const candidates = rows.map(({ candidate }) => candidate);
  const verifiedIds = await findVerifiedCandidateIds(db, candidates, office, date);
  const reliabilities = await loadCandidateReliabilities(db, candidateIds);

  return rows.map(({ candidate, nameFormat, isFavorite }) => ({
    ...serializeCandidateSummary(candidate, office, nameFormat),
    isFavorite,
    isVerified: verifiedIds.has(candidate.userId),
    reliability: getCandidateReliability(reliabilities, candidate.userId),
  }));
}

/** In the order of `candidateIds`. The caller checks that the office may see the candidates. */
export async function loadCandidateDetails(
  { db, clock }: Context,
  office: OfficeRow,
  candidateIds: string[],
): Promise<CandidateDetail[]> {
  const today = getDateInZone(clock.now(), office.timezone);
  const listings = await loadCandidateListings(db, office, candidateIds, today);
  const lastShifts = await db
    .selectDistinctOn([shifts.candidateId])
    .from(shifts)
    .where(
      and(
        eq(shifts.officeId, office.id),
        eq(shifts.status, 'completed'),
        inArray(shifts.candidateId, candidateIds),
      ),
    )
    .orderBy(shifts.candidateId, desc(shifts.startsAt));

  return listings
    .sort((first, second) => candidateIds.indexOf(first.id) - candidateIds.indexOf(second.id))
    .map((listing) => {
      const shift = lastShifts.find(({ candidateId }) => candidateId === listing.id);
      return { ...listing, lastShift: shift ? serializeShift({ shift, office }) : null };
    });
}

export async function loadVisibleCandidate(
  context: Context,
  office: OfficeRow,
  candidateId: string,
): Promise<CandidateDetail> {
  await assertCandidateVisible(context.db, office, candidateId);
  return loadCandidateDetails(context, office, [candidateId]).then(getSingleRow);
}
