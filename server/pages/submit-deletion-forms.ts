import type { Request, Response } from 'express';
import { z } from 'zod';
import { consumeSignInCode, enforceIpRateLimit, sendSignInCode } from '@/server/auth/sign-in-codes';
import type { Context } from '@/server/core/context';
import { convertToHttpError } from '@/server/core/error-handler';
import { requestDeletionByEmail } from '@/server/privacy/request-deletion';
import { emailSchema, signInCodeSchema } from '@/shared/schemas/auth';
import { renderCodeForm, renderEmailForm, type DeletionFormState } from './deletion-forms';
import { getPageLanguage, renderPage } from './render-page';
import { FORM_ERROR_TEXTS, PAGE_TEXTS } from './texts';

/** The fields as they were typed, so that a form with an error keeps its input. */
const typedFieldsSchema = z.object({ email: z.string(), code: z.string() }).partial();

function readFormState(request: Request): DeletionFormState {
  return { ...typedFieldsSchema.parse(request.body), language: getPageLanguage(request) };
}

/** Sends the form again with the error under its field. Rethrows an error that has no such text. */
function sendFormError(
  response: Response,
  renderForm: (state: DeletionFormState) => string,
  state: DeletionFormState,
  cause: unknown,
): void {
  const { status, code } = convertToHttpError(cause);
  const error = FORM_ERROR_TEXTS[code]?.[state.language];
  if (!error) throw cause;
  response.status(status).send(renderForm({ ...state, error }));
}

export async function submitEmailForm(
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const state = readFormState(request);
  const { language } = state;
  try {
    const email = emailSchema.parse(state.email);
    await enforceIpRateLimit(context, request.ip);
    await sendSignInCode(context, { email, language });
    response.send(renderCodeForm({ language, email }));
  } catch (error) {
    sendFormError(response, renderEmailForm, state, error);
  }
}

export async function submitCodeForm(
  context: Context,
  request: Request,
  response: Response,
): Promise<void> {
  const state = readFormState(request);
  const texts = PAGE_TEXTS[state.language];
  try {
    const email = emailSchema.parse(state.email);
    const code = signInCodeSchema.parse(state.code);
    await enforceIpRateLimit(context, request.ip);
    await consumeSignInCode(context, email, code);
    const account = await requestDeletionByEmail(context, email);
    response.send(renderPage(state.language, account ? texts.deletionRequested : texts.noAccount));
  } catch (error) {
    sendFormError(response, renderCodeForm, state, error);
  }
}
