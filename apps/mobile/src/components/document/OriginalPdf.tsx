import FileX from 'lucide-react-native/icons/file-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useFileUri } from '../../features/documents/useFileUri';
import { useRuntime } from '../../features/runtime/runtime';
import { Loading } from '../Loading';
import { PageBody } from '../Page';
import { Spotlight } from '../Spotlight';

export function OriginalPdf({ path }: { path: string }): ReactElement {
  const { PdfViewer } = useRuntime();
  const { data: uri, isError } = useFileUri(path);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  if (failed || isError) {
    return (
      <PageBody>
        <Spotlight
          icon={FileX}
          hue="amber"
          title="The original could not be shown"
          message="Its text is still here to read and study."
        />
      </PageBody>
    );
  }
  return uri ? <PdfViewer uri={uri} onError={fail} /> : <Loading />;
}
