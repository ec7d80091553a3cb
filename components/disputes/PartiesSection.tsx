import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { CoordinatorTimesheet } from '@/shared/schemas/time-entries';

/** Links to the accounts of both sides. A deleted account has no link. */
export function PartiesSection({ timesheet }: { timesheet: CoordinatorTimesheet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function createPressHandler(id: string | null): (() => void) | undefined {
    return id === null ? undefined : () => navigation.navigate('UserDetail', { id });
  }

  return (
    <Section title={t('timesheets.parties')}>
      <ListGroup>
        <ListRow
          icon="user"
          title={timesheet.candidateName ?? t('common.deletedCandidate')}
          subtitle={t('coordinator.roles.candidate')}
          onPress={createPressHandler(timesheet.candidateId)}
        />
        <ListRow
          icon="home"
          title={timesheet.officeName}
          subtitle={t('coordinator.roles.office')}
          onPress={createPressHandler(timesheet.officeUserId)}
        />
      </ListGroup>
    </Section>
  );
}
