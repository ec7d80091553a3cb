import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useTicketForm } from '@/hooks/support';

export function ContactCoordinatorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTicketForm(({ id }) =>
    navigation.dispatch(StackActions.replace('SupportTicket', { id })),
  );
  return (
    <Screen
      title={t('support.contact.title')}
      footer={
        <Button
          size="large"
          icon="send"
          label={t('support.contact.submit')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    >
      <Heading title={t('support.contact.heading')} body={t('support.contact.body')} />
      <TextField
        control={form.control}
        name="message"
        label={t('support.contact.label')}
        placeholder={t('support.contact.placeholder')}
        hint={t('support.patientHint')}
        multiline
      />
      <ListGroup>
        <ListRow
          icon="message-square"
          tone="info"
          title={t('support.own.title')}
          subtitle={t('support.own.subtitle')}
          onPress={() => navigation.navigate('SupportTickets')}
        />
      </ListGroup>
    </Screen>
  );
}
