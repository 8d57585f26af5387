import Unlink from 'lucide-react-native/icons/unlink';

import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';

import { navigateToCamera } from './navigation';

export function NotFoundScreen() {
  const { notFoundTitle, notFoundMessage, backToCamera } = strings.common;
  return (
    <Screen>
      <StatusMessage icon={Unlink} title={notFoundTitle} message={notFoundMessage}>
        <Button variant="primary" label={backToCamera} onPress={navigateToCamera} />
      </StatusMessage>
    </Screen>
  );
}
