type: writing
title: Analyse a letter in a nineteenth-century style
concepts: [older-texts, viewpoints, language-answer]
minutes: 25
task: |-
  Read "Behind the Counter". A physician is a doctor, and a draper sells cloth.

  How does Dr Lisle use language to make his readers care about the shop workers? Use paragraphs 3 to 5.

  This is like a 12-mark exam question. Your spelling is not marked.
materials:
  - kind: document
    title: The source
    style: article
    heading: Behind the Counter
    text: |-
      *Written for this course in a nineteenth-century style. It is an invented letter to a newspaper from Dr Henry Lisle, set in 1878.*

      **(1)** Sir, I have practised as a physician in this town for two-and-twenty years, and have never until now troubled you with a letter. I am driven to it by a cruelty which is committed daily, in our handsomest street, behind plate glass, and with the assistance of our most respectable ladies. I speak of the condition of the young women who serve in the drapers' shops.

      **(2)** These girls are at their posts by eight in the morning, and are seldom released before ten at night. For the whole of that time they are forbidden to sit. Twenty minutes are allowed for dinner, which is swallowed in a cellar, and from which they may be summoned by a bell. An overseer paces the floor continually; and she who is seen to lean against a shelf is fined sixpence, out of a wage of eight shillings a week.

      **(3)** I see the result in my consulting room. They come up from the country like fresh-cut flowers, and like flowers they are stood in the window until they droop; whereupon they are thrown out, and a new bunch is ordered. The gas poisons their lungs; the long hours drain the blood from their cheeks. The shop is a glittering mill, Sir, and it is youth that is ground in it.

      **(4)** One such patient, whom I shall call Ellen, was carried to me in March, having fainted upon the stairs. She was nineteen. Her feet were so swollen that I was obliged to cut off her boots. Her first words, upon recovering her senses, were to beg that I would not inform her employer; her next, to ask who was to pay for the boots.

      **(5)** I shall be told that these young persons are free, and that if they dislike the situation they may leave it. Free! They are free to choose between the counter and the workhouse. There is not a gentleman among your readers who would suffer his horse to stand fourteen hours in harness. Are we to understand that a horse is of more consequence, because it costs more to replace?

      **(6)** Yet I do not lay the whole blame upon the shopkeeper, who keeps open because his neighbour does so. I lay it upon the customer. The lady who strolls in at nine in the evening, who has thirty boxes lifted down, and who departs with a yard of ribbon, is doubtless the tenderest of mothers. She would weep over such a story in a novel. She does not mean to be cruel; she has merely never raised her eyes from the ribbon to the face.

      **(7)** The remedy is simple. Let Parliament limit the hours, and let a seat be placed behind every counter. Until that day, let every lady resolve to buy nothing after six o'clock, and to enter no shop where the assistants may not sit. I promise her that the stools will be provided within the week. I remain, Sir, your obedient servant.
words: [170, 350]
plan:
  - In today's words, what is his view?
  - Which image shows how the women are treated?
  - Why does he tell us about Ellen?
  - How does he answer people who disagree?
starters:
  - Dr Lisle presents the women as
  - The image of
  - This would make his readers feel
  - He then turns to
  - His question
rubric:
  - id: view
    title: Understanding
    description: Shows what the writer thinks, with evidence.
    marks: 4
    keyPoints:
      - Shows that he pities the women, or is angry at their treatment.
      - Uses at least three short quotations from paragraphs 3 to 5.
    nextStep: Put each paragraph into one sentence of today's English first.
  - id: effect
    title: Explaining effects
    description: Explains how the language works on a reader.
    marks: 6
    keyPoints:
      - Explains what an image suggests, such as the flowers or the mill.
      - Explains a second method, such as the anecdote or the question.
      - Says what his readers are meant to feel or do.
    nextStep: For each quotation, name the exact feeling and add "because".
    mistakes:
      - wrong: Write about Victorian history instead of the words.
        follows: Background earns nothing unless it helps to explain the language.
  - id: terms
    title: Terms
    description: Names methods accurately.
    marks: 2
    keyPoints:
      - Names at least two methods correctly.
    nextStep: Check whether each image uses "like" or "as".
goodAnswer:
  - text: Dr Lisle presents the women as goods that are used up. They arrive "like fresh-cut flowers". The simile suggests youth and beauty, but cut flowers have already begun to die, and are kept only for show. When they are "thrown out", readers should feel ashamed that people are treated as rubbish.
    note: It follows one image through, and finds two meanings in it.
  - text: The shop is then "a glittering mill". "Glittering" is what the customer sees, while a mill crushes things without ever stopping. The metaphor forces his readers to see the cruelty behind a place that they enjoy.
    note: It zooms in on two words that pull against each other.
  - text: He makes this personal through an anecdote. The short sentence "She was nineteen" comes as a shock, because her swollen feet sound like those of an old woman. He adds no comment, so the fact seems too shocking to need one.
    note: A sentence form is linked to its meaning.
  - text: Finally, his pity turns to anger. The exclamation "Free!" throws his opponents' word back at them. His rhetorical question about whether "a horse is of more consequence" leaves only one decent answer, so a respectable reader has to agree with him. It also shames the gentlemen, who take more care of their animals than of these women.
    note: It notices a shift in tone, and keeps the reader in view.
