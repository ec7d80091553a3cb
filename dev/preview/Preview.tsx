import { App } from '@/app/App';
import type { ReactNode } from 'react';
import { previewServices } from './services/preview-services';

export function Preview(): ReactNode {
  return <App services={previewServices} />;
}
