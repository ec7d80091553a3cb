import sharp from 'sharp';

/** A sharp pipeline of a plain photo. The caller chooses its format. */
export function createPhoto(width = 400, height = 250) {
  return sharp({ create: { width, height, channels: 3, background: '#FBF8EE' } });
}

/** A PDF whose pages are 600 by 400 points, with a red band across the top. */
export function createPdf({ pageCount = 1, isEncrypted = false } = {}) {
  const pageIds = Array.from({ length: pageCount }, (_, index) => 5 + index * 2);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageIds.map((id) => `${id} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Filter /Standard /V 1 /R 2 /P -44 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`,
    ...pageIds.flatMap((id, index) => {
      const drawing = `0.7 0 0 rg 0 320 600 80 re f 0 g BT /F1 32 Tf 40 200 Td (Certificate, page ${index + 1}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 400] /Contents ${id + 1} 0 R /Resources << /Font << /F1 3 0 R >> >> >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const encryption = isEncrypted ? '/Encrypt 4 0 R /ID [<01> <01>]' : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${encryption} >>`;
  return Buffer.from(`${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`);
}
