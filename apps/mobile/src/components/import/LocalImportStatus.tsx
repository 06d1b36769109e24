import type { ReactElement } from 'react';
import type { LocalImport } from '../../features/import/useLocalImport';
import { useCommand } from '../../features/runtime/hooks';
import type { Runtime } from '../../features/runtime/runtime';
import { CAMERA_DENIED } from '../../lib/pickers';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Typography } from '../Typography';
import { WorkInProgress } from '../WorkInProgress';

const openSystemSettings = ({ camera }: Runtime): Promise<void> => camera.openSettings();

/** How an import on the phone is going, or why it stopped. */
export function LocalImportStatus({
  progress,
  problem,
  cancel,
  dismiss,
}: LocalImport): ReactElement | null {
  const openSettings = useCommand(openSystemSettings);
  if (progress)
    return (
      <WorkInProgress
        label="Reading on this phone"
        unit="Page"
        progress={progress}
        onCancel={cancel}
      />
    );
  if (problem !== CAMERA_DENIED)
    return problem && <Banner kind="problem" message={problem.message} />;
  return (
    <Sheet title={CAMERA_DENIED.message} onClose={dismiss}>
      <Typography tone="secondary">
        Gistling needs the camera to photograph the pages you want to study. You can allow it in
        your phone’s settings. Image, PDF and File work without it.
      </Typography>
      <Button label="Open settings" onPress={openSettings} />
      <Button label="Not now" look="bare" onPress={dismiss} />
    </Sheet>
  );
}
