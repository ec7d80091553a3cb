import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useUnreadMessageCount } from '@/hooks/messages';
import { useUser } from '@/hooks/user';
import { CallRow } from './CallRow';

interface ContactRowsProps {
  bookingId: string;
  phone: string | null | undefined;
  /** Further rows of the same group. */
  children?: ReactNode;
}

/** Message and Call, for the other party of a booking. */
export function ContactRows({ bookingId, phone, children }: ContactRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount(bookingId);
  const isCandidate = useUser().role === 'candidate';
  return (
    <ListGroup>
      <ListRow
        icon="message-circle"
        tone={count > 0 ? 'info' : 'neutral'}
        title={isCandidate ? t('messages.messageOffice') : t('messages.messageCandidate')}
        subtitle={count > 0 ? t('messages.unread', { count }) : undefined}
        onPress={() => navigation.navigate('Conversation', { id: bookingId })}
      />
      {phone && <CallRow phone={phone} />}
      {children}
    </ListGroup>
  );
}
