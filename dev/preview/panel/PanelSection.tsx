import type { ReactNode } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      <div className="controls">{children}</div>
    </section>
  );
}
