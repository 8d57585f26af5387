import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/ListRow';

/** `href` is a route or an external URL. */
export function LinkRow({ href, ...props }: ListRowProps & { href: Href }) {
  return (
    <ListRow
      accessory={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
      onPress={() => router.navigate(href)}
      {...props}
    />
  );
}
