import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEventCard } from '@/components/coordinator/AuditEventCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useAuditEvents } from '@/hooks/coordinator';
import { getLocalDate } from '@/shared/rules/calendar';

export function AuditLogScreen({
  route,
}: StaticScreenProps<{ subjectUserId: string } | undefined>): ReactNode {
  const subjectUserId = route.params?.subjectUserId;
  const { t } = useTranslation();
  const events = useAuditEvents(subjectUserId);
  return (
    <Screen
      title={t(subjectUserId ? 'coordinator.user.history' : 'coordinator.audit.title')}
      isScrollable={false}
    >
      <PagedList
        list={events}
        skeleton="rows"
        getDate={(event) => getLocalDate(event.createdAt)}
        renderItem={(event) => <AuditEventCard event={event} />}
        emptyState={
          <EmptyState
            icons={['list', 'eye', 'shield']}
            title={t('coordinator.audit.emptyTitle')}
            body={t('coordinator.audit.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
