import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficeFacts, hasOfficeFacts } from '@/components/profiles/OfficeFacts';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Shift } from '@/shared/schemas/shifts';

/** The shift's notes and the office's facts, or null when there are none. */
export function OfficeNotesCard({ shift: { notes, office } }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  if (notes === '' && !hasOfficeFacts(office)) return null;
  return (
    <Card>
      <Text role="heading" variant="overline" isMuted>
        {t('feed.detail.fromOffice')}
      </Text>
      {notes !== '' && <Text>{notes}</Text>}
      <OfficeFacts office={office} />
    </Card>
  );
}
