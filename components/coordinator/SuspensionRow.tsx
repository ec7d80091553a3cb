import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useChangeSuspension } from '@/hooks/coordinator';
import type { UserSummary } from '@/shared/schemas/users';

const SUGGESTION_KEYS = ['noShows', 'falseInformation', 'abuse'] as const;

const CHANGE_STYLES = {
  suspend: { icon: 'slash', tone: 'error' },
  restore: { icon: 'rotate-ccw', tone: 'success' },
} as const;

/** Suspends an active user, or restores a suspended one. */
export function SuspensionRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const change = user.suspendedAt ? 'restore' : 'suspend';
  const action = useChangeSuspension(user.id, change);
  const suggestions = SUGGESTION_KEYS.map((key) => t(`coordinator.suspend.suggestions.${key}`));
  return (
    <>
      <ListRow
        {...CHANGE_STYLES[change]}
        title={t(`coordinator.${change}.action`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          {...CHANGE_STYLES[change]}
          action={action}
          title={t(`coordinator.${change}.title`, { name: user.name })}
          body={t(`coordinator.${change}.body`)}
          submitLabel={t(`coordinator.${change}.submit`)}
          suggestions={change === 'suspend' ? suggestions : undefined}
          isDestructive={change === 'suspend'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
