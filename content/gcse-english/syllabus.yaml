title: GCSE English language subject content, scope of study
statements:
  - number: '1'
    says: Read closely and critically. Find themes and information, infer with evidence, judge how useful a text is, spot bias and misused evidence, and allow for context and other readings.
    taughtIn: [unseen-texts, functional-english/inference, quotations, characters, themes, evaluation, older-texts, functional-english/arguments, functional-english/formality-bias, testing-evidence]
    assessedBy: [unseen-texts.quiz6, quotations.quiz6, characters.quiz6, themes.quiz6, evaluation.q11, evaluation.quiz5, older-texts.quiz6, testing-evidence.quiz5, mr-aldous, judge-the-chef, check-the-claims]
  - number: '2'
    says: Pick out main themes, sum up one text and bring together ideas from several.
    taughtIn: [themes, synthesis]
    assessedBy: [themes.quiz3, themes.quiz6, synthesis.quiz6, two-journeys]
  - number: '3'
    says: Explain and judge the effects of a writer's words, grammar, form and structure, using the right terms.
    taughtIn: [word-choice, imagery, sentence-effects, language-answer, structure, evaluation, functional-english/style-voice, viewpoints]
    assessedBy: [word-choice.quiz6, imagery.quiz6, sentence-effects.quiz6, viewpoints.quiz2, the-empty-room, crossing-structure, doctors-letter, judge-the-employer]
  - number: '4'
    says: Compare texts critically, for their ideas and their methods.
    taughtIn: [functional-english/compare-views, comparison]
    assessedBy: [comparison.quiz3, comparison.quiz6, two-kinds-of-work, two-swimmers]
  - number: '5'
    says: Write clearly and consistently to describe, narrate, explain, instruct, inform and argue. Suit the reader and the form, and work from other people's information.
    taughtIn:
      - description
      - narrative
      - crafting
      - forms
      - argument
      - functional-english-1/sentences
      - functional-english-1/commas
      - functional-english-1/apostrophes
      - functional-english-1/paragraphs
      - functional-english-1/grammar
      - functional-english-1/spelling
      - functional-english-1/homophones
      - functional-english/punctuation-range
      - functional-english/complex-sentences
      - functional-english/harder-spelling
      - functional-english/cohesion
      - functional-english/documents
      - functional-english/proofreading
    assessedBy: [narrative.quiz5, crafting.quiz6, forms.quiz6, a-moment-in-sentences, then-and-now, three-shots, leaflet-from-notes, creative-return, viewpoint-letter]
  - number: '6'
    says: Write for impact. Choose and order points, support them with evidence and quotation, stir feeling and use rhetorical devices.
    taughtIn: [functional-english/persuasive-writing, argument, rhetoric]
    assessedBy: [argument.quiz6, rhetoric.quiz3, rhetoric.quiz6, viewpoint-article, viewpoint-speech, say-it-for-real]
  - number: '7'
    says: Plan and give a talk that suits its purpose and its audience.
    taughtIn: [functional-english/presentations, spoken-presentation]
    assessedBy: [spoken-presentation.quiz6, rehearse-your-talk, talk-to-a-listener]
  - number: '8'
    says: Listen to questions and feedback, and respond well.
    taughtIn: [functional-english/presentations, spoken-presentation]
    assessedBy: [spoken-presentation.quiz5, after-the-talk, talk-to-a-listener]
  - number: '9'
    says: Speak in Standard English where the setting calls for it.
    taughtIn: [spoken-presentation]
    assessedBy: [spoken-presentation.quiz2, spoken-presentation.quiz3, talk-to-a-listener]
beyond: [exam-plan]
