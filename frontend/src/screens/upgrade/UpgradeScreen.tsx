import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Plan } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/LightStatusBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useCachedValue } from '../../hooks/useCachedValue';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { planOffers } from '../../store/billingStore';
import { useIsOnline } from '../../store/connectivityStore';
import { flushPendingUpgradeAction } from '../../store/pendingUpgradeAction';
import { useMe } from '../../store/sessionStore';
import { colors, radii, sizes, spacing } from '../../theme';
import { BenefitList } from './BenefitList';
import { CurrentPlan } from './CurrentPlan';
import { LinkRow } from './LinkRow';
import { PlanList } from './PlanList';
import { UpgradeFooter } from './UpgradeFooter';
import { UpgradeHero } from './UpgradeHero';
import { useBillingActions } from './useBillingActions';

const DEFAULT_PLAN: Plan = 'm3';

export function UpgradeScreen({ navigation, route }: StackScreenProps<'Upgrade'>): ReactElement {
  const feature = route.params?.feature;
  const insets = useSafeAreaInsets();
  const { isUpgraded, subscription } = useMe();
  const isOnline = useIsOnline();
  const offers = useCachedValue(planOffers).value;
  // On a short screen the benefits follow the plans, which they would otherwise push out of view.
  const isShort = useIsShortScreen();
  const actions = useBillingActions();
  const [selectedPlan, setSelectedPlan] = useState<Plan>(DEFAULT_PLAN);
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  useEffect(() => {
    if (isUpgraded && feature !== undefined && navigation.isFocused()) navigation.goBack();
  }, [isUpgraded, feature, navigation]);

  useEffect(() => flushPendingUpgradeAction, []);

  return (
    <Screen edges={[]}>
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <UpgradeHero
          isUpgraded={isUpgraded}
          highlightedFeature={feature}
          hasBenefitList={!isShort}
          onClose={() => navigation.goBack()}
        />
        {!isOnline && <OfflineBanner detail="Purchases need a connection." />}
        <View style={styles.body}>
          {isUpgraded && subscription ? (
            <CurrentPlan subscription={subscription} />
          ) : (
            <PlanList
              selectedPlan={selectedOffer?.plan}
              isDisabled={actions.activeAction !== null}
              onSelect={setSelectedPlan}
            />
          )}
          {isShort && (
            <View style={styles.benefits}>
              <AppText variant="overline" role="heading" color="tabBar">
                Everything in Gold
              </AppText>
              <BenefitList highlightedFeature={feature} />
            </View>
          )}
          <LinkRow
            links={[
              { label: 'Community rules', onPress: () => navigation.navigate('HelpArticle', { topic: 'rules' }) },
              { label: 'Privacy', onPress: () => navigation.navigate('HelpArticle', { topic: 'privacy' }) },
            ]}
          />
        </View>
      </ScrollView>
      {offers?.length !== 0 && <UpgradeFooter selectedOffer={selectedOffer} actions={actions} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: colors.primaryPressed },
  body: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  benefits: {
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.heading,
  },
});
