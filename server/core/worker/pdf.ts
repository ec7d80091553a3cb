import {
  PDFiumLibrary,
  type PDFiumDocument,
  type PDFiumPage,
  type PDFiumPageRender,
} from '@hyzyla/pdfium';
import sharp from 'sharp';
import { DOCUMENT_SIDE_PIXELS, MAX_PDF_PAGE_COUNT } from '@/shared/rules/documents';

type PdfResult =
  | { pageCount: number }
  | { errorCode: 'file_corrupt' | 'file_password_protected' | 'file_too_many_pages' };

interface PdfPageRequest {
  content: Uint8Array;
  pageIndex: number;
}

const VALIDATION_SIDE_PIXELS = 100;

// A worker thread runs one task at a time, so its tasks share one WebAssembly instance.
let library: PDFiumLibrary | undefined;

async function readDocument<Result>(
  content: Uint8Array,
  callback: (document: PDFiumDocument) => Promise<Result>,
): Promise<Result> {
  library ??= await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(content);
    const result = await callback(document);
    document.destroy();
    return result;
  } catch (error) {
    // A malformed file can leave the instance in an undefined state.
    library = undefined;
    throw error;
  }
}

function renderBitmap(page: PDFiumPage, longerSidePixels: number): Promise<PDFiumPageRender> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  return page.render({
    scale: longerSidePixels / Math.max(originalWidth, originalHeight),
    // Issuers often put the holder's name and the dates in form fields.
    renderFormFields: true,
    render: 'bitmap',
  });
}

/** Counts the pages of a PDF, and checks that each of them renders. */
export async function inspectPdf(content: Uint8Array): Promise<PdfResult> {
  try {
    return await readDocument<PdfResult>(content, async (document) => {
      const pageCount = document.getPageCount();
      if (pageCount > MAX_PDF_PAGE_COUNT) return { errorCode: 'file_too_many_pages' };

      for (const page of document.pages()) {
        const { data } = await renderBitmap(page, VALIDATION_SIDE_PIXELS);
        if (data.length === 0) return { errorCode: 'file_corrupt' };
      }
      return pageCount === 0 ? { errorCode: 'file_corrupt' } : { pageCount };
    });
  } catch (error) {
    // The library distinguishes its errors only by their message.
    const isEncrypted = /password|security/i.test(String(error));
    return { errorCode: isEncrypted ? 'file_password_protected' : 'file_corrupt' };
  }
}

/** Renders one page as a JPEG. */
export async function renderPdfPage({ content, pageIndex }: PdfPageRequest): Promise<Uint8Array> {
  const { data, width, height } = await readDocument(content, (document) =>
    renderBitmap(document.getPage(pageIndex), DOCUMENT_SIDE_PIXELS),
  );
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 88 })
    .toBuffer();
}
