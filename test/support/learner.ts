// Uses the app as a learner does: by the names of what is on screen.
import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const SAMPLE = readFileSync(
  join(import.meta.dirname, '../../dev/samples/photosynthesis.md'),
  'utf8',
);

const MIME_TYPES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

export const file = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: MIME_TYPES[name.split('.').pop()!] ?? 'text/plain',
  buffer: Buffer.from(content),
});
type ChosenFile = ReturnType<typeof file>;

export class Learner {
  constructor(readonly page: Page) {}

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Tabs that were opened earlier stay in the page behind the present one. */
  private get onScreen() {
    return this.page.locator(':not([aria-hidden="true"] *):visible');
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).and(this.onScreen);
  }

  part(testId: string) {
    return this.page.getByTestId(testId).and(this.onScreen);
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  sees(words: string | RegExp, timeout?: number) {
    return expect(this.text(words).first()).toBeVisible({ timeout });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name });
  }

  openTab(name: string) {
    return this.tab(name).click();
  }

  select(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async start(answer = 'Understood') {
    await this.page.goto('/');
    await this.tap(answer);
    await expect(this.heading('Library')).toBeVisible();
  }

  async choose(button: string, ...files: ChosenFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(files);
  }

  /** From the Library as far as Review text or the tray. */
  async pick(source: string, ...files: ChosenFile[]) {
    await this.tap('Add study material');
    await this.choose(source, ...files);
  }

  async save() {
    await this.tap('Save');
    await expect(this.tab('Summary')).toBeVisible();
  }

  /** From the Library to the open document. */
  async importText(text = SAMPLE, name = 'notes.md') {
    await this.pick('File', file(name, text));
    await this.save();
  }

  async startWithDocument(text?: string, name?: string) {
    await this.start();
    await this.importText(text, name);
  }

  async generate(tab: 'Summary' | 'Quiz' | 'Cards') {
    await this.openTab(tab);
    await this.tap('Generate');
    await expect(this.button('AI-generated')).toBeVisible();
  }

  async ask(question: string) {
    await this.field('Ask about this document').fill(question);
    await this.tap('Send');
  }

  /** Answers one question for each option given. */
  async answerQuiz(...options: RegExp[]) {
    for (const option of options) {
      await this.button(option).first().click();
      await this.tap(/^(Next question|See result)$/);
    }
  }

  open(title: string) {
    return this.part('library-row').filter({ hasText: title }).click();
  }

  async deleteDocument(title: string) {
    await this.tap(`Options for ${title}`, 'Delete');
    await this.sees('Delete this document?');
    await this.tap('Delete');
    await expect(this.button(`Options for ${title}`)).toBeHidden();
  }
}
