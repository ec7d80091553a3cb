import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useDownloadData } from '@/hooks/privacy';
import { useColors } from '@/lib/theme/use-colors';

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const downloadData = useDownloadData();
  return (
    <ListRow
      icon="download"
      title={t('privacy.download.title')}
      subtitle={t('privacy.download.subtitle')}
      trailing={
        downloadData.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : undefined
      }
      onPress={downloadData.isPending ? undefined : () => downloadData.run()}
    />
  );
}
