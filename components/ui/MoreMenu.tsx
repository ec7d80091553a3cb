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
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('common.more')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {items.map((item) => (
              <ListRow
                key={item.title}
                {...item}
                onPress={() => {
                  setIsOpen(false);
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
