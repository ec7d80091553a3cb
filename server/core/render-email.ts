import escapeHtml from 'escape-html';
import { LIGHT_COLORS as colors } from '@/shared/colors';
import type { Language } from '@/shared/enums';

interface EmailLink {
  label: string;
  url: string;
}

interface EmailContent {
  language: Language;
  title: string;
  body: string;
  code?: string;
  button?: EmailLink;
  footer?: string;
  footerLink?: EmailLink;
}

function renderParagraph(text: string | undefined, style: string): string {
  if (!text) return '';
  return `<p style="margin:16px 0 0;${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
}

function renderLink(link: EmailLink | undefined, style: string): string {
  if (!link) return '';
  return `<p style="margin:20px 0 0"><a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a></p>`;
}

/** Renders the plain-text and branded HTML parts of an e-mail. */
export function renderEmail(content: EmailContent): { text: string; html: string } {
  const { language, title, body, code, button, footer, footerLink } = content;
  const linkLines = [button, footerLink].map((link) => link && `${link.label}: ${link.url}`);
  const footerStyle = `font-size:13px;line-height:18px;color:${colors.onSurfaceVariant}`;
  return {
    text: [title, body, code, footer, ...linkLines].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${colors.background};color:${colors.onSurface};font-family:Inter,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:auto;background:${colors.surface};border-radius:16px;overflow:hidden">
<div style="padding:20px 24px;border-bottom:4px solid ${colors.brandAccent};background:${colors.brand};color:${colors.onBrand};font-size:22px;font-weight:700">Cuspday</div>
<div style="padding:24px;word-break:break-word">
<h1 style="margin:0;font-size:20px">${escapeHtml(title)}</h1>
${renderParagraph(body, 'font-size:16px;line-height:24px')}
${renderParagraph(code, `padding:16px;border-radius:10px;background:${colors.surfaceVariant};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center`)}
${renderLink(button, `display:inline-block;padding:14px 24px;border-radius:10px;background:${colors.primary};color:${colors.onPrimary};font-weight:600;text-decoration:none`)}
${renderParagraph(footer, footerStyle)}
${renderLink(footerLink, footerStyle)}
</div>
</div>
</body>
</html>`,
  };
}
