export const MAX_FILE_MEGABYTES = 15;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_PDF_PAGE_COUNT = 10;
/** The longer side of a photo that the app uploads, and of a rendered PDF page. */
export const DOCUMENT_SIDE_PIXELS = 1600;
