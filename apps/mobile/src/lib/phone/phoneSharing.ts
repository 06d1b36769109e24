import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS_FOLDER } from './phoneFiles';

/**
 * The file stays until the next clean-up: on Android the other app reads it after the sheet closes.
 */
export async function shareFromPhone(name: string, content: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}
