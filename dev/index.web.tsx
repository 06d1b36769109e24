// The entry in a browser: browser versions of what only a phone has.
import '@expo/metro-runtime';
import { connectToSqlite } from '@gistling/mobile/src/lib/phone/sqliteConnection';
import { browserFiles } from './browser/browserFiles';
import { BrowserPdfViewer } from './browser/BrowserPdfViewer';
import {
  browserCamera,
  browserConnectivity,
  claimThisTab,
  downloadTextFile,
} from './browser/browserServices';
import { fallBackToSansSerif } from './browser/fontFallback';
import { startDevApp } from './startDevApp';

fallBackToSansSerif();
startDevApp({
  connect: () => claimThisTab().then(connectToSqlite),
  files: browserFiles,
  camera: browserCamera,
  connectivity: browserConnectivity,
  shareTextFile: downloadTextFile,
  PdfViewer: BrowserPdfViewer,
});
