// What is on a page but no part of its text: controls, captions, navigation and promotions.
import { all, namesOf, removeWhere, textOf } from './dom';

const NEVER_TEXT = `script,style,noscript,template,svg,canvas,video,audio,iframe,object,select,
  textarea,dialog,nav,rt,rp,del,s,strike,[role="navigation"],[role="tooltip"]`;

const CAPTION_NAME = /\b(?:\w*caption|credits?|cutline|bildunterschrift|legende)\b/;

export function removeNonText(body: Element): void {
  for (const element of all(body, NEVER_TEXT)) element.remove();
}

export function removeClutter(body: Element): void {
  removeWhere(
    body,
    (element) =>
      element.localName === 'figcaption' ||
      (CAPTION_NAME.test(namesOf(element)) && textOf(element).length < 800),
  );
}
