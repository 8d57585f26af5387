import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';

import { getErrorCode } from '@/domain/errors';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';

interface ErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** `children` are further buttons. */
export function ErrorScreen({ error, onRetry, children }: PropsWithChildren<ErrorScreenProps>) {
  return (
    <Screen>
      <StatusMessage icon={TriangleAlert} {...strings.errors[getErrorCode(error)]}>
        <Button variant="primary" label={strings.common.retry} onPress={onRetry} />
        {children}
      </StatusMessage>
    </Screen>
  );
}
