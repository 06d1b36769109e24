// The moves between screens that more than one place makes.
import type { TextRange } from '@gistling/shared';
import { router } from 'expo-router';

/** Back, or to the Library where a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToLibrary(): void {
  router.dismissTo('/');
}

export function openDocument(id: string): void {
  router.navigate({ pathname: '/document/[id]', params: { id } });
}

/** Opens the Text tab at a passage. Unlike a tap on a tab, this is a step that Back undoes. */
export function showInText(id: string, { start, end }: TextRange): void {
  router.navigate({ pathname: '/document/[id]', params: { id, start, end, visit: Date.now() } });
}

export function openPremium(reason?: 'limit'): void {
  router.navigate({ pathname: '/premium', params: reason ? { reason } : {} });
}

export function openAiExplanation(): void {
  router.navigate('/ai-processing');
}

/** After an import: the new document over the Library, with the import's screens gone. */
export function openSavedDocument(id: string): void {
  goToLibrary();
  openDocument(id);
}
