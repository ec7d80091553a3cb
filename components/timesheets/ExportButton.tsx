import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { ExportRange } from '@/shared/schemas/time-entries';
import { ExportSheet } from './ExportSheet';

interface ExportButtonProps {
  label: string;
  defaultRange: ExportRange;
}

export function ExportButton({ label, defaultRange }: ExportButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="download" label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ExportSheet
          title={label}
          defaultRange={defaultRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
