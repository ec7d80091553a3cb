import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session';
import { useColors } from '@/lib/theme/use-colors';
import type { ImageSize } from './DocumentFrame';

interface DocumentPageProps {
  credentialId: string;
  pageNumber: number;
  onLoad?: (imageSize: ImageSize) => void;
}

/** One page of a credential's file, filling a navy parent. Each page needs its own `key`. */
export function DocumentPage({ credentialId, pageNumber, onLoad }: DocumentPageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { api } = useSession();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  // A new source object can repeat the request, and the server records every read.
  const source = useMemo(
    () => ({
      uri: api.getUrl(`/credentials/${credentialId}/pages/${pageNumber}`),
      headers: api.authorizationHeaders,
    }),
    [api, credentialId, pageNumber],
  );

  if (status === 'failed') {
    return (
      <Column fill align="center" justify="center" gap="md">
        <Icon name="eye-off" size="hero" isMuted />
        <Text align="center">{t('credentials.viewer.loadFailed')}</Text>
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => setStatus('loading')}
        />
      </Column>
    );
  }
  return (
    <Column fill justify="center">
      <Image
        source={source}
        accessible
        accessibilityLabel={t('credentials.viewer.image', { page: pageNumber })}
        contentFit="contain"
        // Access to a file ends, so the phone keeps no copy.
        cachePolicy="none"
        // Keeps the full resolution for zooming.
        allowDownscaling={false}
        onLoad={(event) => {
          setStatus('loaded');
          onLoad?.(event.source);
        }}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onBrand} />
      )}
    </Column>
  );
}
