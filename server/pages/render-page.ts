import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { LIGHT_COLORS } from '@/shared/colors';
import { LANGUAGES, type Language } from '@/shared/enums';
import { html, type Markup } from './html';
import { STYLESHEET } from './stylesheet';
import { PAGE_TEXTS } from './texts';

interface PageContent {
  title: string;
  body: string | Markup;
  /** The page's own URL without its language, for the link to the other language. */
  url?: { path: string; params?: Record<string, string> };
}

const STYLE_ELEMENT: Markup = { source: `<style>${STYLESHEET}</style>` };
const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

const LOGO = html`<svg
  aria-hidden="true"
  width="30"
  height="36"
  viewBox="20 12 56 68"
  fill="none"
  stroke-width="5"
  stroke-linecap="round"
  stroke-linejoin="round"
>
  <path
    fill="var(--onBrand)"
    d="M35 24h26c8.5 0 14 6 14 14.5 0 6.5-2.2 11-4 17-1.9 6.4-2.4 23-10 23-7.3 0-5.5-15-13-15s-5.7 15-13 15c-7.6 0-8.1-16.6-10-23-1.8-6-4-10.5-4-17C21 30 26.5 24 35 24z"
  />
  <path stroke="var(--brand)" stroke-width="10" d="M37 18v11M59 18v11" />
  <path stroke="var(--brandAccent)" d="M37 18v11M59 18v11" />
  <path stroke="${LIGHT_COLORS.primary}" d="M39 46.5l6.5 6.5L58 41" />
</svg>`;

/** Allows no script. Unlike helmet's default, it does not upgrade a form's request to https. */
export const pageSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: `'sha256-${STYLESHEET_HASH}'`,
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

/** From `?language=`, else from Accept-Language, else English. */
export function getPageLanguage(request: Request): Language {
  return (
    LANGUAGES.find((language) => language === request.query.language) ??
    LANGUAGES.find((language) => language === request.acceptsLanguages(...LANGUAGES)) ??
    'en'
  );
}

export function createPageUrl(path: string, params: Record<string, string>): string {
  return `${path}?${new URLSearchParams(params).toString()}`;
}

function renderLanguageLink(
  { path, params }: NonNullable<PageContent['url']>,
  language: Language,
): Markup {
  const href = createPageUrl(path, { ...params, language });
  return html`<a lang="${language}" href="${href}">${PAGE_TEXTS[language].languageName}</a>`;
}

export function renderPage(
  language: Language,
  { title, body, url }: PageContent,
  content?: Markup,
): string {
  const texts = PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${LIGHT_COLORS.brand}" />
        <title>${title} · Cuspday</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          ${LOGO}
          <strong>Cuspday</strong>
          ${url && renderLanguageLink(url, language === 'en' ? 'fr' : 'en')}
        </header>
        <main>
          <h1>${title}</h1>
          <p>${body}</p>
          ${content}
        </main>
        <footer>
          <a href="/privacy?language=${language}">${texts.privacy}</a>
          <a href="/terms?language=${language}">${texts.terms}</a>
          <a href="/delete-account?language=${language}">${texts.deletion.title}</a>
        </footer>
      </body>
    </html>`.source;
}
