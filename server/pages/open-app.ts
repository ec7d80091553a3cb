import { z } from 'zod';
import type { Language } from '@/shared/enums';
import { LINK_PATHS, LINK_PREFIX } from '@/shared/links';
import { html } from './html';
import { renderPage } from './render-page';
import { PAGE_TEXTS } from './texts';

const PATH_PATTERN = Object.values(LINK_PATHS).join('|').replaceAll(':id', '[0-9a-f-]{36}');

/** Only a link to one of the app's screens, so that the page cannot lead anywhere else. */
export const openAppQuerySchema = z.object({
  link: z.string().regex(new RegExp(`^${LINK_PREFIX}(${PATH_PATTERN})$`)),
});

export function renderOpenAppPage(language: Language, link: string): string {
  const { title, body, button } = PAGE_TEXTS[language].open;
  return renderPage(
    language,
    { title, body, url: { path: '/open', params: { link } } },
    html`<a class="button" href="${link}">${button}</a>`,
  );
}
