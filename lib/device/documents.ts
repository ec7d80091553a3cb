export interface DocumentService {}

export const deviceDocuments: DocumentService = {};
