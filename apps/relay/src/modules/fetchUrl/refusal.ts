// Why a page could not be read, in words for the learner. None of them repeats the address.
import { MIN_WEB_PAGE_WORDS } from '@gistling/shared';
import { RelayError } from '../../RelayError';

const CAUSES = {
  'not-web': 'The address must start with http or https.',
  unreachable: 'No public site answered at this address.',
  missing: 'The site has no page at this address.',
  closed: 'The site asks for a sign-in or turns apps away.',
  'site-error': 'The site answered with an error.',
  slow: 'The site took too long to answer.',
  'too-large': 'It is too large.',
  pdf: 'This address leads to a PDF: download it and import it as a PDF.',
  'not-a-page': 'This address leads to a file, not to a web page.',
  garbled: 'Its characters came out garbled.',
  consent: 'The site shows only a cookie notice.',
  'too-short': `It has fewer than ${MIN_WEB_PAGE_WORDS} words of text.`,
} as const;

export type Cause = keyof typeof CAUSES;

export function refusal(cause: Cause): RelayError {
  return new RelayError(422, 'page-unreadable', `Page could not be read. ${CAUSES[cause]}`);
}
