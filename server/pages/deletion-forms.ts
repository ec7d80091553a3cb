import { DELETION_TEXTS } from '@/shared/deletion-texts';
import type { Language } from '@/shared/enums';
import { html, type Markup } from './html';
import { renderPage } from './render-page';
import { PAGE_TEXTS } from './texts';

export interface DeletionFormState {
  language: Language;
  email?: string;
  code?: string;
  error?: string;
}

function renderField(label: string, inputAttributes: Markup, error: string | undefined): Markup {
  return html`<label for="field">${label}</label>
    <input id="field" required aria-invalid="${String(error !== undefined)}" ${inputAttributes} />
    ${error && html`<p role="alert">${error}</p>`}`;
}

function renderExplanation(language: Language, role: 'candidate' | 'office'): Markup {
  const texts = DELETION_TEXTS[language];
  const items = (['immediate', 'removed', 'kept'] as const).map(
    (stage) => html`<li><strong>${texts.stages[stage]}.</strong> ${texts[role][stage]}</li>`,
  );
  return html`<details>
    <summary>${PAGE_TEXTS[language].deletion[role]}</summary>
    <ul>
      ${items}
    </ul>
  </details>`;
}

export function renderEmailForm({ language, email, error }: DeletionFormState): string {
  const { title, body, emailLabel, sendCode } = PAGE_TEXTS[language].deletion;
  const attributes = html`name="email" type="email" autocomplete="email" value="${email}"`;
  return renderPage(
    language,
    { title, body, url: { path: '/delete-account' } },
    html`<form method="post" action="/delete-account?language=${language}">
        ${renderField(emailLabel, attributes, error)}
        <button class="button">${sendCode}</button>
      </form>
      ${renderExplanation(language, 'candidate')} ${renderExplanation(language, 'office')}`,
  );
}

export function renderCodeForm({ language, email, code, error }: DeletionFormState): string {
  const { codeTitle, codeBody, codeLabel, confirm, restart } = PAGE_TEXTS[language].deletion;
  const attributes = html`name="code" inputmode="numeric" autocomplete="one-time-code"
  value="${code}"`;
  return renderPage(
    language,
    { title: codeTitle, body: html`${codeBody} <strong>${email}</strong>.` },
    html`<form method="post" action="/delete-account/confirm?language=${language}">
      <input type="hidden" name="email" value="${email}" />
      ${renderField(codeLabel, attributes, error)}
      <button class="button destructive">${confirm}</button>
      <button class="button text" formaction="/delete-account?language=${language}" formnovalidate>
        ${restart}
      </button>
    </form>`,
  );
}
