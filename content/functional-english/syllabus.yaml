title: Functional Skills English subject content, Level 2
statements:
  - number: '1'
    says: Pick out what matters from a long explanation or presentation.
    taughtIn: [following-speakers]
    assessedBy: [following-speakers.q3, following-speakers.q4]
  - number: '2'
    says: Follow a spoken story or argument.
    taughtIn: [following-speakers]
    assessedBy: [following-speakers.q2, following-speakers.quiz2]
  - number: '3'
    says: Deal well with long questions and with feedback.
    taughtIn: [presentations]
    assessedBy: [presentations.q6, presentations.q8, persuasive-talk]
  - number: '4'
    says: Make requests, and ask exact questions that are to the point.
    taughtIn: [following-speakers]
    assessedBy: [following-speakers.q6, following-speakers.q8, move-it-on]
  - number: '5'
    says: Put ideas across clearly in speech, adding detail when it is needed.
    taughtIn: [presentations]
    assessedBy: [presentations.q1, persuasive-talk]
  - number: '6'
    says: Argue a case aloud, with evidence that persuades.
    taughtIn: [presentations]
    assessedBy: [presentations.quiz2, persuasive-talk]
  - number: '7'
    says: Speak in words that are accurate and right for the situation.
    taughtIn: [presentations, discussions]
    assessedBy: [presentations.q3, discussions.q6, persuasive-talk]
  - number: '8'
    says: Add points that help a discussion to make progress.
    taughtIn: [discussions]
    assessedBy: [discussions.q2, steer-a-meeting, real-discussion]
  - number: '9'
    says: Adapt what you say to the listeners, the purpose and the medium.
    taughtIn: [presentations]
    assessedBy: [presentations.q2, presentations.q4]
  - number: '10'
    says: Come into a discussion, and steer it, in suitable words.
    taughtIn: [discussions]
    assessedBy: [discussions.q8, move-it-on]
  - number: '11'
    says: Know when the main points are enough and when details matter.
    taughtIn: [gist-detail]
    assessedBy: [gist-detail.q1, gist-detail.q8, gym-contract]
  - number: '12'
    says: Compare what texts say, and how they say it.
    taughtIn: [compare-views]
    assessedBy: [compare-views.q8, compare-views.ma8, two-views]
  - number: '13'
    says: Work out meanings that are implied.
    taughtIn: [inference]
    assessedBy: [inference.q8, inference.ma6, between-the-lines]
  - number: '14'
    says: Explain how features and devices shape meaning for a reader.
    taughtIn: [text-devices]
    assessedBy: [text-devices.q8, text-devices.mb3]
  - number: '15'
    says: Use glossaries, keys and other references, including for word meanings.
    taughtIn: [reference-sources, functional-english-1/word-meanings]
    assessedBy: [reference-sources.q3, reference-sources.q8, functional-english-1/word-meanings.q6]
  - number: '16'
    says: Use the way that a simple or complex text is organised to find things.
    taughtIn: [reference-sources, functional-english-1/text-layout]
    assessedBy: [reference-sources.mc2, functional-english-1/text-layout.q4, real-small-print]
  - number: '17'
    says: Judge formality and bias from a text's words.
    taughtIn: [formality-bias]
    assessedBy: [formality-bias.q3, formality-bias.q8, one-story-two-sources]
  - number: '18'
    says: Follow an argument, and separate viewpoints, facts and opinions.
    taughtIn: [arguments, functional-english-1/fact-opinion]
    assessedBy: [arguments.q2, arguments.q8, functional-english-1/fact-opinion.q3]
  - number: '19'
    says: Recognise styles of writing and a writer's voice.
    taughtIn: [style-voice]
    assessedBy: [style-voice.q1, style-voice.q8]
  - number: '20'
    says: Use a wide range of punctuation correctly.
    taughtIn: [punctuation-range, functional-english-1/sentences, functional-english-1/apostrophes]
    assessedBy: [punctuation-range.q6, punctuation-range.q10, functional-english-1/apostrophes.q6, recommend-a-colleague]
  - number: '21'
    says: Use correct grammar, including modal verbs.
    taughtIn: [grammar-modals]
    assessedBy: [grammar-modals.q1, grammar-modals.q5, grammar-modals.q8, advise-a-starter]
  - number: '22'
    says: Spell the words of work, study and daily life, including specialist ones.
    taughtIn: [harder-spelling, functional-english-1/homophones]
    assessedBy: [harder-spelling.q3, harder-spelling.q6, advise-a-starter]
  - number: '23'
    says: Write facts, ideas and opinions clearly and to good effect.
    taughtIn: [cohesion, persuasive-writing]
    assessedBy: [propose-a-change, forum-reply]
  - number: '24'
    says: Write at the length and level of detail that the reader needs.
    taughtIn: [proofreading]
    assessedBy: [proofreading.q3, hotel-letter, funding-email]
  - number: '25'
    says: Organise writing with the right format, lists and tables.
    taughtIn: [documents]
    assessedBy: [documents.q3, documents.q5, waste-report]
  - number: '26'
    says: Hold a text together with linking words and other markers.
    taughtIn: [cohesion]
    assessedBy: [cohesion.q3, cohesion.q6, product-review]
  - number: '27'
    says: Suit your language and register to the reader, and persuade.
    taughtIn: [persuasive-writing]
    assessedBy: [persuasive-writing.q2, propose-a-change, learning-article]
  - number: '28'
    says: Write accurate complex sentences, in paragraphs.
    taughtIn: [complex-sentences, cohesion]
    assessedBy: [complex-sentences.q3, recommend-a-colleague, forum-reply]
