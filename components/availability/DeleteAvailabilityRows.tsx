import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useDeleteAvailability } from '@/hooks/availability';
import { useFeedback } from '@/hooks/feedback';
import { useFormat } from '@/lib/i18n/use-format';
import type { AvailabilityBlock, DeletionScope } from '@/shared/schemas/availability';

interface DeleteAvailabilityRowsProps {
  block: AvailabilityBlock;
  onDeleted: () => void;
}

export function DeleteAvailabilityRows({
  block,
  onDeleted,
}: DeleteAvailabilityRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormat();
  const { requestConfirmation } = useFeedback();
  const deleteAvailability = useDeleteAvailability(block.id);
  const scopes: DeletionScope[] = block.repeatsWeekly ? ['single', 'following'] : ['single'];

  async function confirmDeletion(scope: DeletionScope): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('availability.deletion.title'),
      body: t(`availability.deletion.${scope}Body`, {
        date: formatDate(block.startsAt, 'long'),
        times: formatTimeRange(block.startsAt, block.endsAt),
      }),
      confirmLabel: t('availability.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAvailability.run(scope, { onSuccess: onDeleted });
  }

  return (
    <ListGroup>
      {scopes.map((scope) => (
        <ListRow
          key={scope}
          icon="trash-2"
          tone="error"
          title={t(`availability.deletion.${scope}`)}
          trailing={null}
          onPress={() => confirmDeletion(scope)}
        />
      ))}
    </ListGroup>
  );
}
