import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { strings } from '@/ui/strings';

import { selectPermissions, type PermissionStatuses } from './permissionsSlice';
import { continueWithoutSound, requestPermissions } from './permissionThunks';

const texts = strings.permissions;

export function GateActions({ statuses }: { statuses: PermissionStatuses }) {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const { isRequesting } = useAppSelector(selectPermissions);
  const [areInstructionsShown, setAreInstructionsShown] = useState(false);
  const hasCamera = statuses.camera === 'granted';
  const nextStatus = hasCamera ? statuses.microphone : statuses.camera;

  function requestAccess() {
    setAreInstructionsShown(false);
    void dispatch(requestPermissions());
  }

  async function openSettings() {
    setAreInstructionsShown(!(await permissions.openSystemSettings()));
  }

  return (
    <>
      {nextStatus === 'denied' ? (
        <Button variant="accent" label={strings.common.openSettings} onPress={openSettings} />
      ) : (
        <Button
          variant="accent"
          label={nextStatus === 'granted' ? texts.continue : texts.allowAccess}
          isBusy={isRequesting}
          onPress={requestAccess}
        />
      )}
      {statuses.camera === 'denied' && (
        <Button variant="plain" isCompact label={texts.askAgain} onPress={requestAccess} />
      )}
      {hasCamera && nextStatus !== 'granted' && (
        <Button
          variant="plain"
          isCompact
          label={texts.continueWithoutSound}
          onPress={() => dispatch(continueWithoutSound())}
        />
      )}
      {areInstructionsShown && (
        <Dialog
          {...texts.browserInstructions}
          dismissLabel={strings.common.close}
          onDismiss={() => setAreInstructionsShown(false)}
        >
          <Button variant="primary" label={texts.checkAgain} onPress={requestAccess} />
        </Dialog>
      )}
    </>
  );
}
