import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row, TextColumn } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { useFormat, useLanguage } from '@/lib/i18n/use-format';
import { getRegionName } from '@/shared/regions';
import { getCredentialKind } from '@/shared/rules/credentials';
import type { QueuedCredential } from '@/shared/schemas/credentials';
import { ReviewHeader } from './ReviewHeader';

/** What the candidate typed, for comparison with the document. */
export function ReviewFieldsCard({ credential }: { credential: QueuedCredential }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const language = useLanguage();
  const { profession, region, number, expiresOn } = credential;
  const kind = getCredentialKind(credential);
  const fields = [
    { label: t('credentials.review.type'), value: t(`credentials.kinds.${kind}`) },
    { label: t('credentials.form.region'), value: getRegionName(region, language) },
    { label: t('credentials.form.number'), value: number || t('credentials.review.noNumber') },
    { label: t('credentials.review.expires'), value: formatDate(expiresOn, 'withYear') },
  ];
  return (
    <Card gap="md">
      <ReviewHeader credential={credential} subtitle={t(`common.professions.${profession}`)} />
      <Divider />
      <Row wrap gap="md" align="flex-start">
        {fields.map((field) => (
          <TextColumn key={field.label}>
            {/* A Stat grows along its parent's axis. In a column, Yoga would push the next line out. */}
            <Row>
              <Stat {...field} />
            </Row>
          </TextColumn>
        ))}
      </Row>
    </Card>
  );
}
