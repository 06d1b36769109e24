import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { deckSlot } from '../../features/cards/deck';
import { generateAndStart } from '../../features/cards/session';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { ActionControl } from '../ai/ActionControl';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { Dock, PageBody } from '../Page';
import { Spotlight } from '../Spotlight';

export function EmptyDeck({ onAdd }: { onAdd: () => void }): ReactElement {
  const document = useOpenDocument();
  const generate = useCommand(generateAndStart);
  return (
    <>
      <PageBody>
        <Spotlight
          icon={Layers}
          hue="pink"
          title="Make it stick"
          message="One fact on each card. Those you don’t know yet come back first."
        >
          <CoverageNote />
          <Button label="Add card" icon={Plus} look="bare" onPress={onAdd} />
        </Spotlight>
      </PageBody>
      <Dock>
        <ActionControl
          slot={deckSlot(document.id)}
          label="Generate"
          icon={Sparkles}
          working="Writing your cards"
          onPress={() => generate(document)}
        />
      </Dock>
    </>
  );
}
