import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { html } from './html';
import { renderPage } from './render-page';
import { PAGE_TEXTS } from './texts';

export interface LegalDocument {
  introduction: string;
  sections: { title: string; items: string[] }[];
}

/** The date of the latest change to the privacy policy or the terms of use. */
const REVISION_DATE = '2027-01-08';

export function renderLegalDocument(
  language: Language,
  name: 'privacy' | 'terms',
  { introduction, sections }: LegalDocument,
  supportEmail: string,
): string {
  const texts = PAGE_TEXTS[language];
  const sectionMarkup = sections.map(
    ({ title, items }) =>
      html`<h2>${title}</h2>
        <ul>
          ${items.map((item) => html`<li>${item}</li>`)}
        </ul>`,
  );
  return renderPage(
    language,
    { title: texts[name], body: introduction, url: { path: `/${name}` } },
    html`${sectionMarkup}
      <h2>${texts.contactTitle}</h2>
      <p>${texts.contactBody} <a href="mailto:${supportEmail}">${supportEmail}</a>.</p>
      <p>${texts.lastUpdated} ${FORMATTERS[language].formatDate(REVISION_DATE, 'withYear')}</p>`,
  );
}
