import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Page, PageBody } from '../Page';
import { Spotlight } from '../Spotlight';

interface FailureScreenProps {
  title: string;
  message: string;
  /** The ways on from here. */
  children: ReactNode;
}

export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <Page>
      <PageBody>
        <Spotlight icon={TriangleAlert} hue="amber" {...props} />
      </PageBody>
    </Page>
  );
}
