import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/lib/theme/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** The "…" button of a header, and its sheet of secondary actions. */
export function MoreMenu({ items }: { items: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.more')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('common.more')} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {items.map((item) => (
              <ListRow
                key={item.title}
                {...item}
                onPress={() => {
                  setIsSheetOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
