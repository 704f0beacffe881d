title: Functional Skills English
description: Learn the Level 2 English that jobs and courses ask for. You read between the lines, weigh arguments, write letters, reports and articles, and rehearse speaking. Every skill comes with a method and small steps.
level: 2
sector: 12
names: [functional skills english, functional english, functional skills english level 2, english level 2, literacy level 2]
serves:
  - qualifications:
      - Functional Skills English
    kinds: [Functional Skills]
    covers: all
sources:
  - { title: 'Functional Skills subject content: English', publisher: Department for Education }
checkedOn: 2027-01-09
modules:
  - id: finding-information
    title: Finding what you need
    concepts: [gist-detail, functional-english-1/text-layout, functional-english-1/word-meanings, reference-sources]
    assessments: [gym-contract, real-small-print]
  - id: meaning
    title: Meaning and tone
    requires: [finding-information]
    concepts: [functional-english-1/fact-opinion, inference, text-devices, style-voice]
    assessments: [between-the-lines]
  - id: judging
    title: Weighing and comparing texts
    requires: [meaning]
    concepts: [formality-bias, arguments, compare-views]
    assessments: [two-views, one-story-two-sources]
  - id: punctuation
    title: Sentences and punctuation
    concepts: [functional-english-1/sentences, functional-english-1/apostrophes, punctuation-range, complex-sentences]
    assessments: [recommend-a-colleague]
  - id: grammar-spelling
    title: Grammar and spelling
    requires: [punctuation]
    concepts: [grammar-modals, functional-english-1/homophones, harder-spelling]
    assessments: [advise-a-starter]
  - id: writing
    title: Writing for a purpose
    requires: [judging, grammar-spelling]
    concepts: [cohesion, documents, persuasive-writing]
    assessments: [propose-a-change, real-message]
  - id: speaking
    title: Speaking and listening
    concepts: [following-speakers, presentations, discussions]
    assessments: [steer-a-meeting, persuasive-talk, move-it-on, real-discussion]
  - id: writing-exam
    title: Ready for the writing exam
    requires: [writing]
    concepts: [proofreading]
    assessments: [hotel-letter, learning-article, waste-report, forum-reply, funding-email, product-review]
