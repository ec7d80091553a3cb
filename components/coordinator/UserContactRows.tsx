import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/links';
import { formatPhoneNumber } from '@/shared/rules/phone';
import type { UserDetail } from '@/shared/schemas/users';

export function UserContactRows({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { email, phone, address, language } = user;
  return (
    <ListGroup>
      <ListRow
        icon="mail"
        title={email}
        subtitle={t(`coordinator.user.languages.${language}`)}
        onPress={() => openUrl(`mailto:${email}`)}
      />
      {phone !== null && (
        <ListRow
          icon="phone"
          title={formatPhoneNumber(phone)}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      {address !== null && <ListRow icon="map-pin" title={address} />}
    </ListGroup>
  );
}
