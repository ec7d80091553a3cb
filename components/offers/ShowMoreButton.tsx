import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { ApiList } from '@/hooks/api-query';

/** Loads the next page of a list that does not scroll by itself. */
export function ShowMoreButton({ list }: { list: ApiList<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('offers.showMore')}
      isLoading={list.isFetchingNextPage}
      onPress={list.fetchNextPage}
    />
  );
}
