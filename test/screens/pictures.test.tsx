import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { press, renderApp, sees } from './renderApp';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 10, height: 10, saveAsync: async () => ({ uri: 'clean' }), release() {} };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});

it('keeps a photo that was taken while Android closed the app', async () => {
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'photo' }] });
  await renderApp();
  await press('Understood', 'Continue', 'Done');
  await sees('3 words');
});

it('explains a denied camera, whichever prompt was refused, and links to the system settings', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  const camera = {
    request: jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true),
    openSettings: jest.fn(),
  };
  await renderApp(() => ({ camera }));
  await press('Understood', 'Import', 'Scan', 'Open settings', 'Not now', 'Scan', 'Open settings');
  expect(camera.openSettings).toHaveBeenCalledTimes(2);
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});
