// Wikis, textbooks and manuals mark their content, so it can be taken whole, with no guessing.
import { all, textOf } from '../dom';

const MEDIAWIKI = '#mw-content-text .mw-parser-output';
const CONTAINERS = {
  mediaWiki: MEDIAWIKI,
  openStax: '#main-content [data-type="page"]',
  libreTexts: '.mt-content-container',
  arXiv: '.ltx_document',
  sphinx:
    'div.body[role="main"],.rst-content [itemprop="articleBody"],.bd-article,#furo-main-content',
  mkDocs: '.md-content__inner',
  docusaurus: '.theme-doc-markdown',
  gitHub: 'article.markdown-body',
};

const APPARATUS = `button,.reflist,.references,.refbegin,.navbox,.vertical-navbox,table.sidebar,.hatnote,
  .metadata,.ambox,.noprint,.sistersitebox,.thumb,.gallery,.printfooter,.ltx_bibliography,
  .ltx_authors,.mt-content-footer`;
const LINK_SECTION =
  /^(?:see also|further reading|external links|references|siehe auch|weblinks|voir aussi|liens externes|véase también|enlaces externos|ver também|ligações externas|voci correlate|collegamenti esterni|см\. также|ссылки|[参參][见見]|[参參]考文[献獻]|外部(?:链接|連結|リンク)|関連項目|같이 보기|외부 링크|انظر أيضً?ا|وصلات خارجية|روابط خارجية)$/i;

function removeLinkSections(article: Element): void {
  for (const heading of all(article, 'h2').filter((h2) => LINK_SECTION.test(textOf(h2)))) {
    const start = heading.closest('.mw-heading') ?? heading;
    while (start.nextElementSibling?.matches(':not(h2,.mw-heading2)')) {
      start.nextElementSibling.remove();
    }
    start.remove();
  }
}

export function markedContent(body: Element): Element | null {
  const [content] = all(body, Object.values(CONTAINERS).join())
    .map((element) => ({ element, size: element.textContent?.length ?? 0 }))
    .sort((a, b) => b.size - a.size)
    .map(({ element }) => element);
  if (!content) return null;
  for (const element of all(content, APPARATUS)) element.remove();
  if (content.matches(MEDIAWIKI)) removeLinkSections(content);
  return content;
}
