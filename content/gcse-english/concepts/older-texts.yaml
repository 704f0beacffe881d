label: Read nineteenth-century writing
summary: Cope with old words and long sentences, and understand the attitudes of the time.
requires: [unseen-texts]
related: [viewpoints, functional-english-1/word-meanings, comparison]
builds: [read-complex]
glossary:
  - word: nineteenth century
    meaning: The years from 1801 to 1900.
  - word: Victorian
    meaning: From the time of Queen Victoria, 1837 to 1901.
  - word: non-fiction
    meaning: Writing about real life, such as a letter, diary or report.
  - word: shilling
    meaning: An old coin worth twelve old pence. Twenty shillings made a pound.
  - word: workhouse
    meaning: A harsh place where very poor people were housed and made to work.
misconceptions:
  - id: modern-sense
    name: Using today's meaning of an old word
    repair: That is what the word usually means now. Try it in the sentence. If it makes no sense, look for an older meaning.
  - id: lost-subject
    name: Losing the main point of a long sentence
    repair: That comes from an extra part of the sentence. Skip the parts between commas, and find who does what.
  - id: own-view
    name: Giving today's view as the writer's
    repair: That may be what we think now. The question asks what this writer thinks, so look at their words.
lessons:
  - id: words
    title: Old words
    askedAs: old fashioned language, 1800s
    blocks:
      - type: explanation
        heading: You know more than you think
        text: |-
          Every GCSE English Language course includes a text from the **nineteenth century**. With AQA it is non-fiction, such as a letter, diary or report. Some boards use a story.

          Most of its words are ones that you use. The paper explains a few of the hardest. The others come in two kinds.

          **Formal words** have a plain twin. "Commence" is start, "endeavour" is try, and "beheld" is saw. Cover the word, and ask what would fit in the gap.

          **Changed words** look easy but meant something else. If a familiar word makes no sense, suspect an older meaning.

          All the old-style texts in this course were written for it. They are not real historical documents.
        plain:
          - One exam text is from the 1800s.
          - Most of its words are the same as ours.
          - For a hard word, ask what would fit in the gap.
          - Some familiar words had a different meaning then.
          - Our old-style texts were written for this course.
        anotherWay: It is like meeting someone with an accent that is new to you. For a minute you catch only half. You keep listening, use the parts that you know, and soon stop noticing.
      - type: diagram
        diagram:
          kind: table
          title: Words that have changed
          rows:
            - Word | Often meant | Example
            - want | lack | for want of bread
            - situation | job | she lost her situation
            - suffer | allow | suffer him to speak
            - obliged | forced | obliged to walk
            - pray | please | pray sit down
        caption: These words could have today's meaning too. Test both in the sentence.
      - type: example
        heading: Cover the word
        situation: Jordan meets two puzzles in one sentence.
        diagram:
          kind: document
          title: Written for this course in a nineteenth-century style
          style: article
          text: The family were in great want, and their habitation had neither door nor window.
        steps:
          - '"In great want" cannot mean wishing. He tries the older meaning, lack. They are very poor.'
          - He covers "habitation". What belongs to a family, and should have a door and a window?
          - He tries "home", and the sentence makes sense.
        result: 'Jordan reads it as: The family were very poor, and their home had no door or window.'
      - type: question
        questionIds: [q1, q2, t1, q3]
      - type: recap
        points:
          - Cover a hard word, and see what fits.
          - Suspect an easy word that makes no sense.
          - Say the sentence in today's English.
  - id: sentences
    title: Long sentences
    askedAs: lose track, goes on
    blocks:
      - type: explanation
        heading: Find the spine
        text: |-
          Older writers liked long sentences. You do not have to hold one in your head all at once.

          - **Cut** at each semicolon (;). Treat it as a full stop.
          - **Skip** the extra parts between commas, for now.
          - Find the spine: **who** does **what**?
          - **Add** the extras back, one at a time.

          Use your pen. Put a slash at each cut, and brackets round each extra.

          Watch for roundabout wording too. "Not a little angry" means very angry. "By no means clean" means dirty. "But" can mean only, as in "but six years old".
        plain:
          - Break a long sentence into pieces.
          - Treat a semicolon as a full stop.
          - Skip the parts between commas at first.
          - Find who does what.
          - '"Not a little" means very. "By no means" means not at all.'
        anotherWay: 'Some people tell a story with many side turnings. "My sister, the one in Derby, who had the operation, has bought a van." You wait, and pick out the news: sister bought van. Do the same on the page.'
      - type: diagram
        diagram:
          kind: steps
          title: Take a long sentence apart
          steps:
            - label: Cut
              detail: Put a slash at each semicolon.
            - label: Skip
              detail: Put brackets round the extras.
            - label: Find the spine
              detail: Who does what?
            - label: Add back
              detail: What does each extra tell you?
        caption: Mark the paper as you go. It saves your memory.
      - type: example
        heading: One sentence, two facts
        situation: Keisha takes this sentence apart.
        diagram:
          kind: document
          title: Written for this course in a nineteenth-century style
          style: article
          text: The landlord, a person of large property, who had never, I believe, set foot in the street, raised the rent; and the widow, having nothing left to sell, departed.
        steps:
          - She cuts at the semicolon. Now there are two pieces.
          - 'She skips the extras in the first: The landlord raised the rent.'
          - 'She does the same in the second: The widow departed.'
          - She adds the extras back. He is rich and distant. She has nothing.
        result: The spine gives the facts. The extras show that the writer is on the widow's side.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Cut at semicolons.
          - Find who does what.
          - Add the extras back, because they often show the attitude.
  - id: attitudes
    title: The world of the writer
    askedAs: history, dates
    blocks:
      - type: explanation
        heading: Read it in its time
        text: |-
          You are not tested on history. But a little background helps you to see what a writer means.

          In Britain in the 1800s, there was no NHS. Many children worked. Very poor people feared the **workhouse**. Women had far fewer rights than men. Railways and factories were new and astonishing.

          Most people who were published were well off. When they describe poor people, they may show **pity**, **blame** or **anger** at those in power. Some are kind and look down on people at the same time.

          Do not assume that an older writer is cruel, or agrees with you. Find the words that judge, such as "idle", "wretched" or "shameful". Then ask who they are aimed at.
        plain:
          - You do not need to learn history for this exam.
          - Life in the 1800s was very hard for poor people.
          - Most published writers were well off.
          - Look for words that praise or blame.
          - Report the writer's view, even if you disagree.
        anotherWay: Imagine reading your great-great-grandmother's letters. Some of her views would surprise you. You would first try to understand what she meant, and what was normal around her.
      - type: diagram
        diagram:
          kind: table
          title: Three writers see one beggar
          rows:
            - The writer says | Attitude
            - this poor, shivering creature | pity
            - this idle fellow | blame
            - this disgrace to a rich nation | anger at society
        caption: The facts are the same. The judging words differ.
      - type: example
        heading: Who is being blamed?
        situation: Tom first thinks that this writer dislikes the children.
        diagram:
          kind: document
          title: Written for this course in a nineteenth-century style
          style: article
          text: These ragged, ignorant little beings have never been taught a letter; and we, who pass them daily on our way to church, are content that it should be so.
        steps:
          - '"Ragged" and "ignorant" sound like insults today.'
          - But "have never been taught" shows that it is not their fault.
          - The blame falls on "we", the comfortable people who walk past.
        result: Tom writes that the writer pities the children, and wants to shame the readers into helping.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - Find the words that judge.
          - Ask who they are aimed at.
          - Give the writer's view, and not your own.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each older phrase to today's English.
    pairs:
      - Pray be seated.: Please sit down.
      - I beheld it.: I saw it.
      - We commenced.: We started.
      - I shall endeavour.: I will try.
    explanation: Each formal word has a plain twin.
    hints:
      - Start with the one that you are surest of.
      - Look for part of a word that you know.
      - '"Behold" means look.'
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: What does "situation" mean here?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: Having been twice late, the girl was dismissed, and has been unable to find another situation.
    options:
      - Job
      - Problem: modern-sense
      - Excuse: She has been dismissed. Think what she now needs.
      - Clock: She was late, but that is not what she is trying to find.
    explanation: She was dismissed, so she is looking for work.
    hints:
      - Cover the hard word.
      - Ask which plain word would fit in its place.
      - What do you look for after you are dismissed?
  - id: q3
    type: gaps
    difficulty: 3
    prompt: Put the sentence into today's English.
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: For want of a fire, the master would not suffer the children to remove their coats, and was obliged to close at noon.
    text: Because [there was no|he wished for a|there was a] fire, he would not [let them|hurt them to|ask them to] take off their coats, and he [had to|was glad to|refused to] close at noon.
    misconception: modern-sense
    explanation: '"Want" is lack, "suffer" is allow, and "obliged" is forced.'
    hints:
      - Cover the hard word.
      - Ask which plain word would fit in its place.
      - Three words here have an older meaning. Try each in turn.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: What is the spine of this sentence?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The coachman, who had been quarrelling with a porter, and whose temper was not improved by the rain, dropped my trunk.
    options:
      - The porter dropped my trunk.: lost-subject
      - The coachman dropped my trunk.
      - The rain spoiled all of my luggage.: The rain affects only his temper.
      - The coachman hit a porter.: They only quarrelled, and that is an extra.
    explanation: Skip everything between the first comma and the last.
    hints:
      - Take the sentence a piece at a time.
      - Say each piece as you would today.
      - Read only the words before the first comma and after the last.
  - id: q5
    type: match
    difficulty: 2
    prompt: Match each roundabout phrase to its meaning.
    pairs:
      - not a little surprised: amazed
      - by no means wealthy: poor
      - in no great haste: slow
      - not unwilling: ready
    explanation: Older writers often say a thing by denying its opposite.
    hints:
      - Take the sentence a piece at a time.
      - Say each piece as you would today.
      - Each phrase has a "no" or a "not". Work out what it cancels.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put the events in the order in which they happened.
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: I reached the inn at midnight, having lost my way upon the moor, to which I had been directed by a boy; and there, after some dispute, I obtained a bed.
    items:
      - A boy gave directions.
      - The writer got lost.
      - The writer reached the inn.
      - The writer was given a bed.
    explanation: '"Having lost" and "had been directed" point back to earlier events.'
    hints:
      - Take the sentence a piece at a time.
      - Say each piece as you would today.
      - The first thing in the sentence is not the first thing that happened.
  - id: q7
    type: chooseSeveral
    difficulty: 3
    prompt: Which statements are true?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The child, who was but seven years of age, and whose father, a sailor, had been long absent, sold matches; nor was she, though by no means strong, ever heard to complain.
    options:
      - The child did not complain.
      - The child was weak.
      - The father had been away for seven years.: Seven is the child's age.
      - The father sold matches.: lost-subject
      - The child sold matches.
    explanation: The spine is "The child", then "sold matches". "By no means strong" means weak.
    hints:
      - Take the sentence a piece at a time.
      - Say each piece as you would today.
      - Cut at the semicolon. "Nor was she" means "and she was not".
  - id: q8
    type: tap
    difficulty: 1
    prompt: This is our own sentence in an old style. Tap the one word that shows the writer's disapproval.
    text: The boys are sent up the chimneys at six years old, and this [wicked] custom is found in every town.
    explanation: The rest gives facts. "Wicked" judges them.
    hints:
      - Find the words that praise or blame.
      - Ask who they are aimed at.
      - Which word is an opinion?
  - id: q9
    type: match
    difficulty: 2
    prompt: These are our own lines in an old style. Match each to its attitude.
    pairs:
      - What a marvel is this engine!: Wonder
      - They are poor because they will not work.: Blame
      - My heart ached for the little creature.: Pity
      - How long shall Parliament do nothing?: Anger at those in power
    explanation: Writers of one century disagreed with each other, as writers do now.
    hints:
      - Find the words that praise or blame.
      - Ask who they are aimed at.
      - Say each line aloud in the voice that suits it.
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: What is this writer's view?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: A little music and French may be allowed to a girl; but mathematics can only injure her health, and unfit her for the duties of the home.
    options:
      - Girls should learn what boys learn.: own-view
      - Girls should be taught nothing.: The writer allows "a little music and French".
      - Girls should have only a limited education.
      - Girls need mathematics to run a home.: '"Unfit her" means make her less suitable.'
    explanation: The view is wrong, and it was common. Your job is to report it accurately.
    hints:
      - Find the words that praise or blame.
      - Ask who they are aimed at.
      - What does the writer allow, and what does he forbid?
  - id: q11
    type: chooseSeveral
    difficulty: 3
    prompt: Which attitudes does the writer show?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: I was delighted to find the cottage perfectly clean, and the woman really quite sensible, for a person of her class. I left her a shilling and some advice.
    options:
      - She means to be kind.
      - She is angry about unfair wages.: own-view
      - She looks down on poorer people.
      - She sees the woman as her equal.: '"For a person of her class" shows that she does not.'
    explanation: She praises and gives. But her surprise shows that she expected dirt and foolishness.
    hints:
      - Find the words that praise or blame.
      - Ask who they are aimed at.
      - Why is she surprised by what she finds?
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each older word to its meaning.
    pairs:
      - obliged: forced
      - beheld: saw
      - endeavour: try
      - commence: start
    explanation: Each has a plain twin in today's English.
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: quiz2
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: What does "want" mean here?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The crops have failed for want of rain.
    options:
      - Lack
      - Wish: modern-sense
      - Fear: Crops fail when there is too little rain.
    explanation: '"For want of" means for lack of.'
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Who paid?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: My uncle, to the astonishment of the waiter, and before Mr Gale, who had invited us, could find his purse, paid the bill.
    options:
      - The waiter: lost-subject
      - The uncle
      - Mr Gale: lost-subject
    explanation: The spine is "My uncle", then "paid the bill".
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: quiz4
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Put the sentence into today's English.
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: I was not a little alarmed, for we had but one candle.
    text: I was [very|slightly|not] worried, because we had [only one|all except one|more than one] candle.
    explanation: '"Not a little" means very. "But" means only.'
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: This is our own sentence in an old style. Tap the two words that show admiration.
    text: These [noble] men put out to sea at midnight, and by their [heroic] labour eleven lives were saved.
    explanation: Both words judge the men. The rest reports what they did.
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which statements give this writer's view?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: We are told that the poor are dirty by choice. Let those who say so carry every drop of their water up five flights of stairs, and we shall see how often they wash.
    options:
      - Poor people choose to be dirty.: That is the view which the writer attacks.
      - Their critics would do no better.
      - Every home must have a shower.: own-view
      - Poor people are blamed unfairly.
    explanation: '"We are told" brings in other people''s view. The writer then challenges it.'
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
templates:
  - id: t1
    type: chooseOne
    difficulty: 2
    pool: practice
    rows: |
      word | line | right | wa | wb | clue
      repast | We sat down hungry to a repast of bread and cheese. | meal | journey | prayer | bread and cheese
      inclement | The weather was so inclement that we were soaked through. | stormy | mild | surprising | soaked through
      fatigued | After twenty miles I was so fatigued that I slept in my boots. | tired | proud | hungry | slept in my boots
      attire | His attire consisted of a torn coat and one boot. | clothing | luggage | furniture | a torn coat and one boot
      ascertain | I knocked, in order to ascertain whether anyone was at home. | find out | forget | complain | whether anyone was at home
      vexed | She was so vexed that she stamped her foot. | annoyed | sleepy | grateful | stamped her foot
      abode | He has lived in this humble abode since his birth. | home | mood | uniform | has lived in
      remuneration | For all this labour her remuneration is but sixpence. | pay | age | punishment | sixpence
    prompt: 'What does "$word" mean here? This is our own sentence in an old style: "$line"'
    options:
      - $wb: Test it against the words "$clue". Another choice fits better.
      - $wa: Put that in the sentence. It does not fit with "$clue".
      - $right
    explanation: The words "$clue" are the clue. "$Word" means $right.
    hints:
      - Cover the hard word.
      - Ask which plain word would fit in its place.
      - Look at the words "$clue".
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What does "pray" mean here?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: Pray shut the door, for the wind is cold.
    options:
      - Never: The wind is cold, so the speaker wants it shut.
      - Worship: modern-sense
      - Please
    explanation: It makes a polite request.
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Put the sentence into today's English.
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The inn was by no means cheap, yet we were obliged to remain.
    text: The inn was [expensive|cheap|free], but we [had to|were pleased to|refused to] stay.
    explanation: '"By no means" is not at all. "Obliged" is forced.'
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Who fell?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The curate, while handing Miss Lamb, who feared the mud, over the stile, fell into the ditch.
    options:
      - The curate
      - Both of them: lost-subject
      - Miss Lamb: lost-subject
    explanation: Skip the parts between the commas.
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which statements give this writer's view?
    diagram:
      kind: document
      title: Written for this course in a nineteenth-century style
      style: article
      text: The mill is a wonder of the age; would that its owner cared for his people as he does for his engines!
    options:
      - The owner is kind to his staff.: '"Would that" means "if only".'
      - The mill should be closed.: own-view
      - The machinery is impressive.
      - The workers are neglected.
    explanation: The writer admires the mill, and criticises its owner.
    hints:
      - Find who does what.
      - Use the rest of the sentence to test each hard word.
      - Say it as you would today.
