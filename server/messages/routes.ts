import { Router } from 'express';
import { requireParticipant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { sendMessageSchema } from '@/shared/schemas/messages';
import { listMessages } from './list-messages';
import { loadConversation, serializeConversation } from './load-conversation';
import { sendMessage } from './send-message';
import { listUnreadConversations, markConversationRead } from './unread-messages';

/** A conversation's id is the id of its booking. */
export function createMessageRouter(context: Context): Router {
  const router = Router();

  router.get('/conversations/unread', async (request, response) => {
    const caller = await requireParticipant(context, request);
    response.json({ items: await listUnreadConversations(context, caller), nextCursor: null });
  });

  router.get('/conversations/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(serializeConversation(await loadConversation(context, caller, id), caller));
  });

  router.get('/conversations/:id/messages', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listMessages(context, caller, id, cursor));
  });

  router.post('/conversations/:id/messages', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await sendMessage(context, caller, id, sendMessageSchema.parse(request.body)));
  });

  router.post('/conversations/:id/read', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await markConversationRead(context, caller, id));
  });

  return router;
}
