import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** 'cards' have a button, 'rows' have an icon tile, and 'detail' is a title above a large card. */
export type SkeletonShape = 'cards' | 'rows' | 'detail';

function Bar({
  width,
  height = spacing.md,
}: {
  width: DimensionValue;
  height?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.divider }} />
  );
}

function SkeletonCard({ shape }: { shape: SkeletonShape }): ReactNode {
  return (
    <Card gap="lg">
      <Row gap="md">
        {shape === 'rows' && <Bar width={sizes.iconTile} height={sizes.iconTile} />}
        <Column fill gap="sm">
          <Bar width="70%" height={spacing.lg} />
          <Bar width="45%" />
        </Column>
        <Bar width="20%" height={spacing.xl} />
      </Row>
      {shape === 'cards' && <Bar width="100%" height={sizes.touchTarget} />}
      {shape === 'detail' && <Bar width="100%" height={sizes.map} />}
    </Card>
  );
}

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const followingShape = shape === 'detail' ? 'rows' : shape;
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <SkeletonCard shape={shape} />
      <SkeletonCard shape={followingShape} />
      <SkeletonCard shape={followingShape} />
    </Column>
  );
}
