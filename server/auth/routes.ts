import { Router } from 'express';
import type { Context } from '@/server/core/context';
import { languageSchema, requestCodeSchema, verifyCodeSchema } from '@/shared/schemas/auth';
import { requireUser } from './require-user';
import { serializeUser } from './serialize-user';
import { revokeSession } from './sessions';
import { signIn } from './sign-in';
import { enforceIpRateLimit, sendSignInCode } from './sign-in-codes';
import { updateLanguage } from './update-language';

export function createAuthRouter(context: Context): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const input = requestCodeSchema.parse(request.body);
    await enforceIpRateLimit(context, request.ip);
    await sendSignInCode(context, input);
    response.json({ email: input.email });
  });

  router.post('/auth/verify', async (request, response) => {
    const input = verifyCodeSchema.parse(request.body);
    await enforceIpRateLimit(context, request.ip);
    response.json(await signIn(context, input));
  });

  router.post('/auth/signout', async (request, response) => {
    const { sessionId } = await requireUser(context, request);
    await revokeSession(context, sessionId);
    response.json({});
  });

  router.get('/me', async (request, response) => {
    const caller = await requireUser(context, request);
    response.json(serializeUser(caller, context.clock.now()));
  });

  router.put('/me/language', async (request, response) => {
    const caller = await requireUser(context, request);
    const { language } = languageSchema.parse(request.body);
    const user = await updateLanguage(context, caller.user.id, language);
    response.json(serializeUser({ ...caller, user }, context.clock.now()));
  });

  return router;
}
