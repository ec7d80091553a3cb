import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useDeleteAvailability } from '@/hooks/availability';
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
  const deleteAvailability = useDeleteAvailability(block.id);
  const scopes: DeletionScope[] = block.repeatsWeekly ? ['single', 'following'] : ['single'];

  function confirmDeletion(scope: DeletionScope): void {
    const confirmation = {
      title: t('availability.deletion.title'),
      body: t(`availability.deletion.${scope}Body`, {
        date: formatDate(block.startsAt, 'long'),
        times: formatTimeRange(block.startsAt, block.endsAt),
      }),
      confirmLabel: t('availability.deletion.confirm'),
      isDestructive: true,
    };
    deleteAvailability.confirmAndRun(confirmation, scope, { onSuccess: onDeleted });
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
