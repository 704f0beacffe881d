label: Choose between words that sound alike
summary: Use quick tests to pick the right word from sets such as there, their and they're.
requires: [apostrophes]
related: [spelling, plan-and-check]
builds: [write-clearly, check-details]
glossary:
  - word: homophone
    meaning: A word that sounds like another, but has a different spelling and meaning.
  - word: swap test
    meaning: Putting other words in a word's place, to see whether the sentence still makes sense.
misconceptions:
  - id: sound-only
    name: Choosing by sound
    repair: These words sound the same, so your ear cannot help. Choose by meaning.
  - id: apostrophe-owns
    name: Thinking that you're and they're show belonging
    repair: In these words, the apostrophe stands for a missing letter. They mean "you are" and "they are".
lessons:
  - id: there-your
    title: There, their, your and you're
    askedAs: which there, they're, sound the same
    blocks:
      - type: explanation
        heading: Use the swap test
        text: |-
          **Homophones** sound the same but mean different things. Your ear cannot choose between them, so use a test.

          Can you swap in "they are"? Then write **they're**. Can you swap in "you are"? Then write **you're**.

          Can you swap in "our"? Then it shows belonging. Write **their** or **your**.

          For a place, or in "there is" and "there are", write **there**. It has the place word "here" inside it.
        plain:
          - They're means they are.
          - You're means you are.
          - Their means belonging to them.
          - Your means belonging to you.
          - There is for a place, and for "there is".
        anotherWay: Look inside the words. T**here** holds "here", which is a place. T**heir** holds "heir", a person who will own something. They're has a gap where the a of "are" came out.
      - type: diagram
        diagram:
          kind: steps
          title: Which one do I need?
          steps:
            - label: Does "they are" fit?
              detail: Write they're.
            - label: Does "our" fit?
              detail: Write their.
            - label: Neither fits?
              detail: Write there.
        caption: Ask the questions in this order. Stop at the first yes.
      - type: example
        heading: Three in one message
        situation: Bo wants to say that the guests are outside, and that the bags by the door belong to them.
        steps:
          - '"They are outside" makes sense, so he writes "they''re".'
          - '"Our bags" makes sense, so he writes "their bags".'
          - The last one points to a place, so he writes "there".
        result: They're outside, and their bags are over there.
      - type: question
        questionIds: [q1, which-there, q2, q3]
      - type: recap
        points:
          - Try "they are" or "you are" first.
          - Their and your show belonging.
          - There is for a place.
  - id: more-pairs
    title: To, too and other pairs
    askedAs: two, of or off, where, wear, were
    blocks:
      - type: explanation
        heading: Learn the rarer word
        text: |-
          In each set, learn the word with the narrow meaning. Use the other one the rest of the time.

          **Two** is the number. **Too** means "also" or "more than enough". It has too many o's. Everywhere else, write **to**.

          **Where** is a place, and has "here" in it. You **wear** clothes. **Were** is the past of "are". **We're** means "we are".

          **Off** is the opposite of "on". **Of** sounds like "ov", as in "a cup of tea".
        plain:
          - Two is the number 2.
          - Too means also, or more than enough.
          - Use "to" in all other places.
          - Where is about a place. Wear is about clothes.
          - Were is the past of are.
          - Off is the opposite of on.
        anotherWay: Give each word a partner that shares its letters. Here, there and where are all places. Hear goes with ear. Two goes with twin and twice.
      - type: diagram
        diagram:
          kind: table
          title: More pairs
          rows:
            - Word | Meaning
            - hear | with your ear
            - here | in this place
            - know | have in your mind
            - no | not any
            - write | put into words
            - right | correct
            - buy | pay for
            - by | next to, or not later than
        caption: Pick the one pair that you mix up most, and learn that first.
      - type: example
        heading: A text to a manager
        situation: 'Ed writes: "I am to ill too come in."'
        steps:
          - The first one means "more than enough". It needs the extra o.
          - The second does not mean "also" or "more than enough".
          - So the second is plain "to".
        result: I am too ill to come in.
      - type: question
        questionIds: [q4, which-word, q5, q6]
      - type: recap
        points:
          - Too means also, or more than enough.
          - Here, there and where are places.
          - Learn one pair at a time.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - they're: they are
      - their: belonging to them
      - there: in that place
    explanation: The apostrophe shows a missing letter. "There" has "here" in it.
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - Start with the one that has an apostrophe.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which word is wrong?
    text: Bring [you're] boots if you're working over there.
    misconception: apostrophe-owns
    explanation: '"Bring you are boots" makes no sense. It should be "your boots".'
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: q3
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two wrong words.
    text: '[Their>There] are two visitors here, and [there>they''re|they are] asking for your manager.'
    explanation: Write "there are". "They are asking" makes sense, so the second is "they're".
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the word for each gap.
    text: Is this [your|you're] coat? I found it over [there|their|they're].
    explanation: The coat belongs to you. "Over there" is a place.
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: quiz2
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the message.
    text: The drivers say [they're|their|there] waiting for [their|there|they're] keys.
    explanation: '"They are waiting" makes sense. The keys belong to them.'
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: quiz3
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Two words sound right but are wrong. Correct them.
    text: If [your>you're|you are] late, [their>there] will be no seats left.
    explanation: '"You are late" makes sense. Write "there will be".'
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: q4
    type: gaps
    difficulty: 1
    prompt: Choose to, too or two.
    text: I went [to|too|two] the shop for [two|to|too] pies, but it was [too|to|two] late.
    explanation: '"Two" is the number. "Too late" means later than it should be. The other is plain "to".'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Fill in the number first.
  - id: q5
    type: tap
    difficulty: 2
    prompt: Which word is the wrong one of a pair?
    text: I know that you were here, but I did not [here] you knock.
    explanation: The second "here" is about listening, so it should be "hear".
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Which word is about using your ears?
  - id: q6
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct the two words that only sound right.
    text: Please [right>write] to me if the price is [to>too] high.
    explanation: '"Write" means put into words. "Too high" means higher than it should be.'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
  - id: quiz4
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each word to what it means.
    pairs:
      - too: also
      - two: a number
      - wear: have on your body
      - where: in which place
    explanation: Each sounds like another word, so the meaning decides.
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
  - id: quiz5
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Complete the note.
    text: We [were|where|wear] told to take the rest [of|off] the day [off|of].
    explanation: '"Were" is the past of "are". Write "rest of" and "day off".'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
  - id: quiz6
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Find and correct two wrong words.
    text: I do not [no>know] [wear>where] to park.
    explanation: '"Know" is about your mind. "Where" is about a place.'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
templates:
  - id: which-there
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | The residents have had [their|there|they're] tea. | The tea belongs to them.
      construction | The roofers say that [they're|their|there] nearly done. | "They are nearly done" makes sense.
      food | I think [there|their|they're] is more rice in the store. | Write "there is".
      retail | Customers must keep [their|there|they're] receipts. | The receipts belong to them.
      business | Leave the files over [there|their|they're]. | It points to a place.
      teaching | Ask the children if [they're|their|there] hungry. | "They are hungry" makes sense.
      digital | Please change [your|you're] password. | The password belongs to you.
      any | Tell me when [you're|your] ready. | "You are ready" makes sense.
    prompt: Choose the right word.
    text: $line
    misconception: sound-only
    explanation: $why
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: which-word
    type: gaps
    difficulty: 2
    pool: practice
    rows: |
      line | why
      You must [wear|where|were] a hard hat. | You wear clothes.
      Tell me [where|wear|were] the mop is. | It asks about a place.
      I cannot [hear|here] the alarm. | You hear with your ear.
      Do you [know|no] the door code? | It means having it in your mind.
      Please switch [off|of] the lights. | It is the opposite of on.
      Is this the [right|write] room? | It means correct.
      We need to [buy|by] more milk. | It means pay for.
      The shelves [were|where|wear] empty. | It is the past of "are".
    prompt: Choose the word that fits the meaning.
    text: $line
    misconception: sound-only
    explanation: $why
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Choose the word that fits.
    text: My parents have sold [their|there|they're] car.
    explanation: The car belonged to them.
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: s2
    type: correct
    difficulty: 2
    prompt: Correct one word.
    text: Thank you for [you're>your] letter about their visit.
    explanation: The letter belongs to you.
    hints:
      - Think about the meaning, not the sound.
      - Try the two full words in the gap.
      - If that fails, ask whether something belongs to someone.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Complete the reminder.
    text: Please pay [by|buy] Friday, and bring your card [too|to|two].
    explanation: '"By Friday" means not later than Friday. "Too" means also.'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
  - id: s4
    type: correct
    difficulty: 3
    marks: 2
    prompt: Correct both wrong words.
    text: Come over [hear>here] and take [of>off] your coat.
    explanation: '"Here" is a place. "Off" is the opposite of on.'
    hints:
      - Think about the meaning, not the sound.
      - Say what the word must mean in this sentence.
      - Look for a memory help inside the word.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the note.
    text: The painters left [their|there|they're] ladder over [there|their|they're]. I think [they're|their|there] coming back for it.
    explanation: '"Their" shows belonging, "there" is a place and "they''re" means "they are".'
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the text message.
    text: I have [two|too|to] parcels [to|too|two] post, but they are [too|to|two] heavy for my bike.
    explanation: '"Two" is the number. "Too" means more than enough.'
