import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';

import { IconButton } from '@/ui/IconButton';
import { strings } from '@/ui/strings';

import { Tool } from './Tool';

interface CompareToolProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The button equivalent of holding the picture. */
export function CompareTool({ isOn, onChange }: CompareToolProps) {
  return (
    <Tool caption={strings.review.compare}>
      <IconButton
        role="switch"
        aria-checked={isOn}
        icon={SquareSplitHorizontal}
        variant="surface"
        label={strings.review.compareLabel}
        isActive={isOn}
        onPress={() => onChange(!isOn)}
      />
    </Tool>
  );
}
