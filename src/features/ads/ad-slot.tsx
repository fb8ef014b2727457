import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../domain/classification/category';
import { createThemedStyles } from '../../ui/use-theme';
import { lockStatusAtom } from '../../use-cases/app-lock/lock-status';
import { useServices } from '../data/services-context';
import { createAdConsentQuery } from './ad-consent-query';

/** Transactions is absent because it opens with the spending summary. */
const TABS_WITH_ADS: Category[] = ['people', 'promotions', 'unknown'];

/** The app's only ad. It sits below the inbox's list, so its height moves no row. */
export function AdSlot({ tabName }: { tabName: Category }): ReactNode {
  const { ads } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useAtomValue(lockStatusAtom) === 'locked';
  const isAllowed = !isLocked && TABS_WITH_ADS.includes(tabName);
  // The inbox stays mounted under other screens, which the consent form must not cover.
  const { data: consent } = useQuery({
    ...createAdConsentQuery(ads),
    enabled: isAllowed && isFocused,
  });

  return isAllowed && consent?.canRequestAds ? <CollapsibleBanner /> : null;
}

/** Has no height until an ad has loaded. */
function CollapsibleBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Banner } = useServices().ads;
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View
      role="group"
      aria-label={t('settings.ads.slot')}
      aria-hidden={!isLoaded}
      style={isLoaded ? styles.expanded : styles.collapsed}
    >
      <Suspense>
        <Banner onLoad={() => setIsLoaded(true)} onFailure={() => setIsLoaded(false)} />
      </Suspense>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding keeps a tap meant for a row or a tab off the ad.
  expanded: { alignItems: 'center', backgroundColor: colors.background, paddingVertical: 8 },
  collapsed: { height: 0, overflow: 'hidden' },
}));
