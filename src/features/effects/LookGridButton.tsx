import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { strings } from '@/ui/strings';

export function LookGridButton(props: Pick<IconButtonProps, 'onPress' | 'disabled' | 'variant'>) {
  return <IconButton icon={LayoutGrid} label={strings.effects.allLooks} {...props} />;
}
