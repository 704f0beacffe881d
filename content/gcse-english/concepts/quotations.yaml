label: Back up a point with a quotation
summary: Choose the few words that prove your point, fit them into your sentence and say what they suggest.
requires: [unseen-texts, functional-english/inference]
related: [characters, language-answer]
builds: [weigh-evidence]
glossary:
  - word: quotation
    meaning: Words copied exactly from a text, inside quotation marks.
  - word: evidence
    meaning: The details in a text that support your point.
  - word: embed
    meaning: Fit a quotation inside your own sentence.
  - word: inference
    meaning: An idea that you work out from clues in the text.
misconceptions:
  - id: long-quote
    name: Copying too much
    repair: A long quotation hides the words that matter. Keep only the few that prove your point.
  - id: loose-quote
    name: Choosing words that do not prove the point
    repair: Those words are in the text, but they do not show this point. Ask what a stranger would learn from them alone.
  - id: repeat
    name: Saying the quotation again
    repair: That only repeats the text in other words. Add what it suggests about the person or the place.
lessons:
  - id: choose
    title: Choose a few words
    askedAs: how long a quote, pick a quote, how many quotes
    blocks:
      - type: explanation
        heading: Short quotations work harder
        text: |-
          Nearly every reading answer needs **evidence**. Usually that is a **quotation**: words copied exactly, inside quotation marks.

          A good quotation passes three tests.

          - It **proves** your point, and is not just near the right place.
          - It is **short**. One to six words is often enough.
          - It is **exact**. You have not changed a word.

          Short quotations show the examiner that you know which words matter. They also leave less to copy, which helps if copying is slow for you.

          Then **embed** it, which means fit it inside your own sentence: *Jo seems tense, because she "gripped the rail".* Read it in your head. It should sound like one smooth sentence.
        plain:
          - A quotation is words copied exactly from the text.
          - Put quotation marks round it.
          - Choose only the words that prove your point.
          - One to six words is often enough.
          - Put those words inside your own sentence.
        anotherWay: To prove that you paid a bill, you point to one line of your bank statement. You do not hand over the whole year. A quotation is that one line.
      - type: diagram
        diagram:
          kind: comparison
          title: Two ways to show that Jo is tense
          columns:
            - heading: Too long
              tone: caution
              points:
                - Jo is tense. "Jo went up on deck after lunch and gripped the rail and looked at the sea."
            - heading: Short and embedded
              tone: good
              points:
                - Jo seems tense, because she "gripped the rail".
        caption: The short version points straight at the proof.
      - type: example
        heading: Trim it down
        situation: Aaron wants to show that Mrs Bell is exhausted.
        diagram:
          kind: document
          title: Extract
          style: article
          text: Mrs Bell came in at six, put the shopping on the table and sank into the chair without taking off her coat.
        steps:
          - He tries "came in at six". That gives the time, but does not prove tiredness.
          - He tries "sank into the chair". That shows a body with no strength left.
          - He copies those four words exactly, and builds his sentence round them.
        result: Mrs Bell seems exhausted, because she "sank into the chair".
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Choose words that prove the point.
          - Keep the quotation short and exact.
          - Fit it inside your own sentence.
  - id: explain
    title: Say what it suggests
    askedAs: explain a quote, after the quote, just repeating
    blocks:
      - type: explanation
        heading: The mark is in the next sentence
        text: |-
          A quotation does not explain itself. After it, say what it **suggests**. That is your **inference**.

          The usual slip is to say the same thing again: *He "checked the lock three times". This shows that he checked it a lot.* Nothing has been added.

          Go underneath the action. Ask, "Why would someone do that?" *This suggests that he feels unsafe, even in his own home.*

          Use this test. Does your explanation hold an idea that is **not** in the quotation? Here the new idea is "unsafe".

          Stay close to the clue, though. You cannot say that he was burgled last year. That is inventing a new story.
        plain:
          - After a quotation, say what it suggests.
          - Do not just repeat it in other words.
          - Ask why a person would act like that.
          - Add a feeling or an idea.
          - Do not invent events.
        anotherWay: A nurse does not look at a thermometer and say, "It reads 39, which shows that it reads high." She says, "This suggests an infection." The reading is the quotation. What it points to is the inference.
      - type: diagram
        diagram:
          kind: steps
          title: Point, proof, meaning
          steps:
            - label: Point
              detail: Tom is anxious.
            - label: Proof
              detail: He "checked the lock three times".
            - label: Meaning
              detail: This suggests that he feels unsafe, even at home.
        caption: Spend most of your words on the last step.
      - type: example
        heading: From repeating to explaining
        situation: 'Leah writes: *Gran "kept his boots by the door". This shows that his boots were by the door.* In the story, Grandad has died.'
        steps:
          - Leah uses the test. Her second sentence has no new idea.
          - She asks why someone would keep a dead man's boots there.
          - Boots by a door are ready to be worn. It is as if he might need them.
        result: 'She writes: This suggests that Gran cannot yet accept that he has gone.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Follow each quotation with what it suggests.
          - Add an idea that the quotation does not state.
          - Stay close to the clue.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Tap the one word that best shows that Karl is angry.
    text: Karl read the letter, put the envelope in his pocket and [slammed] the door behind him.
    explanation: He could read a letter or pocket it in any mood. Only "slammed" shows anger.
    hints:
      - A good quotation is short and exact, and proves the point.
      - Ask what a stranger would learn from those words alone.
      - Look at the three things that he does. Which has force in it?
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which quotation best supports the point that the café is neglected?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The café stood on the corner, opposite the bank. It had six small tables. Dust furred the plastic flowers, and a radio played in the back.
    options:
      - '"Dust furred the plastic flowers"'
      - '"six small tables"': A small café can still be well cared for.
      - '"a radio played in the back"': loose-quote
      - '"stood on the corner, opposite the bank"': loose-quote
    explanation: Thick dust shows that nobody has cleaned for a long time.
    hints:
      - A good quotation is short and exact, and proves the point.
      - Ask what a stranger would learn from those words alone.
      - Neglected means not looked after.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each point to the quotation that proves it.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Elsie counted the coins twice before she ordered. She sat with her back straight and her chin high. When the waiter dropped a cup, she knelt to help him.
    pairs:
      - She is short of money.: '"counted the coins twice"'
      - She is proud.: '"her chin high"'
      - She is kind.: '"knelt to help"'
    explanation: Each short quotation proves one point, and would not prove the others.
    hints:
      - A good quotation is short and exact, and proves the point.
      - Ask what a stranger would learn from those words alone.
      - Picture each action. What kind of person does that?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which sentence embeds a short, exact quotation?
    diagram:
      kind: document
      title: Extract
      style: article
      text: When his name was called, Sunil shrank behind his newspaper and hoped that nobody had heard.
    options:
      - Sunil seems afraid, as he "hid behind" the paper.: The text says "shrank". A quotation must be exact.
      - Sunil seems afraid, as he "shrank behind" the paper.
      - 'Sunil seems afraid: "When his name was called, Sunil shrank behind his newspaper".': long-quote
      - Sunil seems afraid. "Shrank behind." This is my evidence.: The quotation stands alone. Fit it inside a sentence.
    explanation: The two words are copied exactly, and the sentence reads smoothly.
    hints:
      - A good quotation is short and exact, and proves the point.
      - Ask what a stranger would learn from those words alone.
      - Check each one against the extract, word by word. Then say it in your head.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these in the order point, proof, meaning.
    items:
      - Priya is new to the job.
      - We see this when she "wrote down every word".
      - That detail suggests that she is afraid of getting something wrong.
    explanation: The point comes first. The quotation proves it, and the last sentence says what it suggests.
    hints:
      - Begin with the claim about Priya.
      - The proof has quotation marks.
      - The meaning points back to the proof.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A man "read the price tag and gently put the toy back". Which is the best inference?
    options:
      - He lost his job at the factory last week.: That invents an event. Nothing here mentions a job.
      - He thinks that the toy is ugly and badly made.: '"Gently" suggests that he values it. It is the price that stops him.'
      - He wants to buy it, but cannot afford to.
      - He looks at the price, and returns the toy.: repeat
    explanation: The price stops him, and "gently" hints that he is sorry.
    hints:
      - Ask why a person would do that.
      - A good inference adds an idea, and does not invent an event.
      - What makes him put it back? How does he handle it?
  - id: q7
    type: sort
    difficulty: 2
    prompt: 'The quotation is: Dana "laughed a little too loudly" at her boss''s joke. Sort the comments.'
    misconception: repeat
    groups:
      Repeats it:
        - Her laugh was rather loud.
        - She laughed at what her boss said.
      Explains it:
        - She is anxious to please.
        - Her amusement is not real.
      Invents a story:
        - She has stolen from the firm.
        - Her boss is her uncle.
    explanation: '"Too loudly" suggests effort, so the laugh may be put on to please. Nothing points to theft or family.'
    hints:
      - Ask why a person would do that.
      - A good inference adds an idea, and does not invent an event.
      - Ask of each comment whether it is new, and whether the clue supports it.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the answer.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Her son's room was ready by Tuesday, although he was not due until Sunday. Each morning, Maeve smoothed the pillow again.
    text: Maeve is [longing for|dreading|forgetting] the visit. She ["smoothed the pillow again"|"was not due"|"until Sunday"], which suggests that [small jobs help her to bear the wait|she makes the pillow smooth|her son has been in prison].
    explanation: She is ready days early and repeats a needless job. That points to love and impatience.
    hints:
      - Ask why a person would do that.
      - A good inference adds an idea, and does not invent an event.
      - The pillow is already smooth. So why does she keep doing it?
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the one word that best shows that Ana does not want to be heard.
    text: Ana picked up her shoes, opened the door and [crept] along the landing.
    explanation: '"Crept" means moved slowly and quietly.'
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: quiz2
    type: chooseSeveral
    difficulty: 1
    pool: quiz
    prompt: What is true of a good quotation?
    options:
      - It is always a whole sentence.: long-quote
      - It needs no comment after it.: You still have to say what it suggests.
      - It is copied exactly.
      - It proves your point.
    explanation: It is exact and to the point. A few words are often enough.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which quotation best shows that Joel is proud of his work?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Joel finished the wall at four. He washed his trowel, loaded the van and then walked back for one more look.
    options:
      - '"back for one more look"'
      - '"loaded the van"': loose-quote
      - '"finished the wall"': loose-quote
    explanation: He has no need to go back. He wants to enjoy what he has made.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: A woman "deleted the message, typed it again and deleted it again". Which is the best inference?
    options:
      - She keeps on typing and deleting a message.: repeat
      - She is afraid of how it will be received.
      - She is leaving her husband.: That invents a story. We do not know who it is for.
    explanation: Her repeated tries suggest that the message matters, and that she fears the reply.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each point about a town to its evidence.
    pairs:
      - It is poor.: '"boarded-up shops"'
      - It is friendly.: '"a wave from every doorway"'
      - It is remote.: '"one bus a week"'
      - It is old.: '"steps worn hollow"'
    explanation: Each detail is a clue to one quality.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the answer.
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"I''m not bothered," said Rhys. He had been watching the letterbox since seven.'
    text: Rhys is [hiding his nerves|truly relaxed|feeling bored]. Although he says that he is ["not bothered"|"not worried"|"not fussed"], his long watch suggests that [the letter matters greatly|he looks at the letterbox|the post is often stolen].
    explanation: His action tells a different story from his words. The quotation must be exact.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Tap the one word that best shows that Bill is very hungry.
    text: Bill sat down, pulled the plate towards him and [devoured] the sandwiches.
    explanation: '"Devoured" means ate fast and greedily.'
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A girl "stood at the edge of every photograph". Which is the best inference?
    options:
      - She was adopted as a baby.: That invents an event.
      - She is at the side in each one.: repeat
      - She feels that she does not belong.
    explanation: Always being at the edge suggests feeling left out.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each point about a man to its evidence.
    pairs:
      - He is vain.: '"paused at every mirror"'
      - He is impatient.: '"drummed his fingers"'
      - He is generous.: '"paid for everyone"'
    explanation: Each action is a clue to one quality.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
  - id: s4
    type: sort
    difficulty: 3
    prompt: 'The quotation is: Sam "kept his coat on" at the party. Sort the comments.'
    groups:
      Repeats it:
        - He did not take off his coat.
      Explains it:
        - He does not feel at ease.
        - He wants to be able to leave.
      Invents a story:
        - He has just been arrested.
    explanation: A coat kept on hints at unease and a wish to go.
    hints:
      - Be clear about the point that needs proof.
      - Look for the few words that prove it.
      - An explanation must add something that the quotation does not state.
