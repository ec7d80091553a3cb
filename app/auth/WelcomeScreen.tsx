import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeRoleCard } from '@/components/auth/WelcomeRoleCard';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { OnBrandContext, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenPublicPage } from '@/hooks/links';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

const PUBLIC_PAGES = ['terms', 'privacy'] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const openPublicPage = useOpenPublicPage();

  return (
    <OnBrandContext value>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={[styles.screen, { backgroundColor: colors.brand }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="lg" justify="center" style={styles.introduction}>
            <Row gap="lg">
              <Logo />
              <Text variant="screenTitle">Cuspday</Text>
            </Row>
            <Text role="heading" variant="display">
              {t('auth.headline')}
            </Text>
            <Text variant="input" isMuted>
              {t('auth.introduction')}
            </Text>
          </Column>
          <WelcomeRoleCard userRole="candidate" />
          <WelcomeRoleCard userRole="office" />
          <Row wrap justify="center">
            {PUBLIC_PAGES.map((page) => (
              <Touchable
                key={page}
                role="link"
                onPress={() => openPublicPage(`/${page}`)}
                style={styles.link}
              >
                <Text variant="caption" isMuted>
                  {t(`auth.${page}`)}
                </Text>
              </Touchable>
            ))}
          </Row>
        </ScrollView>
      </SafeAreaView>
    </OnBrandContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  introduction: { flexGrow: 1, padding: spacing.sm },
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
