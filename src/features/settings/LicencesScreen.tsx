import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/features/shell/navigation';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/ui/Screen';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import licences from '../../../assets/licences.json';

function LicenceRow({ packageName, licenceId, text }: (typeof licences)[number]) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        label={packageName}
        description={licenceId}
        aria-expanded={isExpanded}
        accessory={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable variant="footnote" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

export function LicencesScreen() {
  return (
    <Screen>
      <ScreenHeader title={strings.settings.licences} onBack={navigateBack} />
      <ScreenScrollView>
        <ListSection>
          {licences.map((licence) => (
            <LicenceRow key={licence.packageName} {...licence} />
          ))}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.lg, paddingTop: 0 } });
