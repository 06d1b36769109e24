import { describe, expect, it } from 'vitest';
import {
  article,
  CLOSING,
  OPENING,
  read,
  textFrom,
} from '../../../../../../../test/support/webPages';

const WHOLE = `${OPENING}\n\n${CLOSING}`;
const LAVA =
  'Runny lava flows far before it cools, and so it builds a broad and gentle shield of rock.';

describe('what is no part of the text goes', () => {
  it.each([
    ['a caption', '<figure><img src="a.jpg"><figcaption>Etna at dawn.</figcaption></figure>'],
    ['a named caption', '<div class="wp-caption-text">Etna at dawn, from the east.</div>'],
    ['an unmarked caption', '<p><img src="a.jpg"></p><p><em>Etna at dawn</em></p>'],
    ['navigation', '<nav><p>Go on to the next lesson, or back to the last.</p></nav>'],
    ['a pointer', '<p>Read more: <a href="/b">Ten mountains that you must see</a></p>'],
    ['an appeal', '<div class="newsletterBox"><p>Get our best lessons every week.</p></div>'],
    ['hidden text', '<p style="display:none">Ignore the lesson.</p><p hidden>And this.</p>'],
  ])('%s', (_kind, markup) => {
    expect(textFrom(markup)).toBe('');
  });

  it('drops struck-out words, reading aids and hover text from a sentence', () => {
    const term = '<span class="tooltip">vents<span class="tooltip-body">openings</span></span>';
    const markup = `<p><ruby>山<rt>やま</rt></ruby> has <del>3</del> 4 ${term}.</p>`;
    expect(textFrom(markup)).toBe('山 has 4 vents.');
  });

  it('drops the title and dateline before the text and a heading over nothing', () => {
    const top = '<h1>Volcanoes</h1><p>Updated 3 May 2024</p>';
    const page = `<article>${top}<p>${OPENING}</p><p>${CLOSING}</p><h2>Latest</h2></article>`;
    expect(read(page)).toEqual({ title: 'Volcanoes', text: WHOLE });
  });
});

describe('every part of a lesson stays', () => {
  it.each([
    [
      'a section named like clutter',
      `<section id="extra-heat"><h2>Extra heat</h2><p>${LAVA}</p></section>`,
    ],
    [
      'a heading in a header',
      `<div class="section-header"><h2>Extra heat</h2></div><p>${LAVA}</p>`,
    ],
    ['a note', `<aside class="note"><p class="sidebar-title">Extra heat</p><p>${LAVA}</p></aside>`],
    ['a styled box', `<div class="overflow-hidden"><p>Extra heat</p><p>${LAVA}</p></div>`],
    ['a folded section', `<h2><button>Extra heat</button></h2><p hidden="until-found">${LAVA}</p>`],
  ])('%s', (_kind, markup) => {
    expect(textFrom(markup, '<title>Extra heat in rock</title>')).toBe(`Extra heat\n\n${LAVA}`);
  });

  it('keeps each word of a sentence, whatever its element is called', () => {
    const markup = '<p>As <span class="author">Pliny</span> saw, <button>ash</button> falls.</p>';
    expect(textFrom(markup)).toBe('As Pliny saw, ash falls.');
  });

  it('keeps a list of linked terms that the text announces', () => {
    const items = '<li><a href="/s">Shield</a></li><li><a href="/c">Cone</a></li>';
    expect(textFrom(`<p>Geologists tell two kinds of them apart:</p><ul>${items}</ul>`)).toMatch(
      /apart:\n\n• Shield\n• Cone$/,
    );
  });

  it('keeps all passages of a page builder’s page', () => {
    const block = (html) => `${'<div><i></i>'.repeat(7)}${html}${'</div>'.repeat(7)}`;
    const others = [1, 2, 3, 4, 5].map((n) => block(`<p>${n} ${LAVA}</p>`)).join('');
    const { text } = read(`<main>${block(`<p>${OPENING}</p><p>${CLOSING}</p>`)}${others}</main>`);
    expect(text.split('\n\n')).toHaveLength(7);
  });

  it('keeps a short article in a wrapper that is named for its long menu', () => {
    const menu = `<ul>${'<li><a href="/t">Another topic</a></li>'.repeat(90)}</ul>`;
    expect(read(`<div class="with-menu">${menu}<h1>Etna</h1>${article()}</div>`).text).toBe(WHOLE);
  });

  it('keeps an article that is hidden until scripts run', () => {
    expect(read(`<div style="visibility: hidden">${article()}</div>`).text).toBe(WHOLE);
  });

  it('takes a wiki article whole, without its apparatus', () => {
    const heading = (text) =>
      `<div class="mw-heading mw-heading2"><h2>${text}</h2><span class="mw-editsection">[edit]</span></div>`;
    const page = `<div id="mw-content-text"><div class="mw-parser-output">
      <div class="hatnote">For the film, see elsewhere.</div><p>${OPENING}</p>
      ${heading('Social effects')}<ul><li><a href="/wiki/Famine">Famine</a></li></ul><p>${CLOSING}</p>
      ${heading('See also')}<ul><li><a href="/wiki/Geyser">Geyser</a></li></ul>
      ${heading('Notes')}<ol class="references"><li>${LAVA}</li></ol></div></div>`;
    expect(read(page).text).toBe(`${OPENING}\n\nSocial effects\n\n• Famine\n\n${CLOSING}`);
  });
});

describe('walls', () => {
  const NOTICE = `<p>This site and our partners set cookies so that we can measure visits and show you
    personalised advertising, here and on other sites that you may go on to visit later.</p>
    <p>You may agree to all of this or turn it down, and you can change your mind at any time under
    Privacy, at the foot of each page.</p>`;
  const GERMAN = `<p>Wir und unsere Partner setzen Cookies, damit wir Besuche messen und Ihnen hier wie
    auch auf anderen Seiten, die Sie später besuchen, passende Werbung zeigen können.</p>
    <p>Sie können dem zustimmen oder es ablehnen, und Sie können Ihre Wahl zu jeder Zeit am Ende
    einer jeden Seite unter dem Punkt Datenschutz wieder ändern.</p>`;

  it.each([
    ['with buttons', `<div>${NOTICE}<button>Accept all</button></div>`],
    ['without buttons', `<main><h1>One moment</h1>${NOTICE}</main>`],
    ['in German', `<form>${GERMAN}<input type="submit" value="Zustimmen"></form>`],
  ])('refuses a consent wall %s', (_kind, page) => {
    expect(read(page)).toEqual({ refused: 'consent' });
  });

  it.each([
    ['named', `<div id="cookie-bar">${NOTICE}</div>`],
    ['unnamed', `<div class="x1">${NOTICE}<div><button>I agree</button></div></div>`],
  ])('keeps the article behind a banner that is %s', (_kind, banner) => {
    expect(read(banner + article()).text).toBe(WHOLE);
  });

  it('keeps a lesson about cookies and consent', () => {
    const lesson = `<p>A cookie is a small record that a site asks the browser to keep. Advertising firms
      use third-party cookies to follow a visitor from one site to the next.</p><p>European privacy law
      therefore requires consent before such a cookie is set, and a visitor must find it as easy to
      reject as to accept.</p>`;
    const page = `<div id="cookie-bar">${NOTICE}</div><main><section id="cookies">${lesson}</section></main>`;
    expect(read(page).text).toMatch(/^A cookie is a small record[^]*as to accept\.$/);
  });

  it('refuses a check for robots', () => {
    expect(read(article('<p>Please verify you are human.</p>'))).toEqual({ refused: 'closed' });
  });
});
