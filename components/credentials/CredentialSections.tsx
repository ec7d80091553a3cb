import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/time';
import { useCandidateProfile } from '@/hooks/user';
import { CREDENTIAL_TYPES } from '@/shared/enums';
import {
  getCredentialKind,
  hasRenewal,
  isDueForRenewal,
  type CredentialGap,
} from '@/shared/rules/credentials';
import type { Credential } from '@/shared/schemas/credentials';
import { CredentialGapRow } from './CredentialGapRow';
import { OwnCredentialCard } from './OwnCredentialCard';

interface CredentialSectionsProps {
  credentials: Credential[];
  gaps: CredentialGap<Credential>[];
}

/** The candidate's cards by type, with a row that adds a missing type. */
export function CredentialSections({ credentials, gaps }: CredentialSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { profession } = useCandidateProfile();
  const today = useToday();

  return CREDENTIAL_TYPES.map((type) => {
    const missingGap = gaps.find((gap) => gap.type === type && gap.reason === 'missing');
    const kind = getCredentialKind({ type, profession });
    return (
      <Section key={type} title={t(`credentials.sections.${kind}`)}>
        {missingGap && (
          <ListGroup>
            <CredentialGapRow gap={missingGap} />
          </ListGroup>
        )}
        {credentials
          .filter((credential) => credential.type === type)
          .map((credential) => (
            <OwnCredentialCard
              key={credential.id}
              credential={credential}
              needsRenewal={
                isDueForRenewal(credential, credentials, { profession, today }) &&
                !hasRenewal(credential, credentials, 'pending')
              }
            />
          ))}
      </Section>
    );
  });
}
