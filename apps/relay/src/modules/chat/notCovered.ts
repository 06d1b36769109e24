// The answer to a question that the document does not cover. The relay words it itself wherever
// it can, so that nothing the model knows from elsewhere slips in.

const ENGLISH = 'The document does not cover this.';
const SENTENCES = new Map(
  Object.entries({
    en: ENGLISH,
    ar: 'لا يتناول المستند هذا الموضوع.',
    de: 'Dazu steht nichts im Dokument.',
    es: 'El documento no trata este tema.',
    fr: 'Le document ne traite pas de ce sujet.',
    hi: 'दस्तावेज़ में इसके बारे में जानकारी नहीं है।',
    id: 'Dokumen ini tidak membahas hal tersebut.',
    it: 'Il documento non tratta questo argomento.',
    ja: 'この文書には、その内容は書かれていません。',
    ko: '문서에서 이 내용은 다루지 않습니다.',
    nl: 'Hierover staat niets in het document.',
    pl: 'Dokument nie porusza tego tematu.',
    pt: 'O documento não aborda este assunto.',
    ru: 'В документе об этом не говорится.',
    th: 'เอกสารไม่ได้กล่าวถึงเรื่องนี้',
    tr: 'Belgede bu konu ele alınmıyor.',
    uk: 'У документі про це не йдеться.',
    vi: 'Tài liệu không đề cập đến điều này.',
    zh: '文档中没有涉及这个问题。',
  }),
);

/** [NONE:de], also without its code or brackets. Python's x[None] is not one. */
const MARKER =
  /[*`]{0,2}(?:\\?[[【] ?(?:NONE|[Nn]one(?=:))(?: ?[:：] ?([A-Za-z]{2,3})[\w-]{0,8})? ?\\?[\]】]|\bNONE:([a-z]{2})\b)[*`]{0,2}/;
/** One short clause without figures leaves no room for "…, but Argentina won in 2022". */
const BARE_SENTENCE = /^[\p{L}\p{M} '’\u200c-]{8,80}(?:[.。।۔]|$)/u;

export function notCoveredSentence(language: string): string {
  return SENTENCES.get(language) ?? ENGLISH;
}

/** Where the model says that the document has no answer, and what the learner is told instead. */
export function findNotCovered(written: string): { at: number; sentence: string } | null {
  const marker = MARKER.exec(written);
  const rest = written.slice(marker ? marker.index + marker[0].length : 0).trim();
  const known = [...SENTENCES.values()].find((sentence) => rest.startsWith(sentence));
  if (!marker) return known ? { at: 0, sentence: known } : null;
  const language = (marker[1] ?? marker[2] ?? '').toLowerCase();
  const sentence = SENTENCES.get(language) ?? known ?? BARE_SENTENCE.exec(rest)?.[0] ?? ENGLISH;
  return { at: marker.index, sentence };
}
