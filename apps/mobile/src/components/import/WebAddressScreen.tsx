import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect, useState, type ReactElement } from 'react';
import { useActionStatus } from '../../features/actions/useActionStatus';
import {
  abandonWebPage,
  beginPasting,
  importWebPage,
  WEB_PAGE_SLOT,
} from '../../features/import/importWebPage';
import { parseWebAddress } from '../../features/import/webAddress';
import { useCommand } from '../../features/runtime/hooks';
import { ActionControl } from '../ai/ActionControl';
import { Field } from '../Field';
import { Dock, Page, PageBody } from '../Page';
import { PageHeader } from '../PageHeader';
import { Pill } from '../Pill';
import { Typography } from '../Typography';

const review = (): void => router.replace('/import/review');

export function WebAddressScreen(): ReactElement {
  const abandon = useCommand(abandonWebPage);
  const fetchPage = useCommand(importWebPage);
  const paste = useCommand(beginPasting);
  const { dismiss } = useActionStatus(WEB_PAGE_SLOT);
  const [typed, setTyped] = useState('');
  const [checked, setChecked] = useState(false);
  const { url, fault } = parseWebAddress(typed);

  useEffect(() => () => void abandon(), [abandon]);

  function submit(): void {
    setChecked(true);
    if (url) void fetchPage(url, review);
  }

  function edit(text: string): void {
    setTyped(text);
    setChecked(false);
    dismiss();
  }

  return (
    <Page>
      <PageHeader title="Web address" />
      <PageBody>
        <Field
          label="Web address"
          placeholder="example.org/article"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="go"
          value={typed}
          onChangeText={edit}
          onSubmitEditing={submit}
          error={checked ? fault : null}
        />
        <Typography variant="note" tone="secondary">
          Our relay fetches the page and sends back its readable text. Pages behind a sign-in cannot
          be read. This uses none of your AI actions.
        </Typography>
      </PageBody>
      <Dock>
        <ActionControl
          slot={WEB_PAGE_SLOT}
          label="Get text"
          working="Fetching the page"
          free
          onPress={submit}
          remedies={
            <Pill
              label="Paste the text instead"
              icon={ClipboardPaste}
              hue="violet"
              onPress={async () => (await paste(url)) && review()}
            />
          }
        />
      </Dock>
    </Page>
  );
}
