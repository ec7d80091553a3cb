import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '@/app/App';
import { Gallery } from './gallery/Gallery';
import { DevPanel } from './panel/DevPanel';
import { previewServices } from './services/preview-services';
import './preview.css';

const PANEL_MIN_WINDOW_WIDTH = 860;

/** The app alone in a narrow window, and at phone size beside the dev panel in a wide one. */
export function Preview(): ReactNode {
  const isWide = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH;
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  return (
    <div className={isWide ? 'preview wide' : 'preview'}>
      <main className="phone">
        {isGalleryOpen ? <Gallery /> : <App services={previewServices} />}
      </main>
      {isWide && (
        <DevPanel
          isGalleryOpen={isGalleryOpen}
          onToggleGallery={() => setIsGalleryOpen(!isGalleryOpen)}
        />
      )}
    </div>
  );
}
