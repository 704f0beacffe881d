label: Use accurate grammar and modal verbs
summary: Keep agreement and tenses right in longer sentences, and show how likely or necessary something is.
requires: [functional-english-1/grammar]
related: [complex-sentences, proofreading]
builds: [write-clearly]
glossary:
  - word: agreement
    meaning: Using the form of a verb that matches its subject.
  - word: modal verb
    meaning: A helper verb, such as might, should or must.
  - word: tense
    meaning: The form of a verb that shows time.
misconceptions:
  - id: nearest-word
    name: Matching the verb to the nearest word
    repair: Cover the words between the subject and the verb. Then match the verb to the subject.
  - id: could-of
    name: Writing "could of"
    repair: '"Could''ve" sounds like "could of", but it is short for "could have".'
  - id: wrong-strength
    name: Choosing a modal of the wrong strength
    repair: Decide first how certain or how necessary it is. Then choose the verb.
lessons:
  - id: agreement
    title: Agreement in longer sentences
    askedAs: was or were, is or are
    blocks:
      - type: explanation
        heading: Find the real subject
        text: |-
          In a long sentence, the verb may be far from its subject. Cover the words in between: "The **cost** of the repairs **is** high."

          **Each**, **everyone** and **nobody** count as one: "Each of the rooms **has** a sink."

          After "there", look ahead: "There **are** two reasons."

          Some things cannot be counted, such as **advice**, **information** and **equipment**. They take "is", and never "a" or "an".

          To choose between **I** and **me**, leave out the other person: "Ring (Sam or) **me**."
        plain:
          - Find the subject, and cover the words after it.
          - Each, everyone and nobody count as one.
          - Write "there is" for one, and "there are" for more.
          - Do not put "a" or "an" before advice, information or equipment.
          - To choose I or me, take the other person out.
        anotherWay: The subject and its verb are like two friends in a crowd. Other words push in between them. The verb still has to go home with the one that it came with.
      - type: diagram
        diagram:
          kind: table
          title: Shorten it to check
          rows:
            - Long | Short
            - The box of files is here. | The box is here.
            - Each of us has a key. | Each has a key.
            - He thanked Jo and me. | He thanked me.
        caption: The short version shows you the right word.
      - type: example
        heading: Check a report
        situation: 'Una writes: "The number of complaints have risen. There is three causes."'
        steps:
          - She covers "of complaints". The subject is "the number", which is one thing.
          - After "there", she looks ahead to "three causes".
          - She changes both verbs.
        result: The number of complaints has risen. There are three causes.
      - type: question
        questionIds: [q1, far-subject, q2, q3]
      - type: recap
        points:
          - Cover the words between subject and verb.
          - Each and everyone count as one.
          - Shorten the sentence to check it.
  - id: tenses
    title: A range of tenses
    askedAs: past, future, had, switching
    blocks:
      - type: explanation
        heading: Show what happened first
        text: |-
          Use the **simple past** for a finished time: "I **worked** there in 2020."

          Use **have** or **has** for something that reaches up to now: "I **have worked** here since May." You still work here.

          Use **had** for the earlier of two past events: "When I arrived, the bus **had left**."

          After have, has or had, some verbs take a special form: have **written**, have **taken**, have **spoken**, have **gone**, have **broken**.
        plain:
          - Use the simple past for a time that is finished.
          - Use have or has for something that continues until now.
          - Use had for the earlier of two past events.
          - After have or had, use forms such as written, taken and gone.
        anotherWay: Picture a line with "now" at the end. The simple past is a dot on it. "Have worked" is a stripe that runs right up to now. "Had left" is a dot before another dot.
      - type: diagram
        diagram:
          kind: steps
          title: A complaint in time order
          steps:
            - label: Earlier past
              detail: I had paid in full
            - label: Past
              detail: before the sofa arrived.
            - label: Up to now
              detail: I have rung three times since.
            - label: Future
              detail: I will write again on Friday.
        caption: Read from the earliest time to the latest.
      - type: example
        heading: A line in an application
        situation: 'Sean still works at a hotel. He writes: "I worked there since 2024."'
        steps:
          - '"Worked" says that the job is over.'
          - '"Since 2024" runs up to now.'
          - He needs the form with "have".
        result: I have worked there since 2024.
      - type: question
        questionIds: [q4, q5, after-have, q6]
      - type: recap
        points:
          - A finished time takes the simple past.
          - Have and has reach up to now.
          - Had shows the earlier past event.
  - id: modals
    title: Might, should and must
    askedAs: could, would, polite
    blocks:
      - type: explanation
        heading: Small verbs that set the strength
        text: |-
          A **modal verb** goes before another verb, and changes its strength.

          Some show how **likely** a thing is. "It **might** help" is possible. "It **will** help" is certain.

          Some show how **necessary** it is. "You **could** ring" is an idea. "You **should** ring" is advice. "You **must** ring" is a rule.

          **Could** and **would** also make a request polite.

          After a modal, write **have**, and never "of": "I should **have** asked."
        plain:
          - Might, may and could show that something is possible.
          - Will shows that it is certain.
          - Should gives advice.
          - Must gives a rule.
          - Could and would make requests polite.
          - Write "should have", and not "should of".
        anotherWay: A modal is a volume control. The action stays the same. "Could" says it quietly, "should" says it firmly and "must" says it at full volume.
      - type: diagram
        diagram:
          kind: comparison
          title: From weak to strong
          columns:
            - heading: How likely
              tone: cool
              points:
                - It might arrive.
                - It should arrive.
                - It will arrive.
            - heading: How necessary
              tone: caution
              points:
                - You could book.
                - You should book.
                - You must book.
        caption: Choose the strength that you really mean.
      - type: example
        heading: Do not promise too much
        situation: 'Tess is not sure when a part will come. She writes to a customer: "It will arrive on Monday."'
        steps:
          - '"Will" is a promise.'
          - She thinks that Monday is likely, but not certain.
          - '"Might" would sound too doubtful, so she chooses the one in between.'
        result: It should arrive on Monday.
      - type: question
        questionIds: [q7, q8, q9, q10]
      - type: recap
        points:
          - Modals show how likely or how necessary.
          - Choose the strength that you mean.
          - Write could have, should have and would have.
