label: Spell longer and specialist words
summary: Build long words from their parts, and choose between words that are easily confused.
requires: [functional-english-1/spelling, functional-english-1/homophones]
related: [proofreading, functional-english-1/word-meanings]
builds: [write-clearly, check-details]
glossary:
  - word: prefix
    meaning: A part added to the start of a word.
  - word: suffix
    meaning: A part added to the end of a word.
  - word: base word
    meaning: A word before anything is added.
  - word: stress
    meaning: The beat of a word that you say most strongly.
misconceptions:
  - id: lost-letter
    name: Losing a letter at the join
    repair: Write each part in full. If one ends and the next begins with the same letter, keep both.
  - id: by-sound
    name: Spelling only by sound
    repair: Weak vowels all sound alike. Use a related word or a memory help.
  - id: noun-verb
    name: Mixing up the noun and the verb
    repair: Decide whether the word names a thing or is an action. Then choose the spelling.
lessons:
  - id: word-building
    title: Build long words from parts
    askedAs: bad speller, endings, double letters
    blocks:
      - type: explanation
        heading: Long words are short parts joined up
        text: |-
          You do not have to remember a long word letter by letter. Find its **base word**.

          A **prefix** goes on the front, and changes nothing: dis + appear makes **disappear**. If the same letter meets itself, keep both: un + necessary makes **unnecessary**.

          The **suffixes** ly and ment usually just add on: final + ly makes **finally**. Two to learn are **truly** and **argument**, which lose an e.

          The suffix **ful** has one l: **careful**. Add ly, and you get **carefully**.
        plain:
          - Find the base word.
          - A prefix goes on the front. Keep all the letters.
          - The endings ly and ment usually just add on.
          - Truly and argument lose an e.
          - The ending ful has one l.
        anotherWay: Think of railway carriages. Each part keeps its own letters when it is coupled on. A double letter is just the place where two carriages meet.
      - type: diagram
        diagram:
          kind: table
          title: Word sums
          rows:
            - Parts | Word
            - dis + appoint | disappoint
            - dis + satisfied | dissatisfied
            - immediate + ly | immediately
            - usual + ly | usually
            - success + ful | successful
            - environ + ment | environment
        caption: The parts tell you whether a letter is doubled.
      - type: example
        heading: One s or two?
        situation: Jas is writing a complaint. She needs "unfortunately" and "dissatisfied".
        steps:
          - 'She builds the first: un + fortunate + ly. The e stays.'
          - 'She builds the second: dis + satisfied.'
          - One s ends the prefix, and one starts the base word. She keeps both.
        result: Unfortunately, I am dissatisfied with the repair.
      - type: question
        questionIds: [word-sum, q1, q2, q3]
      - type: recap
        points:
          - Find the base word.
          - Keep every letter at the join.
          - Ful has one l.
  - id: work-words
    title: Tricky words for work and study
    askedAs: necessary, definitely, separate, receive
    blocks:
      - type: explanation
        heading: Give each hard part a hook
        text: |-
          Two things make work words hard. One is **double letters**. Count them with a saying: a**cc**o**mm**odation has room for two c's and two m's.

          The other is **weak vowels**, which all sound like "uh". A related word may let you hear the vowel. "Defin**i**tion" shows the i in "defin**i**te". Or say the word as it is spelt: relev-**ant**, perman-**ent**.

          Every job has its own hard words. Keep a short list of yours. In the exam, try the best word, even if you are unsure of it.
        plain:
          - Use a saying to remember double letters.
          - Say weak vowels the way that they are spelt.
          - Think of a related word.
          - Keep a list of the words that your job needs.
          - Practise a few at a time.
        anotherWay: A coat stays up because it has a hook. A spelling stays in your memory in the same way. The sillier the hook, the better it holds.
      - type: diagram
        diagram:
          kind: table
          title: Hooks for hard words
          rows:
            - Word | Hook
            - recommend | re + commend
            - committee | double m, t and e
            - occasion | two c's, one s
            - professional | one f, two s's
            - colleague | ends in "league"
            - independent | ends in "dent"
            - maintenance | has "ten" in it
            - schedule | starts like "school"
            - guarantee | starts like "guard"
            - receipt | has the p of "reception"
        caption: Choose three that you need, and start with those.
      - type: example
        heading: A word for a report
        situation: Bart keeps writing "maintainance".
        steps:
          - He checks it. Only the middle is wrong.
          - 'He makes a hook: maintenance takes ten minutes.'
          - He covers the word, writes it and checks it. He tries again the next day.
        result: He now writes main-ten-ance.
      - type: question
        questionIds: [q4, work-spelling, q5, q6]
      - type: recap
        points:
          - Count double letters with a saying.
          - Say weak vowels as they are spelt.
          - Keep a list of your own work words.
  - id: confused
    title: Words that are easily confused
    askedAs: affect or effect, practice or practise, advice, lose or loose
    blocks:
      - type: explanation
        heading: Is it a thing or an action?
        text: |-
          Some pairs differ by one letter. Often, one is a noun and the other a verb.

          You can hear it in **advice** (the thing) and **advise** (the action). The same c and s rule works for **practice** and **practise**, and for **licence** and **license**. Swap in advice or advise to check.

          **Affect** is usually the **a**ction. An **effect** is the **e**nd result.

          If "a", "an", "the" or "some" fits in front, you need the noun.
        plain:
          - Advice, practice and licence are nouns. They have a c.
          - Advise, practise and license are verbs. They have an s.
          - Affect is usually a verb.
          - Effect is usually a noun.
          - If "the" fits before the word, use the noun.
        anotherWay: Ice is a thing, and you can see it at the end of advice and practice. So the spellings with "ice" are the things.
      - type: diagram
        diagram:
          kind: table
          title: More pairs
          rows:
            - Word | Meaning
            - accept | agree to take
            - except | apart from
            - lose | no longer have
            - loose | not tight
            - whether | if
            - weather | rain or sun
        caption: These pairs need a hook too.
      - type: example
        heading: Practice or practise?
        situation: Noor wants to write that she needs to rehearse her talk.
        steps:
          - 'She tries the pair that she can hear: "I need to advice" or "I need to advise".'
          - '"To advise" sounds right, so she needs the verb.'
          - The verb has an s.
        result: I need to practise my talk.
      - type: question
        questionIds: [q7, confused-pair, q8, q9]
      - type: recap
        points:
          - The noun has c, and the verb has s.
          - Affect is the action. Effect is the end result.
          - Learn one pair at a time.
