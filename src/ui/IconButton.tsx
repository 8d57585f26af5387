import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { RoundButton, type RoundButtonProps } from './RoundButton';

export interface IconButtonProps extends RoundButtonProps {
  icon: LucideIcon;
}

export function IconButton({ icon, ...props }: IconButtonProps) {
  return (
    <RoundButton {...props}>
      <Icon icon={icon} />
    </RoundButton>
  );
}