questions:
  - id: q1
    type: gaps
    difficulty: 1
    prompt: Choose the verbs.
    text: There [are|is] two forms to sign. Everyone [needs|need] a copy.
    explanation: '"Two forms" is more than one. "Everyone" counts as one.'
    hints:
      - Find the real subject.
      - Cover the words that come between.
      - Say the short version to yourself.
  - id: q2
    type: gaps
    difficulty: 3
    prompt: Choose I or me.
    text: Priya and [I|me] wrote the report. Please send comments to Priya or [me|I].
    explanation: You would say "I wrote" and "send comments to me".
    hints:
      - Leave out Priya.
      - Read each sentence again.
      - Use the word that you would use alone.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which sentence is correct?
    options:
      - I need an advice from you.: Advice cannot be counted, so it does not take "an".
      - I need some advice.
      - I need advices.: Advice has no plural.
    explanation: Advice cannot be counted, so use "some".
    hints:
      - Can you count it?
      - Think of "information".
      - Such words have no plural, and no "a" or "an".
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the notice.
    text: The equipment [is|are] new. There [are|is] six machines.
    explanation: '"Equipment" takes "is". "Six machines" takes "are".'
    hints:
      - Find the real subject.
      - Cover the words that come between.
      - Say the short version to yourself.
  - id: quiz2
    type: correct
    difficulty: 3
    pool: quiz
    prompt: Correct one verb.
    text: The woman who runs both shops [want>wants] to retire.
    explanation: The subject is "the woman".
    hints:
      - Find the real subject.
      - Cover the words that come between.
      - Say the short version to yourself.
  - id: q4
    type: sort
    difficulty: 1
    prompt: Does the person still live there?
    groups:
      Still there:
        - I have lived here for a year.
        - She has lived here since May.
      Not any more:
        - I lived there for a year.
        - He lived there until May.
    explanation: '"Have lived" and "has lived" reach up to now.'
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: q5
    type: gaps
    difficulty: 2
    prompt: Choose the tenses.
    text: I [passed|have passed] my test last June, and I [have driven|drove|drive] a van ever since.
    explanation: '"Last June" is finished. "Ever since" reaches up to now.'
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: q6
    type: order
    difficulty: 3
    prompt: '"When the inspector called, we had mended the leak that the storm had caused." Put the events in time order.'
    items:
      - The storm
      - The repair
      - The inspector's call
    explanation: '"Had" puts both the storm and the repair before the call. The leak came before its repair.'
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: quiz3
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the sentence about last night.
    text: By the time we reached the shop, it [had closed|has closed|closes].
    explanation: The closing came before another past event.
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: quiz4
    type: correct
    difficulty: 2
    pool: quiz
    prompt: Correct the word after "has".
    text: My manager has [gave>given] me a reference.
    explanation: Write "has given".
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: q7
    type: order
    difficulty: 1
    prompt: Put these in order, from a gentle idea to a firm rule.
    items:
      - You could wear boots.
      - You should wear boots.
      - You must wear boots.
    explanation: '"Could" suggests, "should" advises and "must" orders.'
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: The first sentence is a legal rule. The second is only a possibility.
    text: Drivers [must|might|could] have insurance. The roads [might|must|will] be icy later.
    misconception: wrong-strength
    explanation: A rule takes "must". A possibility takes "might".
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: q9
    type: correct
    difficulty: 2
    prompt: Correct one word.
    text: You [could of>could have|could've] warned us about the cost of parking.
    misconception: could-of
    explanation: Write "could have".
    hints:
      - Find the modal verb.
      - Look at the word after it.
      - That word is written as it sounds.
  - id: q10
    type: chooseOne
    difficulty: 3
    prompt: Your report has only a little evidence that new lights would cut accidents. Which sentence is honest?
    options:
      - New lights will certainly reduce accidents.: wrong-strength
      - Lights must reduce accidents.: wrong-strength
      - New lights may reduce accidents.
    explanation: '"May" matches weak evidence.'
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: quiz5
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Does each sentence show something possible, or something required?
    groups:
      Possible:
        - It might snow.
        - Prices could rise.
      Required:
        - You must sign in.
        - Staff must wash their hands.
    explanation: '"Might" and "could" show chance. "Must" shows a rule.'
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: quiz6
    type: match
    difficulty: 3
    pool: quiz
    prompt: Match each sentence to its job.
    pairs:
      - Would you send it today?: A polite request
      - You should send it today.: Advice
      - I will send it today.: A promise
      - I may send it today.: A possibility
    explanation: Only the modal and the subject change, but each does a different job.
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
templates:
  - id: far-subject
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | The needs of each resident [is>are] recorded. | The subject is "the needs".
      construction | The pallet of bricks [have>has] arrived. | The subject is "the pallet".
      food | The tray of pies [were>was] left out. | The subject is "the tray".
      business | The results of the survey [shows>show] a rise. | The subject is "the results".
      digital | Each of the laptops [need>needs] a charger. | "Each" counts as one.
      retail | The price of these coats [have>has] dropped. | The subject is "the price".
      teaching | One of the parents [are>is] waiting. | The subject is "one".
      any | There [was>were] several mistakes in the bill. | The subject is "several mistakes".
    prompt: One verb does not agree with its subject. Correct it.
    text: $line
    misconception: nearest-word
    explanation: $why
    hints:
      - Find the real subject.
      - Cover the words that come between.
      - Say the short version to yourself.
  - id: after-have
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      line | why
      I have [wrote>written] to you twice. | Write "have written".
      She has [took>taken] the keys. | Write "has taken".
      We have [spoke>spoken] to the owner. | Write "have spoken".
      The driver had [went>gone] home. | Write "had gone".
      Someone has [broke>broken] the lock. | Write "has broken".
      They had [did>done] the work already. | Write "had done".
      I have [saw>seen] the new plans. | Write "have seen".
      The parts have [came>come] at last. | Write "have come".
    prompt: Keep have, has or had. Correct the verb that follows it.
    text: $line
    explanation: $why
    hints:
      - Find have, has or had.
      - Look at the next word.
      - That verb has a special form for this place.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: Choose the verbs for this report.
    text: The quality of the meals [has|have] improved. Nobody [complains|complain] now.
    explanation: '"The quality" and "nobody" each count as one.'
    hints:
      - Find the real subject.
      - Cover the words that come between.
      - Say the short version to yourself.
  - id: s2
    type: gaps
    difficulty: 3
    prompt: Choose the tenses for this letter.
    text: I [ordered|have ordered] a desk on 3 May, and I [have heard|hear|had heard] nothing since.
    explanation: The date is finished. "Since" reaches up to now.
    hints:
      - Look for words that give the time.
      - Ask whether that time is finished.
      - If there are two events, decide which came first.
  - id: s3
    type: chooseOne
    difficulty: 1
    prompt: Which sentence gives advice?
    options:
      - You should rest.
      - You will be resting.: This says what is going to happen.
      - You rested.: This is about the past.
    explanation: '"Should" gives advice.'
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: s4
    type: correct
    difficulty: 2
    prompt: Correct the mistake after the modal verb.
    text: The parcel [must of>must have|must've] gone to the wrong house.
    explanation: Write "must have".
    hints:
      - Ask whether it is about chance or about duty.
      - Decide how strong it needs to be.
      - Try each small verb in the sentence.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the message.
    text: The box of spare keys [is|are|were] missing. Each of the drivers [has|have|having] been asked. Someone must [have|of|had] moved it.
    explanation: '"Box" and "each" both count as one. Write "must have", never "must of".'
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each sentence to its meaning.
    pairs:
      - You must wear gloves.: It is required
      - You should wear gloves.: It is advised
      - You need not wear gloves.: It is your choice
      - You must not wear gloves.: It is forbidden
    explanation: A modal verb shows how necessary something is.
