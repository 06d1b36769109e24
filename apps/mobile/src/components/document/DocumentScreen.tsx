import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { OpenDocumentContext, useStoredDocument } from '../../features/documents/documents';
import { Loading } from '../Loading';
import { Page } from '../Page';
import { PageHeader } from '../PageHeader';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DOCUMENT_TABS, DocumentTabBar } from './DocumentTabBar';

const PAUSE_MS = 120;

/**
 * How many tabs are drawn ahead of their first visit: one more after each pause, once the document
 * is up.
 */
function useTabsPrepared(opened: boolean): number {
  const [prepared, setPrepared] = useState(0);
  useEffect(() => {
    if (!opened || prepared === DOCUMENT_TABS.length) return;
    const timer = setTimeout(() => startTransition(() => setPrepared(prepared + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [opened, prepared]);
  return prepared;
}

export function DocumentScreen({ id }: { id: string }): ReactElement {
  const document = useStoredDocument(id);
  const prepared = useTabsPrepared(Boolean(document));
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
          {DOCUMENT_TABS.map(({ route }, index) => (
            <Tabs.Screen
              key={route}
              name={route}
              initialParams={{ id }}
              options={{ lazy: index >= prepared }}
            />
          ))}
        </Tabs>
      </Page>
    </OpenDocumentContext>
  );
}
