title: Functional Skills English Level 1
description: Build the reading, writing and speaking that adults use at work and at home. You practise on letters, adverts and articles, in small steps, with a method for every skill.
level: 1
sector: 12
names: [functional skills english level 1, functional english level 1, english level 1, literacy level 1]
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
    title: Finding information
    concepts: [main-points, text-layout, word-meanings, reading-punctuation]
    assessments: [first-week-reading, read-a-real-text]
  - id: reading-closely
    title: Reading closely
    requires: [finding-information]
    concepts: [purpose-audience, language-features, fact-opinion, images, compare-texts]
    assessments: [choose-a-class, collect-two-texts]
  - id: punctuation
    title: Sentences and punctuation
    concepts: [sentences, commas, apostrophes]
    assessments: [lost-property]
  - id: grammar-spelling
    title: Grammar and spelling
    requires: [punctuation]
    concepts: [grammar, spelling, homophones]
    assessments: [what-happened, own-word-list]
  - id: writing
    title: Writing whole texts
    requires: [grammar-spelling]
    concepts: [paragraphs, formats]
    assessments: [ask-for-a-swap]
  - id: speaking
    title: Speaking and listening
    concepts: [listening, speaking-up]
    assessments: [ring-about-a-course, short-talk, staff-room-discussion, give-your-view, talk-to-someone]
  - id: writing-exam
    title: Ready for the writing exam
    requires: [writing]
    concepts: [plan-and-check]
    assessments: [sofa-letter, place-review, volunteer-email, hobby-article, park-letter, break-room-report]
