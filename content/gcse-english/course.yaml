title: GCSE English Language
description: Prepare for GCSE English Language, whether it is your first try or a resit. You learn a method for every kind of reading question, write stories and arguments, and rehearse your talk. There are no set books.
level: 1/2
sector: 12
names: [gcse english, gcse english language, english language, gcse english resit, english resit]
serves:
  - qualifications:
      - GCSE English Language
    kinds: [GCSE]
    covers: all
sources:
  - { title: 'English language: GCSE subject content and assessment objectives', publisher: Department for Education }
  - { title: GCSE English Language (8700) specification, publisher: AQA }
checkedOn: 2027-01-09
modules:
  - id: fiction
    title: Getting into a story
    concepts: [unseen-texts, functional-english/inference, quotations, characters, themes]
    assessments: [mr-aldous, read-something-new]
  - id: language
    title: How writers use language
    requires: [fiction]
    concepts: [word-choice, imagery, sentence-effects, language-answer]
    assessments: [the-empty-room]
  - id: structure-evaluation
    title: Structure and evaluation
    requires: [language]
    concepts: [structure, evaluation]
    assessments: [crossing-structure, judge-the-chef]
  - id: punctuation
    title: Sentences and punctuation
    concepts:
      - functional-english-1/sentences
      - functional-english-1/commas
      - functional-english-1/apostrophes
      - functional-english-1/paragraphs
      - functional-english/punctuation-range
      - functional-english/complex-sentences
    assessments: [a-moment-in-sentences]
  - id: grammar-spelling
    title: Grammar, spelling and links
    requires: [punctuation]
    concepts:
      - functional-english-1/grammar
      - functional-english-1/spelling
      - functional-english-1/homophones
      - functional-english/harder-spelling
      - functional-english/cohesion
    assessments: [then-and-now]
  - id: creative-writing
    title: Descriptions and stories
    requires: [structure-evaluation, punctuation]
    concepts: [description, narrative, crafting]
    assessments: [three-shots, writers-notebook]
  - id: non-fiction
    title: Non-fiction, old and new
    requires: [language]
    concepts: [older-texts, functional-english/style-voice, viewpoints, functional-english/arguments, functional-english/formality-bias, testing-evidence]
    assessments: [doctors-letter, check-the-claims]
  - id: two-texts
    title: Working with two texts
    requires: [non-fiction]
    concepts: [synthesis, functional-english/compare-views, comparison]
    assessments: [two-journeys, two-kinds-of-work]
  - id: viewpoint-writing
    title: Writing your viewpoint
    requires: [non-fiction, grammar-spelling]
    concepts: [functional-english/documents, forms, functional-english/persuasive-writing, argument, rhetoric]
    assessments: [leaflet-from-notes, say-it-for-real]
  - id: speaking
    title: Your spoken presentation
    concepts: [functional-english/presentations, spoken-presentation]
    assessments: [rehearse-your-talk, after-the-talk, talk-to-a-listener]
  - id: exam
    title: Ready for the exam
    requires: [creative-writing, two-texts, viewpoint-writing]
    concepts: [functional-english/proofreading, exam-plan]
    assessments:
      - judge-the-employer
      - two-swimmers
      - creative-early-morning
      - viewpoint-article
      - creative-return
      - viewpoint-letter
      - creative-storm
      - viewpoint-speech
