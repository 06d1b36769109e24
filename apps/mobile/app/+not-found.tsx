import type { ReactElement } from 'react';
import { NotFoundScreen } from '../src/components/shell/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen what="page" />;
}
