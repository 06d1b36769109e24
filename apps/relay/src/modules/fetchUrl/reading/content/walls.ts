// Cookie notices and other walls, told apart from pages that teach about cookies or consent.
import { countWords } from '@gistling/shared';
import { all, namesOf, textOf } from '../dom';
import { paragraphsOf } from '../writeText';

const LONGEST_NOTICE_WORDS = 800;
const LONGEST_BARRIER_WORDS = 160;

const COOKIES = /cookie|tracking|куки|çerez|クッキー|쿠키|تعريف الارتباط/i;
const CONSENT =
  /consent|agree|accept|reject|einwillig|zustimm|akzeptier|acept|accett|aceit|toestemming|zgod|соглас|同意|동의|موافق/i;
const TOPICS = [
  COOKIES,
  CONSENT,
  /privacy|personal data|datenschutz|confidentialité|privacidad|prywatno|конфиденц|隐私|隱私|プライバシー|خصوصية/i,
  /advertis|\bads\b|personali[sz]|werbung|publici|pubblici|advertent|rekla|реклам|广告|廣告|広告|광고|إعلان/i,
  /partner|partenaire|socios|parceiro|vendor|third.part|партн|合作伙伴|شركا/i,
];
const SITE_SPEAKS =
  /(?<!\p{L})(?:we (?:and|also|use|set|store|process|share|value|care|need your|ask)|our (?:\d+ )?(?:partners|(?:web)?site|services|cookie|privacy|use of)|this (?:web)?site (?:uses|needs|sets|and)|your consent|wir|unsere?|nous|nos|nuestr[oa]s|u(?:tiliza|sa)mos|noi|nostri|utilizziamo|wij|onze|nasz\p{L}*|мы|نستخدم|نحن)(?!\p{L})|本网站|本網站|我[们們]使用|当社|当サイト|당사/iu;
const ACCEPTS =
  /accept|agree|allow|consent|got it|^ok\b|akzeptier|zustimm|einverstanden|acept|accett|aceit|akkoord|zgadzam|приня|соглас|同意|接受|동의|قبول|موافق/i;
const NOTICE_NAME = /\b(?:cookies?|consent|gdpr|cmp|onetrust|didomi|cookiebot|usercentrics)\b/;
const CONTROLS =
  'button,[role="button"],input[type="submit"],input[type="button"],a[class*="btn"],a[class*="button"]';
const BARRIER =
  /(?:please|need to|must) (?:enable|turn on) javascript(?! to (?:view|watch|play))|enable javascript and cookies|(?:verify|verifying|confirm|prove) (?:that )?you(?: are|'re|’re) (?:a human|human|not a (?:ro)?bot)|unusual traffic from your|checking your browser|(?:disable|turn off) your ad ?blocker/i;

function readsAsNotice(paragraphs: string[], leastTopics: number): boolean {
  const text = paragraphs.join('\n');
  const words = countWords(text);
  if (words > LONGEST_NOTICE_WORDS) return false;
  const onTopic = paragraphs.filter((paragraph) => TOPICS.some((topic) => topic.test(paragraph)));
  const topics = TOPICS.filter((topic) => topic.test(text)).length;
  return (
    topics >= (COOKIES.test(text) ? leastTopics : 4) && countWords(onTopic.join('\n')) > words * 0.6
  );
}

/** The nearest element around an Accept button that holds more than buttons. */
function noticeAround(control: Element): Element | null {
  const label = textOf(control) || (control.getAttribute('value') ?? '');
  if (label.length > 50 || !ACCEPTS.test(label)) return null;
  let notice = control.parentElement;
  while (notice && textOf(notice).length < all(notice, CONTROLS).map(textOf).join().length + 50) {
    notice = notice.parentElement;
  }
  return notice;
}

/** Says whether there was one. */
export function removeCookieNotices(body: Element): boolean {
  const named = all(body, 'div,section,aside').filter(
    (box) =>
      NOTICE_NAME.test(namesOf(box)) && !box.querySelector('h1') && !box.closest('main,article'),
  );
  const notices = [...new Set([...named, ...all(body, CONTROLS).slice(0, 200).map(noticeAround)])]
    .filter((box) => box !== null)
    .filter((box) => readsAsNotice(paragraphsOf(box), 2));
  for (const notice of notices) notice.replaceChildren();
  return notices.length > 0;
}

/** What stands in place of the page, if that is all this text is. */
export function wallIn(paragraphs: string[]): 'consent' | 'closed' | null {
  const text = paragraphs.join('\n');
  if (readsAsNotice(paragraphs, 3) && SITE_SPEAKS.test(text) && CONSENT.test(text))
    return 'consent';
  return countWords(text) <= LONGEST_BARRIER_WORDS && BARRIER.test(text) ? 'closed' : null;
}
