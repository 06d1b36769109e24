import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { useActionStatus } from '../../features/actions/useActionStatus';
import type { Draft } from '../../features/import/draftSql';
import { recogniseDraft, recognitionSlot } from '../../features/import/recognition';
import { useCommand } from '../../features/runtime/hooks';
import { counted, namePages } from '../../lib/wording';
import { ActionControl } from '../ai/ActionControl';
import { Banner } from '../Banner';
import { Pill } from '../Pill';

/** Names the PDF's pages that hold no usable text, and asks before sending them for recognition. */
export function UnreadPages({
  draft: { id, unreadPages, sections },
}: {
  draft: Draft;
}): ReactElement {
  const recognise = useCommand(recogniseDraft);
  const slot = recognitionSlot(id);
  const { running } = useActionStatus(slot);
  const [declined, setDeclined] = useState(false);
  const [verb, them] = unreadPages.length === 1 ? ['has', 'it'] : ['have', 'them'];
  const message = `${namePages(unreadPages)} ${verb} not been read`;

  if (declined) {
    return (
      <Banner kind="warning" message={message} detail={`The saved text will not include ${them}.`}>
        <Pill label={`Read ${them}`} hue="violet" onPress={() => setDeclined(false)} />
      </Banner>
    );
  }
  return (
    <>
      <Banner
        kind="warning"
        message={message}
        detail={`The text there is a picture or garbled. Send ${them} for recognition? Otherwise the saved text will not include ${them}. No other page leaves your phone.`}
      >
        {sections.length > 0 && !running && (
          <Pill label="Not now" onPress={() => setDeclined(true)} />
        )}
      </Banner>
      <ActionControl
        slot={slot}
        label={`Send ${counted(unreadPages.length, 'page')}`}
        icon={ScanText}
        look={sections.length > 0 ? 'tinted' : 'raised'}
        working="Recognising the text"
        unit="Page"
        onPress={() => recognise(id)}
      />
    </>
  );
}
