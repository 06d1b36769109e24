import { MAX_PAGES } from '@gistling/shared';
import { FlashList } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useActionStatus } from '../../features/actions/useActionStatus';
import { isInTray, useDraft } from '../../features/import/draft';
import type { Draft } from '../../features/import/draftSql';
import { recogniseDraft, recognitionSlot } from '../../features/import/recognition';
import { useLocalImport } from '../../features/import/useLocalImport';
import { useCommand } from '../../features/runtime/hooks';
import { counted } from '../../lib/wording';
import { ActionControl } from '../ai/ActionControl';
import { Button } from '../Button';
import { Loading } from '../Loading';
import { Dock, Page } from '../Page';
import { PageHeader } from '../PageHeader';
import { Typography } from '../Typography';
import { DiscardDraft } from './DiscardDraft';
import { Leave } from './Leave';
import { LocalImportStatus } from './LocalImportStatus';
import { TrayPage } from './TrayPage';

function Tray({ tray }: { tray: Draft }): ReactElement {
  const local = useLocalImport();
  const recognise = useCommand(recogniseDraft);
  const slot = recognitionSlot(tray.id);
  const locked = useActionStatus(slot).running || local.progress !== null;
  const source = tray.sourceType === 'scan' ? 'scan' : 'image';
  const pages = tray.picturePaths;

  return (
    <Page>
      <PageHeader title={counted(pages.length, 'page')}>
        <DiscardDraft />
      </PageHeader>
      <FlashList
        data={pages}
        keyExtractor={(path) => path}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <TrayPage
            tray={tray}
            path={item}
            index={index}
            locked={locked}
            onRetake={() => local.start(source, { tray, retake: item })}
          />
        )}
        ListFooterComponent={
          <Dock>
            <Typography variant="note" tone="secondary" centred>
              Done sends these pictures for text recognition, without their location.
            </Typography>
          </Dock>
        }
      />
      <Dock>
        <LocalImportStatus {...local} />
        {!locked && pages.length < MAX_PAGES && (
          <Button
            label="Add page"
            icon={Plus}
            look="tinted"
            onPress={() => local.start(source, { tray })}
          />
        )}
        <ActionControl
          slot={slot}
          label="Done"
          icon={Check}
          working="Recognising the text"
          unit="Page"
          disabled={locked}
          onPress={() => recognise(tray.id)}
        />
      </Dock>
    </Page>
  );
}

export function TrayScreen(): ReactElement {
  const draft = useDraft();
  if (draft === undefined) return <Loading />;
  if (draft === null) return <Leave />;
  return isInTray(draft) ? <Tray tray={draft} /> : <Redirect href="/import/review" />;
}
