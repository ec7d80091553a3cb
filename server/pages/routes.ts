import { Router, urlencoded, type NextFunction, type Request, type Response } from 'express';
import type { Context } from '@/server/core/context';
import { convertToHttpError } from '@/server/core/error-handler';
import { renderEmailForm } from './deletion-forms';
import { renderLegalDocument } from './legal-document';
import { openAppQuerySchema, renderOpenAppPage } from './open-app';
import { PRIVACY_POLICY } from './privacy-policy';
import { getPageLanguage, pageSecurityPolicy, renderPage } from './render-page';
import { submitCodeForm, submitEmailForm } from './submit-deletion-forms';
import { TERMS_OF_USE } from './terms-of-use';
import { PAGE_TEXTS } from './texts';
import {
  renderUnsubscribeForm,
  unsubscribeFromAlerts,
  unsubscribeQuerySchema,
  verifyUnsubscribeToken,
} from './unsubscribe';

function handlePageError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status } = convertToHttpError(error);
  const language = getPageLanguage(request);
  const { failure, invalidLink } = PAGE_TEXTS[language];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  response.status(status).send(renderPage(language, status >= 500 ? failure : invalidLink));
}

export function createPageRouter(context: Context): Router {
  const { SUPPORT_EMAIL } = context.settings;
  const router = Router();
  const parseForm = urlencoded({ limit: '4kb' });
  router.use(pageSecurityPolicy);

  router.get('/privacy', (request, response) => {
    const language = getPageLanguage(request);
    response.send(
      renderLegalDocument(language, 'privacy', PRIVACY_POLICY[language], SUPPORT_EMAIL),
    );
  });

  router.get('/terms', (request, response) => {
    const language = getPageLanguage(request);
    response.send(renderLegalDocument(language, 'terms', TERMS_OF_USE[language], SUPPORT_EMAIL));
  });

  router.get('/delete-account', (request, response) => {
    response.send(renderEmailForm({ language: getPageLanguage(request) }));
  });

  router.post('/delete-account', parseForm, (request, response) =>
    submitEmailForm(context, request, response),
  );

  router.post('/delete-account/confirm', parseForm, (request, response) =>
    submitCodeForm(context, request, response),
  );

  // Mail scanners follow links, so GET only asks for confirmation.
  router.get('/unsubscribe', async (request, response) => {
    const { token } = unsubscribeQuerySchema.parse(request.query);
    await verifyUnsubscribeToken(context, token);
    response.send(renderUnsubscribeForm(getPageLanguage(request), token));
  });

  // Also the one-click request of RFC 8058, which carries the token in the query.
  router.post('/unsubscribe', async (request, response) => {
    const { token } = unsubscribeQuerySchema.parse(request.query);
    const language = getPageLanguage(request);
    await unsubscribeFromAlerts(context, token);
    response.send(renderPage(language, PAGE_TEXTS[language].unsubscribed));
  });

  router.get('/open', (request, response) => {
    const { link } = openAppQuerySchema.parse(request.query);
    response.send(renderOpenAppPage(getPageLanguage(request), link));
  });

  router.use(handlePageError);
  return router;
}
