import Flag from 'lucide-react-native/icons/flag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { Deck } from '../../features/cards/cardsSql';
import { closeSession, openSession, undoMark } from '../../features/cards/session';
import type { Session } from '../../features/cards/sessionSlice';
import { useOpenDocument } from '../../features/documents/documents';
import { useCommand } from '../../features/runtime/hooks';
import { counted } from '../../lib/wording';
import { CoverageNote } from '../ai/CoverageNote';
import { Button } from '../Button';
import { Dock, PageBody } from '../Page';
import { Spotlight } from '../Spotlight';
import { Row } from '../Stacks';
import { StatTiles } from '../StatTiles';
import { PILE_LOOKS } from './piles';
import { ResetAll } from './ResetAll';

export function SessionEnd({ deck, session }: { deck: Deck; session: Session }): ReactElement {
  const { id } = useOpenDocument();
  const start = useCommand(openSession);
  const undo = useCommand(undoMark);
  const close = useCommand(closeSession);
  const known = session.marks.filter((mark) => mark.known).length;
  const notKnown = session.marks.length - known;
  const verdict =
    notKnown > 0
      ? ({
          icon: Flag,
          hue: 'violet',
          message: `${counted(notKnown, 'card')} to go until you know them all.`,
        } as const)
      : ({
          icon: PartyPopper,
          hue: 'emerald',
          message: 'You knew every one. Each comes back when it is due.',
        } as const);

  return (
    <>
      <PageBody>
        <Spotlight title="Session finished" {...verdict}>
          <StatTiles
            stats={[
              { ...PILE_LOOKS.unknown, value: notKnown },
              { ...PILE_LOOKS.known, value: known },
            ]}
          />
          {deck.coveredWords !== null && <CoverageNote coveredWords={deck.coveredWords} />}
          <Row wrap justify="center">
            <Button label="Undo" icon={Undo2} look="bare" onPress={() => undo(id)} />
            <ResetAll />
          </Row>
        </Spotlight>
      </PageBody>
      <Dock>
        {notKnown > 0 && (
          <Button label="Review not-known again" onPress={() => start(id, ['unknown'])} />
        )}
        <Button
          label="All cards"
          look={notKnown > 0 ? 'tinted' : 'raised'}
          onPress={() => close(id)}
        />
      </Dock>
    </>
  );
}
