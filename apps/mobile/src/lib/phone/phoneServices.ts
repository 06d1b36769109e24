import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { DeviceServices } from '../services';
import { watchPhoneConnectivity } from './phoneConnectivity';
import { phoneFiles } from './phoneFiles';
import { PhonePdfViewer } from './PhonePdfViewer';
import { shareFromPhone } from './phoneSharing';
import { connectToSqlite } from './sqliteConnection';

export function createPhoneServices(): DeviceServices {
  return {
    connect: connectToSqlite,
    files: phoneFiles,
    camera: { request: async () => (await requestCameraPermissionsAsync()).granted, openSettings },
    connectivity: watchPhoneConnectivity(),
    shareTextFile: shareFromPhone,
    PdfViewer: PhonePdfViewer,
  };
}
