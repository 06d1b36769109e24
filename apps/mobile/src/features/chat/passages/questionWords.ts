// The words of a question that name no topic, by language.

interface QuestionWords {
  /** Grammar, question words and the phrases of asking. */
  filler: string;
  /** Words that ask about the text as a whole when no topic stands beside them. */
  overview: string;
}

export const QUESTION_WORDS: Record<string, QuestionWords> = {
  en: {
    filler: `a about again all also am an and another any are as at be because been being briefly but
      by can could d describe detail did do does doing don elaborate else example examples explain
      for from get give go had has have he her here him his how i if in into is it its just kind know
      like list ll m many may me mean means might more most much must my need no not of ok okay on
      one or other our please re s say says she should simple simpler simply so some t tell than
      thank thanks that the their them then there these they this those to up us ve very want was we
      were what when where which who whom whose why will with would yes you your`,
    overview: `article chapter concepts document essay facts gist idea ideas important key learn
      lecture main notes outline overview paper pdf point points recap remember study summarise
      summarize summary takeaways terms text theme themes things tldr topic topics whole words`,
  },
};
