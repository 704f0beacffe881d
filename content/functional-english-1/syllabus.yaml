title: Functional Skills English subject content, Level 1
statements:
  - number: '1'
    says: Pick out the useful facts and the argument when someone explains or presents.
    taughtIn: [listening]
    assessedBy: [listening.q3, listening.quiz2, listening.quiz3, ring-about-a-course]
  - number: '2'
    says: Ask for things, and ask questions that get the facts you need.
    taughtIn: [listening]
    assessedBy: [listening.q6, listening.quiz5, ring-about-a-course]
  - number: '3'
    says: Give full answers to detailed questions.
    taughtIn: [listening]
    assessedBy: [listening.q8, short-talk, talk-to-someone]
  - number: '4'
    says: Talk clearly and accurately about different topics.
    taughtIn: [speaking-up]
    assessedBy: [speaking-up.q1, short-talk]
  - number: '5'
    says: Say what you think, and back it up with evidence.
    taughtIn: [speaking-up]
    assessedBy: [speaking-up.q6, give-your-view]
  - number: '6'
    says: Follow a discussion, and add points that fit it.
    taughtIn: [speaking-up]
    assessedBy: [speaking-up.q7, staff-room-discussion, give-your-view]
  - number: '7'
    says: Suit the way you speak to your listeners and your purpose.
    taughtIn: [speaking-up]
    assessedBy: [speaking-up.q3, speaking-up.q4, short-talk]
  - number: '8'
    says: Take turns, and come into a discussion politely.
    taughtIn: [speaking-up]
    assessedBy: [speaking-up.q5, staff-room-discussion]
  - number: '9'
    says: Find the main points and the details of a text.
    taughtIn: [main-points]
    assessedBy: [main-points.q8, main-points.ma1, read-a-real-text]
  - number: '10'
    says: Compare what different texts say and think.
    taughtIn: [compare-texts]
    assessedBy: [compare-texts.q8, compare-texts.ma9, choose-a-class]
  - number: '11'
    says: Work out what a text means, and tell fact from opinion.
    taughtIn: [fact-opinion]
    assessedBy: [fact-opinion.q1, fact-opinion.q7, fact-opinion.ma5]
  - number: '12'
    says: See how writers change words and features for their readers and purpose.
    taughtIn: [purpose-audience, language-features]
    assessedBy: [purpose-audience.q8, language-features.q8, collect-two-texts]
  - number: '13'
    says: Use a dictionary, word types and other clues to find meanings.
    taughtIn: [word-meanings]
    assessedBy: [word-meanings.q2, word-meanings.q6, word-meanings.ma3]
  - number: '14'
    says: Use headings, menus, indexes and other layout to find things.
    taughtIn: [text-layout]
    assessedBy: [text-layout.q4, text-layout.q7, text-layout.q8]
  - number: '15'
    says: Work out what an image adds to the words.
    taughtIn: [images]
    assessedBy: [images.q2, images.q3, images.ma4]
  - number: '16'
    says: Know the words that are typical of each kind of text.
    taughtIn: [purpose-audience]
    assessedBy: [purpose-audience.q4, purpose-audience.q5, purpose-audience.ma6]
  - number: '17'
    says: Understand specialist words where they are used.
    taughtIn: [word-meanings]
    assessedBy: [word-meanings.q10, word-meanings.q12]
  - number: '18'
    says: Use punctuation to help you understand a text.
    taughtIn: [reading-punctuation]
    assessedBy: [reading-punctuation.q3, reading-punctuation.q8]
  - number: '19'
    says: Use end marks, commas and apostrophes correctly.
    taughtIn: [sentences, commas, apostrophes]
    assessedBy: [sentences.q2, commas.q3, apostrophes.q6, lost-property]
  - number: '20'
    says: Write with verbs that agree, steady tenses and the right articles.
    taughtIn: [grammar]
    assessedBy: [grammar.q3, grammar.q6, grammar.q8, what-happened]
  - number: '21'
    says: Spell the common words of work, study and daily life.
    taughtIn: [spelling, homophones]
    assessedBy: [spelling.q3, homophones.q3, own-word-list]
  - number: '22'
    says: Write facts, ideas and opinions clearly and in a sensible order.
    taughtIn: [plan-and-check, paragraphs]
    assessedBy: [plan-and-check.q4, park-letter, place-review]
  - number: '23'
    says: Give the right amount of detail, at the right length.
    taughtIn: [plan-and-check]
    assessedBy: [plan-and-check.q3, sofa-letter, volunteer-email]
  - number: '24'
    says: Choose a layout and words that suit the reader and the purpose.
    taughtIn: [formats]
    assessedBy: [formats.q6, hobby-article, break-room-report]
  - number: '25'
    says: Write accurate complex sentences, in paragraphs.
    taughtIn: [paragraphs]
    assessedBy: [paragraphs.q3, paragraphs.q6, ask-for-a-swap]
