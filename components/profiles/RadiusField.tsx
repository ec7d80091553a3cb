import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { DistanceUnit } from '@/shared/enums';
import { RADIUS_RANGE, type TravelRadiusValues } from '@/shared/schemas/profiles';
import { RadiusDiagram } from './RadiusDiagram';

interface RadiusFieldProps {
  control: Control<TravelRadiusValues>;
  unit: DistanceUnit;
  home: { city: string; region: string };
}

const RADIUS_STEP = 5;

export function RadiusField({ control, unit, home }: RadiusFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { value: radius, onChange } = useController({ control, name: 'radius' }).field;
  const radiusText = t('profiles.radius.value', { radius, unit });
  const { min, max } = RADIUS_RANGE;

  return (
    <Card variant="brand" gap="lg">
      <Column align="center">
        <Text variant="overline" align="center" isMuted>
          {t('profiles.radius.origin', { origin: `${home.city}, ${home.region}` })}
        </Text>
        <Text variant="display" isTabular aria-live="polite">
          {radiusText}
        </Text>
      </Column>
      <Row>
        <IconButton
          icon="minus"
          label={t('profiles.radius.decrease')}
          isDisabled={radius <= min}
          onPress={() => onChange(Math.max(min, radius - RADIUS_STEP))}
        />
        <Column fill>
          <Slider
            aria-label={t('profiles.radius.title')}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={radius}
            aria-valuetext={radiusText}
            value={radius}
            minimumValue={min}
            maximumValue={max}
            step={RADIUS_STEP}
            tapToSeek
            minimumTrackTintColor={colors.brandAccent}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.onBrand}
            onValueChange={onChange}
            style={styles.slider}
          />
        </Column>
        <IconButton
          icon="plus"
          label={t('profiles.radius.increase')}
          isDisabled={radius >= max}
          onPress={() => onChange(Math.min(max, radius + RADIUS_STEP))}
        />
      </Row>
      <RadiusDiagram radius={radius} />
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
