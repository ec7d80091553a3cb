import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, StyleSheet, Text, View } from 'react-native';
import { radii, spacing, typography } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

/** The links that Mapbox requires on a map. They are at the top, clear of the platform's own notices. */
export function MapAttribution(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('profiles.improveMap'), url: 'https://apps.mapbox.com/feedback/' },
  ];
  return (
    <View style={[styles.attribution, { backgroundColor: colors.surface }]}>
      {links.map(({ label, url }) => (
        <Pressable key={url} role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
          <Text
            allowFontScaling={false}
            style={[typography.tab, { color: colors.onSurfaceVariant }]}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderBottomLeftRadius: radii.control,
  },
  link: { padding: spacing.xxs },
});
