import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { OpenDocumentContext, useStoredDocument } from '../../features/documents/documents';
import { Loading } from '../Loading';
import { Page } from '../Page';
import { PageHeader } from '../PageHeader';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DOCUMENT_TABS, DocumentTabBar } from './DocumentTabBar';

export function DocumentScreen({ id }: { id: string }): ReactElement {
  const document = useStoredDocument(id);
  if (document === undefined) return <Loading />;
  if (document === null) return <NotFoundScreen what="document" />;
  return (
    <OpenDocumentContext value={document}>
      <Page>
        <PageHeader title={document.title} />
        <Tabs
          backBehavior="history"
          tabBar={(bar) => <DocumentTabBar {...bar} />}
          screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        >
          {DOCUMENT_TABS.map(({ route }) => (
            <Tabs.Screen key={route} name={route} initialParams={{ id }} />
          ))}
        </Tabs>
      </Page>
    </OpenDocumentContext>
  );
}
