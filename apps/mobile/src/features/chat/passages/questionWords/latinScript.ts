// Question words in the Latin script, by ISO 639-1 code. Of two that fit equally, the first wins.
import type { QuestionWords } from './QuestionWords';

export const LATIN_SCRIPT: Record<string, QuestionWords> = {
  en: {
    filler: `a about according again all also am an and another any are as at be because been being
      briefly but by can could describe detail did do does doesn doing don elaborate else exactly
      example examples explain for from get give go had has have he her here him his how i if in
      into is it its just know like list ll many may me mean means might more most much must my need
      no not of ok okay on one or other our please put re really rephrase s say says she should
      simpler simplify simply so some t tell than thank thanks that the their them then there these they this
      those to up us ve very want was we were what whats when where which who whom whose why will
      with would yes you your`,
    general: `argument central concepts conclusion core essential facts findings ideas important
      key main major message points sentences terms themes things topics vocabulary words`,
    manner: `big brief bullet covered discussed easy english entire exam few five language learn
      overall plain quick remember short simple study three top understand way whole`,
    text: 'article book chapter document essay file lecture lesson notes paper passage pdf story text',
    summary:
      'gist outline overview recap rundown summarise summarize summary synopsis takeaways tldr',
  },
  de: {
    filler: `aber alle als am an auch auf aus bedeutet bei beispiel bitte das dass davon dazu dem den
      denn der des die dies diese diesem diesen dieser dieses du ein eine einem einen einer einfach
      einfacher er erklär erkläre erklären es fass fasse fassen für geht genau genauer gib gibt haben
      hat ich im in ist kann kannst kennen können kurz man mehr mir mit muss nach nenne nicht noch
      oder sich sie sind soll sollte steht über um und vom von wann waren warum was welche welchem
      welchen welcher welches wer werden weshalb wie wieso wird wissen wo wofür worum wovon wozu
      wurde wurden zu zum zur`,
    general: `aussagen begriffe fakten ideen punkte sätzen thema themen wesentlichen wichtige
      wichtigsten worten zentralen`,
    manner: 'einfachen ganzen handelt kurze lernen merken prüfung',
    text: 'artikel buch dokument inhalt kapitel skript text vorlesung',
    summary: `fachbegriffe hauptaussagen hauptgedanken hauptpunkte hauptthema kernaussagen kernpunkte
      schlüsselbegriffe überblick zusammen zusammenfassen zusammenfassung`,
  },
  es: {
    filler: `a al como con conocer cuál cuáles cuándo cuánto cuántos dame de debería debo del dice
      dime dónde ejemplo el en es esa ese eso esta este esto explica explícame explicar favor fue ha
      hay haz hazme la las lo los más me no o para por porque puedes qué quién saber se significa
      son su sus sobre un una y`,
    general: 'clave conceptos ideas importantes palabras principales puntos temas términos',
    manner: 'breve forma manera sencilla simple trata',
    text: 'artículo capítulo documento libro texto',
    summary: 'resume resúmeme resumen resumir',
  },
  fr: {
    filler: `à au aux avec c ça ce cela ces cet cette combien comment connaître d dans de des devrais
      dis dit dois donne du elle en est et exemple explique expliquer expliquez fais il je l la le
      les me moi ne ou par pas peux plus pour pourquoi qu quand que quel quelle quelles quels qui
      quoi s savoir se signifie simplement sont sur t tu un une vous y`,
    general: `clés concepts essentiels idées importants mots notions points principales
      principaux sujet termes thèmes`,
    manner: 'agit bref court parle retenir simples',
    text: 'article chapitre cours document livre texte',
    summary: 'aperçu résumé résumer résumez',
  },
  pt: {
    filler: `a ao as com como conhecer da das de deveria devo diz do dos e em essa esse esta este
      exemplo explica explique faça favor foi isso mais me na não no o onde os ou para por porque
      quais qual quando que quem saber são se significa sobre um uma`,
    general: `chave conceitos ideias importantes palavras pontos principais principal temas
      termos`,
    manner: 'breve forma maneira simples trata',
    text: 'artigo capítulo documento livro texto',
    summary: 'resuma resumir resumo',
  },
  it: {
    filler: `a al che chi come con conoscere cos cosa da dei del della devo di dice dove dovrei e
      esempio fai fammi gli i il in l la le lo mi nel non o per perché più qual quale quali quando
      questa questo sapere si significa sono spiega spiegami su un una`,
    general: 'chiave concetti idee importanti parole principali punti temi termini',
    manner: 'breve modo parla semplice',
    text: 'articolo capitolo documento libro testo',
    summary: 'riassumere riassumi riassunto',
  },
  nl: {
    filler: `dat de deze die dit een eenvoudig en er gaat geef het hoe ik in is kennen leg me met
      moet niet of op over te uit van vat voor waar waarom wanneer wat welke weten wie zijn`,
    general: 'begrippen belangrijkste ideeën punten termen',
    manner: 'eenvoudige korte',
    text: 'artikel document hoofdstuk tekst',
    summary: 'hoofdpunten kernbegrippen samen samenvatting sleutelbegrippen',
  },
  pl: {
    filler: `a co czy czym dlaczego do gdzie i jak jaka jaki jakie jest kiedy kto mi na nie o po
      powinienem powinnam prosto są się tego ten to tym w wyjaśnij wytłumacz z znać`,
    general: 'główne kluczowe myśli najważniejsze pojęcia punkty słowami terminy',
    manner: 'krótko prostymi',
    text: 'artykuł dokument rozdział tekst tekstu',
    summary: 'podsumowanie podsumuj streszczenie streść',
  },
  tr: {
    filler: `açıkla anlat bana basitçe bilmeliyim bilmem bir bu da de gerekiyor hakkında hangi için
      ile kim mi mu nasıl ne neden nedir neler nelerdir nerede niçin peki şekilde ve`,
    general: 'ana anahtar fikirler kavramları noktalar önemli temel terimler terimleri',
    manner: 'basit kısa kısaca',
    text: 'belge bölüm makale metin metni metnin',
    summary: 'özet özetle',
  },
  id: {
    filler: `adalah apa bagaimana dan dari dengan di harus ini itu jelaskan kapan kenapa ketahui mana
      mengapa perlu saja saya secara sederhana siapa tentang tolong untuk yang`,
    general: 'gagasan ide istilah kunci penting poin pokok utama utamanya',
    manner: 'mudah singkat',
    text: 'artikel bab dokumen teks',
    summary: 'rangkum rangkuman ringkas ringkasan',
  },
};
