import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/shared/colors';

function declareVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const STYLESHEET = `
:root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body {
  background: linear-gradient(var(--brand) 140px, var(--background) 0) no-repeat var(--background);
  color: var(--onSurface); font: 1rem/1.5 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere;
  padding: 0 16px;
}
header, main, footer { max-width: 640px; margin: auto; }
header { display: flex; align-items: center; gap: 10px; min-height: 84px; padding: 0 4px; color: var(--onBrand); }
header strong { flex: 1; font-size: 1.375rem; letter-spacing: -0.02em; }
header a { color: var(--onBrandVariant); }
header a, footer a { padding: 12px 4px; font-size: 0.875rem; }
main {
  display: grid; gap: 12px; padding: 24px 20px;
  border: 1px solid var(--cardBorder); border-radius: 16px; background: var(--surface);
}
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 12px; padding: 12px 0 24px; }
footer a, p, li { color: var(--onSurfaceVariant); }
a { color: var(--info); }
h1 { font-size: 1.625rem; line-height: 1.25; letter-spacing: -0.02em; }
h2 { margin-top: 12px; font-size: 1.125rem; }
li strong { color: var(--onSurface); }
ul { display: grid; gap: 8px; padding-left: 20px; }
form { display: grid; gap: 8px; margin: 4px 0; }
label { font-size: 0.875rem; font-weight: 600; }
input, .button { width: 100%; min-height: 52px; padding: 13px 16px; border-radius: 10px; font: inherit; }
input { border: 1px solid var(--inputBorder); background: var(--surface); color: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--error); }
.button {
  margin-top: 8px; border: 0; background: var(--primary); color: var(--onPrimary);
  font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
.destructive { background: var(--error); }
.text { margin-top: 0; background: none; color: var(--info); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
[role='alert'] { color: var(--error); font-size: 0.875rem; }
details { padding: 0 16px; border-radius: 10px; background: var(--surfaceVariant); font-size: 0.875rem; }
details ul { padding-bottom: 16px; }
summary { padding: 12px 0; font-weight: 600; cursor: pointer; }
`;
