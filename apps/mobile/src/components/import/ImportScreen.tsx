import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDraft } from '../../features/import/draft';
import { useLocalImport } from '../../features/import/useLocalImport';
import { useOnline } from '../../features/runtime/hooks';
import type { SourceType } from '../../lib/db/schema';
import { Banner } from '../Banner';
import { Dock, Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Pill } from '../Pill';
import { Row } from '../Stacks';
import { Typography } from '../Typography';
import { DraftBanner } from './DraftBanner';
import { LocalImportStatus } from './LocalImportStatus';
import { SourceTile } from './SourceTile';

const CHOICES: { source: SourceType; needsRelay: boolean; next: string }[] = [
  { source: 'scan', needsRelay: true, next: '/import/pages' },
  { source: 'pdf', needsRelay: false, next: '/import/review' },
  { source: 'image', needsRelay: true, next: '/import/pages' },
  { source: 'file', needsRelay: false, next: '/import/review' },
  { source: 'url', needsRelay: true, next: '/import/web' },
];
type Choice = (typeof CHOICES)[number];

export function ImportScreen(): ReactElement {
  const online = useOnline();
  const draft = useDraft();
  const local = useLocalImport();
  const [replacingWith, setReplacingWith] = useState<Choice>();

  async function begin({ source, next }: Choice): Promise<void> {
    setReplacingWith(undefined);
    if (source === 'url' || (await local.start(source))) router.navigate(next);
  }

  return (
    <Page>
      <PageHeader title="Import" />
      <PageBody>
        <DraftBanner />
        <Row wrap gap="md">
          {CHOICES.map((choice) => (
            <SourceTile
              key={choice.source}
              source={choice.source}
              offline={choice.needsRelay && !online}
              onPress={() => (draft ? setReplacingWith(choice) : begin(choice))}
            />
          ))}
        </Row>
        <Typography variant="note" tone="secondary" centred>
          Up to 20 MB and 50 pages. You can check the text before saving.
        </Typography>
      </PageBody>
      <Dock>
        <LocalImportStatus {...local} />
        {/* Not a sheet: iOS would close a picker together with the sheet that opened it. */}
        {replacingWith && (
          <Banner
            kind="warning"
            message="Replace your draft?"
            detail="There is one draft at a time. The unsaved one is deleted once the new import has worked."
          >
            <Pill label="Replace" hue="rose" onPress={() => begin(replacingWith)} />
            <Pill label="Keep draft" onPress={() => setReplacingWith(undefined)} />
          </Banner>
        )}
      </Dock>
    </Page>
  );
}
