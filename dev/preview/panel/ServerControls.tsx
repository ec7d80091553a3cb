import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/rules/time';
import type { ReactNode } from 'react';
import type { DevServerState } from '@/dev/server/control-routes';
import { previewServices } from '../services/preview-services';
import { runScheduledTasks, updateControls } from './dev-server-client';
import { PanelSection } from './PanelSection';

const CLOCK_STEPS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+8 h': 8 * HOUR_MS,
  '+1 day': DAY_MS,
};
const PUSH_DELAY_MS = 5000;

export function ServerControls({ state }: { state: DevServerState }): ReactNode {
  const { clockOffsetMs, pushShouldFail, pushDelayMs, emails, pushes } = state;
  return (
    <>
      <PanelSection title={`Clock · ${previewServices.clock.now().toLocaleString()}`}>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => updateControls(state, { clockOffsetMs: clockOffsetMs + stepMs })}
          >
            {label}
          </button>
        ))}
        <button onClick={() => updateControls(state, { clockOffsetMs: 0 })}>Real time</button>
        <button onClick={runScheduledTasks}>Run scheduled tasks</button>
      </PanelSection>
      <PanelSection title="Mail">
        {emails.length === 0 && 'No mail yet.'}
        {emails.map(({ to, subject, text }, index) => (
          <details key={emails.length - index} className="message">
            <summary>{`${subject} → ${to}`}</summary>
            {text}
          </details>
        ))}
      </PanelSection>
      <PanelSection title="Pushes">
        <button
          aria-pressed={pushShouldFail}
          onClick={() => updateControls(state, { pushShouldFail: !pushShouldFail })}
        >
          Fail sends
        </button>
        <button
          aria-pressed={pushDelayMs > 0}
          onClick={() =>
            updateControls(state, { pushDelayMs: pushDelayMs > 0 ? 0 : PUSH_DELAY_MS })
          }
        >
          Delay sends
        </button>
        {pushes.map(({ title, body, link }, index) => (
          <button
            key={index}
            className="message"
            onClick={() => window.dispatchEvent(new CustomEvent('push-opened', { detail: link }))}
          >
            {`${title}\n${body}`}
          </button>
        ))}
      </PanelSection>
    </>
  );
}