questions:
  - id: q1
    type: tap
    difficulty: 2
    prompt: Which word has lost a letter?
    text: We [usualy] reply immediately, and we are truly sorry for the delay.
    explanation: Usual + ly makes "usually".
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Choose the spellings.
    text: I was [disappointed|dissapointed|disapointed] that my application was not [successful|successfull|sucessful].
    explanation: Dis + appointed has one s and a double p. Success + ful ends in one l.
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: q3
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two spellings.
    text: '[Unfortunatly>Unfortunately], the meeting ended in an [arguement>argument].'
    explanation: '"Unfortunately" keeps its e. "Argument" is one of the few that lose it.'
    hints:
      - Find the base word.
      - Write each part in full.
      - One word needs an e, and one has an e too many.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Type the word that these parts make.
    text: '"Careful" and "ly" make [carefully].'
    explanation: Keep the l of "careful", and add ly.
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: quiz2
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Two words are misspelt at a join. Correct them.
    text: The stain [dissappeared>disappeared] almost [immediatly>immediately].
    explanation: They are dis + appeared, and immediate + ly.
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: q4
    type: match
    difficulty: 1
    prompt: Match each word to the smaller word that helps you to spell it.
    pairs:
      - colleague: league
      - independent: dent
      - maintenance: ten
      - relevant: ant
    explanation: The small word holds the hard part.
    hints:
      - Take one small word.
      - Run your finger along each long word.
      - Look at the middles and the ends.
  - id: q5
    type: tap
    difficulty: 2
    prompt: Which word is misspelt?
    text: On this [ocassion], my colleague gave a definite answer.
    explanation: '"Occasion" has two c''s and one s.'
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: q6
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct two spellings in this reference.
    text: I [reccomend>recommend] Ana, who has plenty of [relevent>relevant] experience.
    explanation: They are re + commend, and relev-ant.
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: quiz3
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the right spelling for this email.
    text: My [colleague|collegue|colleage] will ring you.
    explanation: It ends in "league".
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: quiz4
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Correct the misspelt word.
    text: The price includes meals and [accomodation>accommodation].
    explanation: It has two c's and two m's.
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: q7
    type: sort
    difficulty: 1
    prompt: Is each word a noun or a verb?
    groups:
      Noun:
        - advice
        - licence
        - practice
      Verb:
        - advise
        - practise
    explanation: The nouns have a c. The verbs have an s.
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which word is the wrong one of its pair?
    text: Everyone [accept] Jo asked whether the screw was loose.
    explanation: The meaning is "apart from Jo", so write "except".
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Check the meaning of each word that has a partner.
  - id: q9
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two confused words.
    text: I would [advice>advise] you that the noise is having a bad [affect>effect] on us.
    misconception: noun-verb
    explanation: '"Advise" is the action. "A bad effect" is a thing.'
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
  - id: quiz5
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the sentence.
    text: With more [practice|practise], nerves will not [affect|effect] you.
    explanation: '"More practice" is a thing. "Affect" is the action.'
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
  - id: quiz6
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Two words are the wrong ones. Correct them.
    text: You could [loose>lose] your [license>licence] for speeding.
    explanation: '"Lose" means no longer have. In British English, the noun is "licence".'
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
templates:
  - id: word-sum
    type: gaps
    difficulty: 1
    pool: practice
    rows: |
      first | second | word
      dis | appear | disappear
      un | necessary | unnecessary
      mis | spell | misspell
      final | ly | finally
      complete | ly | completely
      achieve | ment | achievement
      ir | regular | irregular
      actual | ly | actually
      manage | ment | management
    prompt: Join the parts, and type the word.
    text: '"$first" and "$second" make [$word].'
    misconception: lost-letter
    explanation: 'Keep every letter of both parts: $word.'
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: work-spelling
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | We provide [accommodation|accomodation|acommodation] for twenty residents. | It has two c's and two m's.
      construction,engineering | The lift needs regular [maintenance|maintainance|maintenence]. | It has "ten" in it, and ends in ance.
      food | I [recommend|reccommend|recomend] the fish. | It is re + commend.
      business | The [committee|commitee|comittee] meets today. | It has a double m, t and e.
      retail | Please keep your [receipt|reciept|receit]. | It has the p of "reception".
      digital | The update is on the [schedule|shedule|scedule]. | It starts like "school".
      any | The post is [permanent|permanant|perminent]. | Say perman-ent.
      any | Always be [professional|proffessional|profesional]. | It has one f and a double s.
      any | The work has a [guarantee|garantee|gaurantee]. | It starts like "guard".
    prompt: Choose the correct spelling.
    text: $line
    misconception: by-sound
    explanation: $why
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: confused-pair
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | why
      The delay will [affect|effect] everyone. | It is an action here.
      The change had no [effect|affect] on sales. | It is a thing here: the end result.
      Bring your driving [licence|license]. | It is a thing, so it ends in ce.
      You should [practise|practice] every day. | It is an action, so it has an s.
      We [accept|except] all cards. | It means agree to take.
      Do not [lose|loose] your ticket. | It means no longer have.
      Ask [whether|weather] she is free. | It means if.
      Thank you for your [advice|advise]. | It is a thing, so it has a c.
    prompt: Choose the word that fits.
    text: $line
    explanation: $why
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Join these parts.
    text: '"Dis" and "similar" make [dissimilar].'
    explanation: Keep the s of each part.
    hints:
      - Find the base word.
      - Write each part in full.
      - Look closely at the place where the parts meet.
  - id: s2
    type: correct
    difficulty: 2
    prompt: One word is misspelt. Correct it.
    text: We asked for an [independant>independent] report.
    explanation: It ends in "dent".
    hints:
      - Split the word into beats.
      - Think of its hook from the lesson.
      - Check the double letters and the weak vowels.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Choose the words for this reply.
    text: I am happy to [accept|except] the job, and I value your [advice|advise].
    explanation: '"Accept" means agree to take. "Your advice" is a thing.'
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
  - id: s4
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct both confused words.
    text: I do not know [weather>whether] the strike will [effect>affect] us.
    explanation: '"Whether" means if. "Affect" is the action.'
    hints:
      - Decide what the word must mean here.
      - Is it a thing, or an action?
      - Try putting "the" in front of it.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the email.
    text: Thank you for your [advice|advise|advize]. I will [practise|practice|practize] every day. It should have a good [effect|affect|efect].
    explanation: The noun has c and the verb has s. An effect is a result.
  - id: s6
    type: correct
    difficulty: 3
    prompt: Correct the two spelling mistakes.
    text: It is [unecessary>unnecessary] to book, but it is [helpfull>helpful] if you ring first.
    explanation: Un + necessary keeps both letters at the join. The ending "ful" has one l.
