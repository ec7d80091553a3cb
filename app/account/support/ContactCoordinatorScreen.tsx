import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Heading } from '@/components/ui/Heading';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useTicketForm } from '@/hooks/support';

export function ContactCoordinatorScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTicketForm(({ id }) =>
    navigation.dispatch(StackActions.replace('SupportTicket', { id })),
  );
  return (
    <FormScreen
      form={form}
      title={t('support.contact.title')}
      submitIcon="send"
      submitLabel={t('support.contact.submit')}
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
    </FormScreen>
  );
}
