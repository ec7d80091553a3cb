import type { ReactNode } from 'react';
import { TEST_LOGINS } from '@/dev/test-logins';
import { signInAs, useDevServerState } from './dev-server-client';
import { DeviceControls } from './DeviceControls';
import { PanelSection } from './PanelSection';
import { ServerControls } from './ServerControls';
import './panel.css';

interface DevPanelProps {
  isGalleryOpen: boolean;
  onToggleGallery: () => void;
}

export function DevPanel({ isGalleryOpen, onToggleGallery }: DevPanelProps): ReactNode {
  const serverState = useDevServerState();
  return (
    <aside className="panel">
      <h1>Dev panel</h1>
      <PanelSection title="Sign in as">
        {Object.values(TEST_LOGINS).map((login) => (
          <button key={login.email} title={login.email} onClick={() => signInAs(login)}>
            {login.description}
          </button>
        ))}
      </PanelSection>
      <PanelSection title="Design">
        <button aria-pressed={isGalleryOpen} onClick={onToggleGallery}>
          Component gallery
        </button>
      </PanelSection>
      <DeviceControls />
      {serverState ? <ServerControls state={serverState} /> : <p>Waiting for the dev server…</p>}
    </aside>
  );
}
