label: Use correct grammar
summary: Match verbs to their subjects, keep to the right tense, and choose a, an or the.
requires: [sentences]
related: [paragraphs, plan-and-check]
builds: [write-clearly]
glossary:
  - word: Standard English
    meaning: The form of English that is used in formal writing.
  - word: agreement
    meaning: Using the form of a verb that matches its subject.
  - word: tense
    meaning: The form of a verb that shows past, present or future.
  - word: article
    meaning: One of the words a, an and the.
misconceptions:
  - id: speech-form
    name: Writing it as you say it
    repair: Many people say that, and it is fine in speech. Formal writing uses the Standard English form.
  - id: nearest-word
    name: Matching the verb to the nearest word
    repair: Find who or what the sentence is really about. The verb matches that word.
  - id: tense-drift
    name: Changing tense by accident
    repair: Keep to one tense, unless the time really changes.
  - id: letter-not-sound
    name: Choosing a or an by the letter
    repair: Go by the first sound, not the first letter. Say the word aloud.
lessons:
  - id: agreement
    title: Match the verb to the subject
    askedAs: was or were, is or are, done or did, how I talk
    blocks:
      - type: explanation
        heading: One, or more than one?
        text: |-
          A verb must match its subject. This is called **agreement**.

          For one person or thing, use **is, was, has** and **does**. Other present verbs add s: "she works".

          For more than one, use **are, were, have** and **do**: "they work". "You" always takes these forms too. "I" has its own set: I am, I was, I have, I do.

          In many places, people say "we was". That is local speech, and there is nothing wrong with it. Formal writing uses **Standard English**: "we were".
        plain:
          - Find who or what the sentence is about.
          - For one, use is, was, has or does.
          - For more than one, use are, were, have or do.
          - Write "you were" and "we were".
          - Write "I am" and "I was".
        anotherWay: Swap the subject for "it" or "they". "The box of gloves" is "it", so write "it is". "Jo and Sam" are "they", so write "they are".
      - type: diagram
        diagram:
          kind: table
          title: Verbs that match
          rows:
            - Subject | Now | Past
            - I | am, have | was
            - he, she, it | is, has | was
            - you, we, they | are, have | were
        caption: Find your subject, and read across.
      - type: example
        heading: A handover note
        situation: 'Nia writes: "The box of gloves are empty. Raj and I was looking for more."'
        steps:
          - What is empty? The box, not the gloves. One box takes "is".
          - Who was looking? Raj and I. That is two people.
          - Two people take "were".
        result: The box of gloves is empty. Raj and I were looking for more.
      - type: question
        questionIds: [match-verb, q1, q2, q3]
      - type: recap
        points:
          - Find the real subject.
          - Decide whether it is one or more than one.
          - In writing, use "we were" and "you were".
  - id: tenses
    title: Past, present and future
    askedAs: tenses, yesterday, switch
    blocks:
      - type: explanation
        heading: Choose a time, and stay in it
        text: |-
          The **tense** of a verb shows when something happens.

          For the past, most verbs add **ed**: "I walked". For the future, use **will**: "I will walk".

          Some common verbs change in their own way. They have one past form that stands alone, and one that follows "have". Write "I **did**" or "I **have done**". Do not write "I done".

          When you tell a story, it is easy to slip into the present. Keep to the past until the time really changes.
        plain:
          - Tense shows when something happens.
          - Most past verbs end in ed.
          - Use "will" for the future.
          - Some verbs have special past forms, such as did, saw and went.
          - Change tense only when the time changes.
        anotherWay: Picture a calendar. Words such as "yesterday" put a pin in one day. Every verb about that day must point to the same pin.
      - type: diagram
        diagram:
          kind: table
          title: Verbs to learn
          rows:
            - Now | Past | After "have"
            - do | did | done
            - see | saw | seen
            - go | went | gone
            - come | came | come
            - write | wrote | written
            - take | took | taken
        caption: These verbs do not add ed.
      - type: example
        heading: An accident report
        situation: 'Carl writes: "I walked into the store room. I see water on the floor, so I call my manager."'
        steps:
          - It all happened yesterday, so it all needs the past tense.
          - '"Walked" is right.'
          - '"See" and "call" have slipped into the present.'
        result: I walked into the store room. I saw water on the floor, so I called my manager.
      - type: question
        questionIds: [q4, keep-tense, q5, q6]
      - type: recap
        points:
          - Look for the time words.
          - Keep every verb in that time.
          - Write "I did" and "I saw".
  - id: articles
    title: A, an and the
    askedAs: a or an, an hour
    blocks:
      - type: explanation
        heading: Any one, or that one?
        text: |-
          The words **a**, **an** and **the** are called **articles**.

          Use **a** or **an** for any one thing, or the first time that you mention it. Use **the** when your reader knows which one you mean.

          Use **an** before a vowel sound, as in apple, egg, ink, oven and uncle. Use **a** before other sounds.

          Go by the sound, not the letter. "Hour" starts with an "ow" sound, so write "an hour". "Uniform" starts with a "you" sound, so write "a uniform".
        plain:
          - Use "a" or "an" for any one thing.
          - Use "the" when the reader knows which one.
          - Use "an" before a vowel sound.
          - Use "a" before other sounds.
          - Say the word aloud to check.
        anotherWay: '"Pass me a pen" means that any pen will do. "Pass me the pen" means that we both know which one. The n in "an" just stops two vowel sounds from bumping together.'
      - type: diagram
        diagram:
          kind: comparison
          title: A or an?
          columns:
            - heading: a
              tone: cool
              points:
                - a job
                - a red apron
                - a uniform
            - heading: an
              tone: good
              points:
                - an interview
                - an old van
                - an hour
        caption: The sound of the very next word decides.
      - type: example
        heading: Reporting a fault
        situation: 'Mei writes: "I bought a oven from you. A oven does not work."'
        steps:
          - '"Oven" starts with a vowel sound, so it takes "an".'
          - In the second sentence, the reader already knows which oven.
          - So the second one takes "the".
        result: I bought an oven from you. The oven does not work.
      - type: question
        questionIds: [q7, q8, q9, q10]
      - type: recap
        points:
          - A and an mean any one.
          - The means the one that we both know.
          - Choose a or an by sound.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Which verb follows each subject?
    groups:
      was:
        - The driver
        - She
      were:
        - The drivers
        - Ali and Kim
        - You
    explanation: One person takes "was". More than one, and "you", take "were".
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: q2
    type: correct
    difficulty: 2
    prompt: Correct the verb that does not match.
    text: The tools [is>are] in the shed, and the door is locked.
    explanation: '"Tools" means more than one, so it takes "are".'
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: q3
    type: gaps
    difficulty: 3
    prompt: Choose the verbs.
    text: The list of names [is|are] on the wall. The keys to the van [are|is] in the office.
    misconception: nearest-word
    explanation: The subjects are "the list" (one) and "the keys" (more than one).
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Cover "of names" and "to the van".
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the verbs for a formal note.
    text: They [were|was] early. She [was|were] late.
    explanation: '"They" takes "were". "She" takes "was".'
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: quiz2
    type: correct
    difficulty: 3
    pool: quiz
    prompt: One verb does not match its subject. Correct it.
    text: The price of the tickets [have>has] gone up, and we are not happy.
    explanation: The subject is "the price", which is one thing.
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: q4
    type: sort
    difficulty: 1
    prompt: When does each one happen?
    groups:
      Past:
        - I paid the bill.
        - She rang me.
      Present:
        - He drives a van.
      Future:
        - We will move soon.
    explanation: '"Paid" and "rang" are past. "Drives" is present. "Will" shows the future.'
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Some verbs have a special past form.
  - id: q5
    type: gaps
    difficulty: 2
    prompt: Choose the Standard English forms.
    text: I [did|done] the training in May. I have [seen|saw] the new rota.
    misconception: speech-form
    explanation: '"Did" stands alone. "Seen" follows "have".'
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Look for "have" before the gap.
  - id: q6
    type: gaps
    difficulty: 3
    prompt: The time really changes here. Choose each verb.
    text: I [ordered|order|will order] a lamp last week. It [is|was|will be] still not here now. I [will ring|rang|have rung] you tomorrow.
    explanation: '"Last week" is past, "now" is present and "tomorrow" is future.'
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Each sentence has its own time word.
  - id: quiz3
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Type the past tense of "come".
    text: The engineer [came] yesterday.
    explanation: The past of "come" is "came".
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Some verbs have a special past form.
  - id: quiz4
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which verb is in the wrong tense?
    text: We arrived at six, unpacked the van and [start] work before it got light.
    explanation: The other verbs are past, so it should be "started".
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Some verbs have a special past form.
  - id: q7
    type: sort
    difficulty: 1
    prompt: Which word goes before each one?
    groups:
      a:
        - ladder
        - customer
      an:
        - email
        - address
    explanation: '"Email" and "address" start with vowel sounds.'
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Try both, and hear which is easier to say.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: Complete the message.
    text: There is [a|an] parcel for you. [The|A|An] parcel is on your desk.
    explanation: The first mention takes "a". After that, the reader knows which parcel.
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Ask whether the reader already knows which one.
  - id: q9
    type: gaps
    difficulty: 3
    prompt: Choose by sound.
    text: It took [an|a] hour to find [a|an] uniform in my size.
    misconception: letter-not-sound
    explanation: The h in "hour" is silent. "Uniform" starts with a "you" sound.
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - The first letter may mislead you.
  - id: q10
    type: correct
    difficulty: 2
    prompt: Correct one small word.
    text: I have [a>an] appointment with a nurse.
    explanation: '"Appointment" starts with a vowel sound.'
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Check the word after each "a".
  - id: quiz5
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose a or an.
    text: I need [an|a] umbrella and [a|an] coat.
    explanation: '"Umbrella" starts with a vowel sound. "Coat" does not.'
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Ask whether the reader already knows which one.
  - id: quiz6
    type: sort
    difficulty: 3
    pool: quiz
    prompt: Does each phrase take a or an?
    groups:
      a:
        - useful tip
        - new oven
      an:
        - honest answer
        - early start
    explanation: '"Useful" starts with a "you" sound. The h in "honest" is silent.'
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Ask whether the reader already knows which one.
templates:
  - id: match-verb
    type: gaps
    difficulty: 1
    pool: practice
    rows: |
      work | line | why
      care | The residents [were|was] in the garden. | "Residents" means more than one.
      construction | The ladders [are|is] on the van. | "Ladders" means more than one.
      food | The oven [has|have] been cleaned. | There is one oven.
      retail | We [were|was] busy all morning. | "We" takes "were".
      business | My manager [works|work] from home. | One person takes a verb with s.
      digital | The printer [doesn't|don't] work. | One thing takes "does".
      teaching | The children [have|has] had lunch. | "Children" means more than one.
      any | You [were|was] right about the date. | "You" takes "were".
    prompt: Choose the Standard English verb.
    text: $line
    misconception: speech-form
    explanation: $why
    hints:
      - Find who or what comes before the gap.
      - Decide whether that means one, or more than one.
      - Think how a newsreader would say it.
  - id: keep-tense
    type: correct
    difficulty: 2
    pool: practice
    rows: |
      line | why
      Yesterday I opened the shop and [count>counted] the cash. | It happened yesterday, so write "counted".
      Last week she came in and [asks>asked] for a refund. | It happened last week, so write "asked".
      On Monday we loaded the van and [go>went] to the site. | The past of "go" is "went".
      Last night I heard a noise and [see>saw] a fox. | The past of "see" is "saw".
      Yesterday he found a pen and [writes>wrote] a note. | The past of "write" is "wrote".
      Last Friday I missed the bus and [take>took] a taxi. | The past of "take" is "took".
      An hour ago she washed up and [cleans>cleaned] the hob. | It happened an hour ago, so write "cleaned".
      Last year they sold the flat and [move>moved] away. | It happened last year, so write "moved".
    prompt: One verb has slipped out of the past tense. Correct it.
    text: $line
    misconception: tense-drift
    explanation: $why
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Some verbs have a special past form.
sealedQuestions:
  - id: s1
    type: correct
    difficulty: 2
    prompt: Change one verb to Standard English.
    text: My friends [was>were|are] waiting outside.
    explanation: '"Friends" means more than one.'
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: s2
    type: gaps
    difficulty: 3
    prompt: Complete the report.
    text: One of the lights [is|are] broken. Dan and Mia [have|has] reported it.
    explanation: '"One" takes "is". Two people take "have".'
    hints:
      - Find who or what the sentence is about.
      - Decide whether that means one, or more than one.
      - Try swapping the subject for "it" or "they".
  - id: s3
    type: correct
    difficulty: 2
    prompt: Correct the verb that is in the wrong tense.
    text: Last Sunday I visited my aunt and [cook>cooked] her dinner.
    explanation: It happened last Sunday.
    hints:
      - Decide when it happens.
      - Check each verb against that time.
      - Some verbs have a special past form.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: We saw [an|a] advert for a flat. [The|An|A] advert gave no price.
    explanation: '"Advert" starts with a vowel sound. The second time, we know which advert.'
    hints:
      - Say the next word aloud.
      - Listen to its first sound.
      - Ask whether the reader already knows which one.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Yesterday we [were|was|are] waiting for [an|a|these] hour before we [saw|seen|see] the nurse.
    explanation: Write "we were" and "we saw". "Hour" starts with a vowel sound, so it takes "an".
  - id: s6
    type: correct
    difficulty: 3
    prompt: Correct the two verbs that are wrong.
    text: Last night I [done>did] the stock check, and two boxes [was>were] missing.
    explanation: Write "I did". Two boxes are more than one, so they take "were".
