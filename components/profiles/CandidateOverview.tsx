import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { CandidateSummary } from '@/shared/schemas/profiles';

/** A candidate's name, experience and introduction, as the body of a card that an office sees. */
export function CandidateOverview({
  candidate,
  trailing,
}: {
  candidate: CandidateSummary;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatApproximateDistance } = useFormat();
  const { name, profession, yearsOfExperience, software, introduction } = candidate;
  const distance = formatApproximateDistance(candidate);
  return (
    <>
      <CardHeader
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${t(`common.professions.${profession}`)} · ${distance}`}
        trailing={trailing}
      />
      {(yearsOfExperience !== null || software.length > 0) && (
        <Row wrap>
          {yearsOfExperience !== null && (
            <Badge
              icon="award"
              label={t('common.yearsOfExperience', { count: yearsOfExperience })}
            />
          )}
          {software.map((softwareName) => (
            <Badge key={softwareName} icon="monitor" label={softwareName} />
          ))}
        </Row>
      )}
      {introduction !== '' && <Text>{introduction}</Text>}
    </>
  );
}
