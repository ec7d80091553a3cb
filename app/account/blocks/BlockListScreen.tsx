import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useUnblockUser, useUserBlocks } from '@/hooks/blocks';
import { useUser } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { UserBlock } from '@/shared/schemas/blocks';

function UserBlockCard({ block }: { block: UserBlock }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const unblockUser = useUnblockUser(block);
  return (
    <Card gap="md">
      <CardHeader
        leading={<Avatar name={block.name} />}
        title={block.name}
        subtitle={t('blocks.blockedOn', { date: formatDate(block.createdAt, 'withYear') })}
      />
      <Button
        variant="secondary"
        label={t('blocks.unblock')}
        isLoading={unblockUser.isPending}
        onPress={unblockUser.run}
      />
    </Card>
  );
}

export function BlockListScreen(): ReactNode {
  const { t } = useTranslation();
  const role = useUser().office ? 'office' : 'candidate';
  const blockList = useUserBlocks();
  return (
    <Screen title={t(`blocks.${role}.title`)} isScrollable={false}>
      <PagedList
        list={blockList}
        header={
          Boolean(blockList.data?.length) && (
            <Banner icon="eye-off" tone="info" body={t(`blocks.${role}.explanation`)} />
          )
        }
        renderItem={(block) => <UserBlockCard block={block} />}
        emptyState={
          <EmptyState
            icons={['shield', 'eye-off', 'slash']}
            title={t(`blocks.${role}.emptyTitle`)}
            body={t(`blocks.${role}.emptyBody`)}
          />
        }
      />
    </Screen>
  );
}
