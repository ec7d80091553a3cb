import { expect, it } from 'vitest';
import { renderEmail } from '@/server/core/render-email';

function renderBody(body: string) {
  return renderEmail({ language: 'en', title: 'Title', body }).html;
}

it('keeps the line breaks of the body', () => {
  expect(renderBody('First line\nSecond line')).toContain('First line<br>Second line');
});

it('escapes markup in the body', () => {
  expect(renderBody('<b>Smith & Lee</b>')).toContain('&lt;b&gt;Smith &amp; Lee&lt;/b&gt;');
});
