import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { selectIsBackgroundOnlyEnabled } from '@/features/gates/gatesSlice';
import { GLOWS } from '@/rendering/glows';
import { LOOKS } from '@/rendering/looks';
import { useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

const { benefits } = strings.paywall;
const BENEFITS = [
  { icon: Layers, text: benefits.formatLooks(LOOKS.length) },
  { icon: Sparkles, text: benefits.formatGlows(GLOWS.filter((glow) => !glow.isFree).length) },
  { icon: SquareUserRound, text: benefits.backgroundOnly, needsBackgroundOnly: true },
  { icon: Timer, text: benefits.duration },
  { icon: BadgeCheck, text: benefits.watermark },
];

export function BenefitList() {
  const isBackgroundOnlyEnabled = useAppSelector(selectIsBackgroundOnlyEnabled);
  const visibleBenefits = BENEFITS.filter(
    (benefit) => isBackgroundOnlyEnabled || !benefit.needsBackgroundOnly,
  );
  return (
    <View role="list" style={styles.list}>
      {visibleBenefits.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon icon={icon} size={18} color="textSecondary" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});
