import type { DocumentService } from '@/lib/device/documents';

export const fakeDocuments: DocumentService = {};
