import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/ui/Button';
import { strings } from '@/ui/strings';

import { ErrorScreen } from './ErrorScreen';
import { navigateToCamera } from './navigation';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen error={error} onRetry={retry}>
      <Button label={strings.common.backToCamera} onPress={navigateToCamera} />
    </ErrorScreen>
  );
}
