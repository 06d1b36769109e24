import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../services';

export function PhonePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return <Pdf source={{ uri }} onError={onError} fitPolicy={0} style={styles.pdf} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
