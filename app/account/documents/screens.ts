import { DocumentScreen } from './DocumentScreen';

export const documentScreens = {
  Document: DocumentScreen,
};
