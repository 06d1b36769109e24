import { CHAT_HISTORY_MESSAGES, CHAT_WORDS, PLAN_WORDS, type RouteName } from '@gistling/shared';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import { formatNumber } from '../../lib/wording';
import type { Hue } from '../../theme/tokens';

interface RequestKind {
  title: string;
  icon: LucideIcon;
  hue: Hue;
  /** Exactly what the request holds. */
  detail: string;
  /** What "Sent from this phone" counts. */
  unit: string;
}

/**
 * Every route of the relay, as the explanation words it. A new route does not compile without its
 * entry.
 */
export const REQUEST_KINDS: Record<RouteName, RequestKind> = {
  summary: {
    title: 'Summary',
    icon: NotepadText,
    hue: 'violet',
    unit: 'word',
    detail: `The document’s text, up to ${formatNumber(PLAN_WORDS.free)} words (${formatNumber(PLAN_WORDS.premium)} on Premium), and the length you chose.`,
  },
  quiz: {
    title: 'Quiz',
    icon: ListChecks,
    hue: 'sky',
    unit: 'word',
    detail: 'The same text, and the number of questions.',
  },
  cards: {
    title: 'Cards',
    icon: Layers,
    hue: 'pink',
    unit: 'word',
    detail: 'The same text, and which passages already have a card. Not the cards themselves.',
  },
  chat: {
    title: 'Chat',
    icon: MessageCircle,
    hue: 'emerald',
    unit: 'word',
    detail: `Your question, this chat’s last ${CHAT_HISTORY_MESSAGES} messages, and up to ${formatNumber(CHAT_WORDS)} words of the document, picked on your phone.`,
  },
  ocr: {
    title: 'Text recognition',
    icon: ScanText,
    hue: 'amber',
    unit: 'page',
    detail:
      'The pictures you took or chose, with all that can be seen in them. From a PDF, only the pages your phone could not read, and only once you agree.',
  },
  fetchUrl: {
    title: 'Web address',
    icon: Globe,
    hue: 'sky',
    unit: 'address',
    detail:
      'The address. Our relay fetches the page, so the site sees our relay and not you. Mistral gets nothing.',
  },
};
