label: Explain how sentences create effects
summary: Say how the length, order and grammar of a sentence add to its meaning.
requires: [word-choice]
related: [crafting, language-answer, structure]
builds: [read-complex]
glossary:
  - word: pace
    meaning: How fast or slow a piece of writing feels.
  - word: fragment
    meaning: A few words set out as a sentence, though they are not a full one.
  - word: repetition
    meaning: Using a word or phrase again on purpose.
  - word: imperative
    meaning: A command, such as "Sit down."
  - word: passive
    meaning: A form such as "The window was broken", which can hide who did it.
  - word: pronoun
    meaning: A word that stands for a person or thing, such as "we" or "they".
misconceptions:
  - id: fixed-effect
    name: Thinking that a sentence form always has one effect
    repair: No form has a fixed effect. Look at what this sentence says, and link its shape to that.
  - id: vague
    name: Saying only that it flows or stands out
    repair: That could be said of any sentence. Say what it makes you feel about this moment.
lessons:
  - id: length
    title: Long, short and repeated
    askedAs: why short sentences, lists, sentence forms
    blocks:
      - type: explanation
        heading: The shape can copy the meaning
        text: |-
          Sentences control **pace**: how fast the writing feels.

          - A **long** sentence that piles things up can feel breathless or endless. A long, gentle one can feel calm.
          - A **short** sentence after long ones stops you. It can give a shock, or sound final.
          - A **fragment** is not a full sentence. *No keys. No phone.* It can copy quick, broken thoughts.
          - **Repetition** can show that something goes on and on, or fills a person's mind.

          No shape has one fixed effect. "He had tea." is short, and there is no tension in it. So begin with what is happening. Then say how the shape helps you to feel it.
        plain:
          - Pace is how fast the writing feels.
          - A long sentence can feel rushed, endless or calm.
          - A short sentence after long ones makes you stop.
          - A fragment is an incomplete sentence. It can show quick thoughts.
          - Link the shape to what is happening.
        anotherWay: Think of music in a film. A run of fast notes goes with the chase. Then comes one drumbeat, and silence. Sentences are the soundtrack to what the words describe.
      - type: diagram
        diagram:
          kind: table
          title: Shape and meaning together
          rows:
            - Example | Shape | Here it feels
            - She wiped and stacked and swept and mopped. | a list with "and" | like work with no end
            - The bed was empty. | short | like a sudden shock
            - Smoke. Where? | fragments | like panic
        caption: Each comment names what is happening, as well as the shape.
      - type: example
        heading: A long one, then a short one
        situation: Tyler is asked about the sentences in this extract.
        diagram:
          kind: document
          title: Extract
          style: article
          text: She ran down the steps and over the bridge and through the barrier, bag banging, ticket in her teeth, shouting at people to move. The platform was empty.
        steps:
          - The first sentence is long, with one action after another. She is rushing.
          - There is no full stop to rest at, so the reader is out of breath too.
          - The second has four words. It stops dead, just as she does.
        result: 'He writes: The breathless long sentence ends in a short, flat one, so we feel her hope stop all at once.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Start with what is happening.
          - Say how the shape copies it.
          - Look for a change from long to short.
  - id: grammar
    title: Grammar that shows power
    askedAs: commands, active or passive
    blocks:
      - type: explanation
        heading: Who commands, and who hides?
        text: |-
          Grammar can show how people stand towards each other.

          - An **imperative** is a command: *Sit. Sign here.* A person who uses many seems to be in charge.
          - **Questions** can show doubt or pleading: *Could I possibly sit down?*
          - **Pronouns** draw lines. "We" joins people together. "They" can push people away.
          - The **passive** can hide who acted. Compare *I lost your file* with *Your file has been lost*. In the second, nobody takes the blame.

          As always, the label is only a start. Say what the choice shows about this speaker.
        plain:
          - An imperative is a command. It can show power.
          - Questions can show doubt.
          - '"We" joins people. "They" can separate people.'
          - The passive can hide who did something.
          - Say what the choice shows about the speaker.
        anotherWay: Listen to two people through a wall. One says, "Come in. Shut the door." The other says, "Is this a bad time?" You cannot see them, but you know which is the boss. The grammar told you.
      - type: diagram
        diagram:
          kind: comparison
          title: Two ways to give the same news
          columns:
            - heading: Active
              tone: cool
              points:
                - We have cut your hours.
                - We can see who did it.
            - heading: Passive
              tone: caution
              points:
                - Your hours have been cut.
                - Nobody seems to have done it.
        caption: Ask who has disappeared from the second version.
      - type: example
        heading: Who has the power?
        situation: Bea looks at the grammar in this dialogue.
        diagram:
          kind: document
          title: Extract
          style: article
          text: |-
            "Leave it there. Wipe your feet. Wait."

            "Would it be all right if I sat down?"
        steps:
          - The first speaker uses three imperatives, with no "please".
          - The second asks a long, careful question about a tiny thing.
          - One expects to be obeyed. The other feels that he needs permission.
        result: 'She writes: The blunt commands, such as "Wait", show that the first speaker sees the visitor as beneath her.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Commands and questions can show who has power.
          - '"We" and "they" show who belongs.'
          - The passive can hide blame.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Tap the sentence that is made short to give a shock.
    text: We had a lovely drive home, with the windows down and the children singing. Dad carried the cases up the path while I hunted for my key. [The door was open.] We stood on the step and listened for a long time.
    explanation: After two easy, long sentences, four words stop the reader as the family stops.
    hints:
      - Say it in your head, and notice where you stop.
      - Ask what is happening at that moment.
      - Find the moment when something is wrong.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: What is the effect of the long sentence?
    diagram:
      kind: document
      title: Extract
      style: article
      text: There were forms to sign and beds to strip and pills to count and bells, always more bells, ringing from rooms that she had only just left.
    options:
      - The jobs pile up, so we feel that she cannot keep up.
      - It helps the writing to flow, so it is easier to read.: vague
      - It shows that she enjoys variety.: '"Always more bells" sounds weary, not pleased.'
      - It is long, so it makes her shift feel calm and relaxed.: fixed-effect
    explanation: The sentence gives the reader no rest, as the shift gives her none.
    hints:
      - Say it in your head, and notice where you stop.
      - Ask what is happening at that moment.
      - How would you feel with that list of jobs?
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each example to its effect.
    pairs:
      - Footsteps. Closer. The handle.: Fragments copy frightened thoughts.
      - It rained on Monday. It rained on Tuesday. It rained.: Repetition makes life feel dull.
      - The boat drifted on, past willows and sleeping cattle, into the evening.: A long sentence feels peaceful.
    explanation: In each one, the shape suits what is described.
    hints:
      - Say it in your head, and notice where you stop.
      - Ask what is happening at that moment.
      - Name the shape first. Is it broken, repeated or long?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: What does the short last sentence do here?
    diagram:
      kind: document
      title: Extract
      style: article
      text: For three nights she had sat by the cot, counting each breath, watching the numbers, bargaining with anyone who might be listening. On the fourth morning his skin was cool. He slept.
    options:
      - It makes that part of the text stand out.: vague
      - It brings rest after the long worry.
      - It shows that she has lost interest.: She has watched for three nights. The fever has now gone.
      - It builds tension, as short sentences do.: fixed-effect
    explanation: The fever is over. Here a short sentence feels like a breath let out.
    hints:
      - Say it in your head, and notice where you stop.
      - Ask what is happening at that moment.
      - Is cool skin good news or bad news after a fever?
  - id: q5
    type: tap
    difficulty: 1
    prompt: Tap the imperative.
    text: The yard is flooded. Nobody expected so much rain. Has anyone seen a brush? [Move those boxes now.]
    explanation: It begins with a verb and gives an order.
    hints:
      - Ask who is speaking, and what they want.
      - Look at how the sentence is built.
      - An imperative tells someone to do something.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Does each sentence show who did it?
    groups:
      Shows who did it:
        - I forgot your order.
        - The council closed the pool.
      Hides who did it:
        - Mistakes were made.
        - The trees have been cut down.
    explanation: The passive lets a speaker report harm without naming who caused it.
    hints:
      - Ask who is speaking, and what they want.
      - Look at how the sentence is built.
      - After each one, ask "Who by?"
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What do the pronouns suggest?
    diagram:
      kind: document
      title: Extract
      style: article
      text: We start at six, and we eat in the yard. They come in at nine. They have a carpet.
    options:
      - The whole firm feels like one big team.: '"We" covers only the early workers. The others are "they".'
      - The speaker works alone for most of the day.: '"We" shows that the speaker is one of a group.'
      - The staff are split into two sides.
      - They help the sentences to flow well.: vague
    explanation: '"We" against "they" sets the yard against the office, and hints at resentment.'
    hints:
      - Ask who is speaking, and what they want.
      - Look at how the sentence is built.
      - Who is inside "we", and who is left out?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: At nine, the sergeant said, "Stand up. Empty your pockets." At ten, when he had learned whose son I was, he said, "Might you care for some tea?"
    text: The sergeant moves from [commands|questions|the passive] to a [polite question|blunt order|fragment]. The change suggests that he has [lost his power|become thirsty|grown angrier].
    explanation: His grammar changes when he finds that the narrator has an important parent.
    hints:
      - Ask who is speaking, and what they want.
      - Look at how the sentence is built.
      - Compare how he speaks at nine and at ten.
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each example to its name.
    pairs:
      - Close the gate.: Imperative
      - Cold. So cold.: Fragments
      - The gate was left open.: Passive
    explanation: An imperative commands. A fragment is incomplete. A passive can leave out who acted.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the fragment.
    text: He opened the tin where they kept the rent. [Not a penny.] He sat down on the stairs. It was getting dark.
    explanation: It has no verb, so it is not a full sentence. It gives his shock in one glance.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What is the effect of the repetition?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Same bus, same seat, same sandwich, same view of the same wall.
    options:
      - It builds up excitement, as repetition does.: fixed-effect
      - It makes the words stand out to the reader.: vague
      - His life seems stuck in a dull routine.
    explanation: The word returns as his days do.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'A firm writes: "Your parcel was damaged." Why might it choose the passive?'
    options:
      - To avoid saying who was to blame
      - To give the customer a clear order: There is no command here.
      - To make the apology sound more personal: The passive leaves people out, so it sounds distant.
    explanation: The sentence does not say who damaged it.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: What does the grammar suggest about this speaker?
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"Is it all right here? Should I have knocked? Shall I come back later?"'
    options:
      - She feels that the listener is in charge.
      - She is unsure of herself.
      - She is used to giving orders.: There are no commands.
      - She is hiding who did something.: That is a use of the passive.
    explanation: Three questions in a row ask for permission.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: He explained that he had been tired, that the traffic had been terrible, that he had honestly meant to ring, that it would never happen again. "No," she said.
    text: His long list makes the excuses sound [desperate|calm|convincing]. Her one word sounds [final|doubtful|playful], so the power lies with [her|him|neither of them].
    explanation: He needs many words, and she needs one.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Tap the imperative.
    text: It was nearly time. [Line up by the wall.] Was everyone here? The bell rang.
    explanation: It gives a command.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Does each sentence show who did it?
    groups:
      Shows who did it:
        - Jo broke the jug.
        - We raised the rent.
      Hides who did it:
        - The jug was broken.
        - The rent has been raised.
    explanation: The passive can leave out who acted.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: What do the fragments suggest?
    diagram:
      kind: document
      title: Extract
      style: article
      text: A ceiling. White. A voice, somewhere. Her own name.
    options:
      - They make the extract more interesting.: vague
      - She is waking, and notices one thing at a time.
      - She is running, as fragments mean speed.: fixed-effect
    explanation: The broken pieces copy a mind that is slowly coming round.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"We did it!" said the boss in May. In June, he said, "You have missed the target."'
    text: The [pronoun|adverb|fragment] changes, which suggests that he shares [success but not blame|blame but not success|everything equally].
    explanation: He is part of "we" only when things go well.
    hints:
      - Say the sentence in your head.
      - Ask what is happening at that moment.
      - Link the shape of the sentence to its meaning.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each sentence to its likely effect.
    pairs:
      - Then, silence.: A sudden stop
      - Pans, plates, bills and boots covered the floor.: A sense of clutter
      - Had she locked the door?: A feeling of doubt
      - He dug, and he dug, and he dug.: Effort that does not end
    explanation: The shape of a sentence can mirror what it describes.
