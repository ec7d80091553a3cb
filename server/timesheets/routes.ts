import { Router } from 'express';
import {
  requireCandidate,
  requireCoordinator,
  requireOffice,
  requireUser,
} from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { getExportFileName } from '@/shared/rules/timesheet-export';
import { idParamsSchema } from '@/shared/schemas/common';
import {
  approvalSchema,
  bulkApprovalSchema,
  disputeReplySchema,
  disputeSchema,
  exportRangeSchema,
  resolutionSchema,
  timeEntryQuerySchema,
} from '@/shared/schemas/time-entries';
import { approveTimeEntry, approveUnflaggedTimeEntries } from './approve-time-entries';
import { disputeTimeEntry, replyToDispute } from './dispute-time-entry';
import { exportTimesheets } from './export-timesheets';
import { listDisputes, listTimesheets } from './list-timesheets';
import { resolveDispute } from './resolve-dispute';
import { serializeTimesheet } from './serialize-timesheet';
import { buildVisibilityCondition, loadTimesheet } from './timesheet-query';

export function createTimesheetRouter(context: Context): Router {
  const router = Router();

  router.get('/time-entries', async (request, response) => {
    const viewer = await requireUser(context, request);
    const query = timeEntryQuerySchema.parse(request.query);
    const { status: statuses = ['disputed'], cursor } = query;
    response.json(
      viewer.user.role === 'coordinator' && statuses.every((status) => status === 'disputed')
        ? await listDisputes(context, cursor)
        : await listTimesheets(context, viewer, query),
    );
  });

  router.get('/time-entries/export', async (request, response) => {
    const viewer = await requireUser(context, request, ['candidate', 'office']);
    const range = exportRangeSchema.parse(request.query);
    const csv = await exportTimesheets(context, viewer, range);
    response.attachment(getExportFileName(range)).send(csv);
  });

  router.get('/time-entries/:id', async (request, response) => {
    const viewer = await requireUser(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const record = await loadTimesheet(context.db, id, buildVisibilityCondition(viewer));
    response.json(serializeTimesheet(record, viewer.user.role));
  });

  router.post('/time-entries/approve', async (request, response) => {
    const office = await requireOffice(context, request);
    const input = bulkApprovalSchema.parse(request.body);
    response.json(await approveUnflaggedTimeEntries(context, office, input));
  });

  router.post('/time-entries/:id/approve', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { expectedVersion } = approvalSchema.parse(request.body);
    const record = await approveTimeEntry(context, office, id, expectedVersion);
    response.json(serializeTimesheet(record, 'office'));
  });

  router.post('/time-entries/:id/dispute', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = disputeSchema.parse(request.body);
    const record = await disputeTimeEntry(context, office, id, input);
    response.json(serializeTimesheet(record, 'office'));
  });

  router.post('/time-entries/:id/reply', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { reply } = disputeReplySchema.parse(request.body);
    const record = await replyToDispute(context, candidate, id, reply);
    response.json(serializeTimesheet(record, 'candidate'));
  });

  router.post('/time-entries/:id/resolve', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = resolutionSchema.parse(request.body);
    const record = await resolveDispute(context, coordinator, id, input);
    response.json(serializeTimesheet(record, 'coordinator'));
  });

  return router;
}
