import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkle from 'lucide-react-native/icons/sparkle';

import { selectEntitlementStatus } from '@/features/entitlement/entitlementSlice';
import { selectIsStoreBusy } from '@/features/entitlement/purchaseSlice';
import { restorePurchases } from '@/features/entitlement/purchaseThunks';
import { prefsChanged, selectPrefs } from '@/features/prefs/prefsSlice';
import { navigateBack } from '@/features/shell/navigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';
import { strings } from '@/ui/strings';
import { SwitchRow } from '@/ui/SwitchRow';

import { ClearGalleryRow } from './ClearGalleryRow';
import { LinkRow } from './LinkRow';

const { settings } = strings;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(selectPrefs);
  const entitlementStatus = useAppSelector(selectEntitlementStatus);
  const isStoreBusy = useAppSelector(selectIsStoreBusy);

  return (
    <Screen>
      <ScreenHeader title={settings.title} onBack={navigateBack} />
      <ScreenScrollView>
        <ListSection>
          <LinkRow icon={Sparkle} href="/paywall" {...settings.plan[entitlementStatus]} />
          <ListRow
            icon={RotateCcw}
            label={settings.restorePurchases}
            disabled={isStoreBusy}
            onPress={() => dispatch(restorePurchases())}
          />
        </ListSection>
        <ListSection title={settings.capturesSection}>
          <SwitchRow
            icon={Images}
            label={settings.saveOriginal}
            description={settings.saveOriginalDescription}
            isOn={prefs.saveOriginal}
            onChange={(saveOriginal) => dispatch(prefsChanged({ saveOriginal }))}
          />
          <ClearGalleryRow />
        </ListSection>
        <ListSection title={settings.privacySection}>
          <SwitchRow
            icon={ChartNoAxesColumn}
            label={settings.analytics}
            description={settings.analyticsDescription}
            isOn={prefs.analyticsEnabled}
            onChange={(analyticsEnabled) => dispatch(prefsChanged({ analyticsEnabled }))}
          />
        </ListSection>
        <ListSection>
          <LinkRow icon={Info} href="/settings/about" label={settings.about} />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
