// Requests with a marker planted in everything that a learner sends.
import { chatReply } from '@gistling/dev/standInModel/chatReply';
import { studyReply } from '@gistling/dev/standInModel/studyReply';
import type { RouteName } from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import type { MockFailure, MockOptions } from '../support/mistralMock';
import { jpegSaying, textOfPage } from '../support/ocrPages';
import { from } from './startPair';

export const MARKER = 'Quillwort';
const ADDRESS = '203.0.113.77';
const INSTALL_ID = randomUUID();
const PAGE = jpegSaying(`${MARKER} grows in lakes.`);

export const MARKED_SENDER = from(ADDRESS, INSTALL_ID);
export const SENDER_MARKER = new RegExp(`${ADDRESS}|${INSTALL_ID}`, 'i');
export const ANY_MARKER = new RegExp(`${MARKER}|${PAGE.base64}|${SENDER_MARKER.source}`, 'i');

const text = [
  `${MARKER} grows on the stony bottom of cold mountain lakes.`,
  `The hollow leaves of ${MARKER} store carbon dioxide during the night.`,
  `Botanists place ${MARKER} beside the giant clubmosses of ancient swamps.`,
  `Instead of seeds, ${MARKER} releases spores from swollen leaf bases.`,
  `Fertiliser from nearby farms harms ${MARKER} because algae block the sunlight.`,
  `Ducks and muskrats dig up ${MARKER} for its starchy underground corm.`,
  `In summer droughts ${MARKER} survives by resting in hardened mud.`,
  `Fossils show that ${MARKER} spread widely after the Permian extinction.`,
].join(' ');
const chunks = [{ start: 0, text }];

export const MARKED_PAGE_HTML = `<title>${MARKER}</title><article><p>${text}</p></article>`;

/** One request for each route of the contract. `site` is where the web page is served. */
export function markedRequests(site: string) {
  const requests: Record<RouteName, object> = {
    summary: { chunks, length: 'long' },
    quiz: { chunks, count: 5 },
    cards: { chunks },
    chat: {
      chunks,
      history: [{ role: 'user', content: `What is ${MARKER}?` }],
      question: `Where does ${MARKER} grow?`,
    },
    ocr: { pages: [PAGE] },
    fetchUrl: { url: `${site}/${MARKER}?q=${MARKER}` },
  };
  return Object.entries(requests) as [RouteName, object][];
}

/** Answers from the text it is given, so the marker comes back in every reply. */
export const standIn: MockOptions = {
  reply: (call) => (call.format ? studyReply(call) : chatReply(call)),
  recognise: textOfPage,
};

export const MISTRAL_FAILURES: MockFailure[] = [
  { status: 400 },
  { status: 401 },
  { status: 422 },
  { status: 429, retryAfter: '3600' },
  { status: 500 },
  { fault: 'drop' },
  { fault: 'garbage' },
];
