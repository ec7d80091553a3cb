/** "(416) 555-0142" for "+14165550142". */
export function formatPhoneNumber(e164: string): string {
  return e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
