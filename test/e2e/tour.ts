// A walk through every screen and its states, stopping at each.
import { file, SAMPLE, type Learner } from '../support/learner';
import { CANNED } from '../support/cannedResults';
import { makePasswordPdf, makePdf } from '../support/makePdf';
import { pagePicture } from '../support/pictures';
import { answers, delayed, refuses, serverError, type StandInRelay } from '../support/standInRelay';

const LONG_TITLE =
  'Photosynthesis, respiration and the other ways in which living things get energy: week four, with all of the extra notes';
const LONG_OPTION = ', which goes on for long enough to need several lines on a small phone';

type Stop = (name: string) => Promise<void>;
type Walk = (
  learner: Learner,
  relay: StandInRelay,
  stopAt: (words: string) => Promise<void>,
) => Promise<void>;

const welcomeAndSettings: Walk = async (learner, _relay, stopAt) => {
  await learner.page.goto('/');
  await stopAt('Your notes, your say');
  await learner.tap('How AI processing works');
  await stopAt('What each action sends');
  await learner.tap('Back', 'Understood');
  await stopAt('No study material yet');
  await learner.tap('Settings');
  await stopAt('Today’s AI usage');
  await learner.tap('Premium');
  await stopAt('a month');
  await learner.tap('Buy');
  await stopAt('Your limits are lifted');
  await learner.tap('Continue', 'Delete all data');
  await stopAt('Delete all data?');
  await learner.page.goto('/document/gone');
  await stopAt('This document is not here');
};

const importing: Walk = async (learner, relay, stopAt) => {
  relay.script('fetchUrl', refuses(422, 'Page could not be read.'));
  relay.script('ocr', delayed());
  await learner.start();
  await learner.pick('PDF', file('locked.pdf', await makePasswordPdf()));
  await stopAt('password-protected');
  await learner.page.context().clearPermissions();
  await learner.page.context().grantPermissions([]);
  await learner.tap('Scan');
  await stopAt('Camera access is off');
  await learner.tap('Not now', 'Web address');
  await learner.field('Web address').fill('example.org/tides');
  await learner.tap('Get text');
  await stopAt('Paste the text instead');
  await learner.tap('Back');
  await learner.choose(
    'Image',
    file('1.jpg', pagePicture('Tides')),
    file('2.jpg', pagePicture('Waves')),
  );
  await stopAt('2 pages');
  await learner.tap('Done');
  await stopAt('Page 1 of 2');
  await learner.tap('Cancel', 'Back', 'PDF');
  await learner.page.context().setOffline(true);
  await stopAt('Needs internet');
  await learner.page.context().setOffline(false);
  await learner.choose(
    'Replace',
    file(
      'a.pdf',
      await makePdf([{ heading: 'Tides', text: 'The moon pulls the sea.' }, { picture: true }]),
    ),
  );
  await stopAt('Page 2 has not been read');
  await learner.tap('Save', 'View original');
  await learner.page.getByRole('img', { name: 'Page 2 of the original' }).waitFor();
  await stopAt('View text');
};

const summaryAndQuiz: Walk = async (learner, relay, stopAt) => {
  const lengthened = (question) => ({
    ...question,
    options: question.options.map((option) => option + LONG_OPTION),
  });
  relay.script(
    'quiz',
    answers((body) => ({ questions: CANNED.quiz(body).questions.map(lengthened) })),
  );
  relay.script('summary', serverError);
  await learner.startWithDocument(
    `${SAMPLE.replace('\n', '\n\n| Stage | Place |\n|---|---|\n| Light | *Thylakoid* |\n\n1. Catch `light`\n2. Build sugar\n')}`,
  );
  await stopAt('Thylakoid');
  await learner.openTab('Summary');
  await learner.select('Medium');
  await learner.tap('Generate');
  await stopAt('Something went wrong on our side');
  await learner.tap('Retry');
  await stopAt('AI-generated');
  await learner.openTab('Quiz');
  await stopAt('Test yourself');
  await learner.tap('Generate');
  await stopAt('Question 1 of 5');
  await learner.tap(/^A: /);
  await stopAt('The text says so about light');
  await learner.tap('Next question', /^A: /);
  await stopAt('Wrong');
  await learner.tap(/^Show in text/);
  await stopAt('until the sun rises');
  await learner.tap('Back', 'Next question');
  await learner.answerQuiz(/^C: /, /^C: /, /^A: /);
  await stopAt('3 out of 5');
};

const cardsChatAndLibrary: Walk = async (learner, relay, stopAt) => {
  await learner.startWithDocument(`${LONG_TITLE}\n\n${SAMPLE}`);
  await learner.openTab('Cards');
  await stopAt('Make it stick');
  await learner.tap('Generate');
  await stopAt('Card 1 of 10');
  await learner.tap(/^Question: /);
  await stopAt('Show in text');
  await learner.tap('Not known', 'Not known', ...Array(8).fill('Known'));
  await stopAt('Session finished');
  await learner.tap('All cards');
  await stopAt('Generate more');
  await learner.tap('Add card', 'Save');
  await stopAt('Write the answer.');
  await learner.tap('Close');

  await learner.openTab('Chat');
  await stopAt('Ask the text');
  await learner.ask('Why do leaves look green?');
  await stopAt('Make a card');
  await learner.ask('Who won the football?');
  await learner.sees('Not in this document');
  relay.script('chat', serverError);
  await learner.ask('What is rubisco?');
  await stopAt('Not answered');
  await learner.button('AI-generated').last().click();
  await learner.part('sent-request').last().scrollIntoViewIfNeeded();
  await stopAt('Sent from this phone');

  await learner.tap('Back', 'Back');
  await stopAt('2 not known');
  await learner.tap(/^Options for/);
  await stopAt('Rename');
  await learner.tap('Rename');
  await stopAt('Save');
  await learner.tap('Close');
  await learner.page.getByRole('searchbox').fill('zzz');
  await stopAt('No title matches');
};

export const WALKS = { welcomeAndSettings, importing, summaryAndQuiz, cardsChatAndLibrary };

export function take(walk: Walk, learner: Learner, relay: StandInRelay, stop: Stop) {
  return walk(learner, relay, async (words) => {
    await learner.sees(words);
    await stop(words);
  });
}
