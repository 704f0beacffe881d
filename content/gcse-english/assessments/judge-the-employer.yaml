type: writing
title: Exam practice in evaluation
concepts: [evaluation, older-texts, exam-plan]
minutes: 30
task: |-
  Read "The New Clerk". A counting-house is an office, and ledgers are account books.

  A reader says: "Mr Thrale seems cold and mean, but by the end the writer makes us feel sorry for him."

  To what extent do you agree? Explain the writer's methods, and support your views with quotations.

  Try to write for about 20 minutes, plus any extra time that you are allowed. Your spelling is not marked.
materials:
  - kind: document
    title: The source
    style: article
    heading: The New Clerk
    text: |-
      *A story written for this course in a nineteenth-century style. A young man arrives for his first day at an office.*

      **(1)** I was not yet eighteen when I presented myself, upon a raw morning in November, at the counting-house of Mr Josiah Thrale. I had in my pocket a letter of introduction and fourpence; and I wore my late father's coat, which my mother had sat up two nights to alter, and in which I felt myself to be a person of considerable importance.

      **(2)** This opinion did not survive the staircase. The office lay at the top of a house so narrow that it appeared to have been squeezed upward by its neighbours. Daylight, having once attempted the window and been defeated by the dirt, had never troubled to call again. Ledgers rose on every side like the walls of a tomb; and in the grate a single coal lay dying, with no friend near it.

      **(3)** "You are two minutes early," said a voice. "I hope you do not expect to be paid for them."

      **(4)** I now perceived, behind the largest of the desks, a long, dry, yellowish gentleman, who looked as though he had been shut for many years in one of his own books. He read my letter twice; after which he tore off the blank half of the sheet, and put it carefully away in a drawer.

      **(5)** "So you are Edward Marsh's boy," said he. "Your father sat upon that stool for twenty years. He blotted; he hummed; he was for ever asking after my health. I never knew a more provoking man. Nobody has been permitted to sit there since, and you will oblige me by not moving the cushion."

      **(6)** I climbed to my place with a sinking heart, and copied figures until I could no longer feel the pen. The clock struck ten, and eleven, and twelve. I thought of the forty years which might lie before me in that room, and I am not ashamed to confess that the columns swam before my eyes. At length, hardly knowing what I did, and wishing only to keep up my courage, I began under my breath an old tune that we had at home.

      **(7)** The scratching of the other pen ceased.

      **(8)** I dared not raise my head. I heard the chair pushed back; I heard his step, slow and creaking, cross the boards; I felt him halt behind me, so near that his shadow lay across the page. I gave myself up for lost, and had already begun to consider how I should break the news to my mother.

      **(9)** He stood there a full minute. Then he passed on to the fireplace, where he blew his nose with great violence; and stooping, as if the action gave him pain, he took up the tongs, and placed upon the fire a second coal.

      **(10)** "You have the tune wrong, sir," he said, with his back to me. "It goes up at the end."
words: [230, 450]
plan:
  - What makes him seem cold or mean?
  - What does he say about the narrator's father, and what does he really feel?
  - What changes at the end?
  - How far do you agree?
starters:
  - I agree that at first
  - The writer suggests this through
  - Although he says
  - By the end,
  - Overall,
rubric:
  - id: judge
    title: Your judgement
    description: Says how far you agree with the whole statement.
    marks: 6
    keyPoints:
      - essential: Gives a clear view of the statement.
      - Deals with how mean he seems.
      - Deals with whether we feel sorry for him.
    nextStep: Give a verdict on each half of the statement.
  - id: methods
    title: The writer's methods
    description: Explains how the writer shapes your view.
    marks: 8
    keyPoints:
      - Explains how an image or the setting presents him.
      - Explains how dialogue, viewpoint or structure reveals his feelings.
    nextStep: Look at what the coal means at the start, and at the end.
    mistakes:
      - wrong: Take all that he says at face value.
        follows: You miss the gap between his words and his actions.
  - id: evidence
    title: Evidence
    description: Supports each point, and links it to the statement.
    marks: 6
    keyPoints:
      - Uses several short quotations from across the text.
      - Links the evidence back to the statement.
    nextStep: Take quotations from the start, the middle and the end.
goodAnswer:
  - text: I agree with both parts of the statement, although I think that the writer hints at his sadness well before the end.
    note: It agrees, and adds a thought of its own.
  - text: His meanness is shown first through his office, where "a single coal lay dying, with no friend near it". The personification is comic, because he is too mean to keep a fire alive. Yet it may also be a picture of Thrale himself, who is old and alone. He even saves "the blank half" of a letter, a tiny action which convinces me that he counts everything.
    note: One image is read in two ways.
  - text: His dialogue sounds cold, too. He complains that the narrator's dead father "blotted" and "hummed". However, the list shows how exactly he remembers the man, and he will not have the cushion moved. The gap between his words and his actions suggests a grief that he cannot admit. Because the young narrator misses this, we feel that we have found out a secret.
    note: It explains how the choice of narrator affects the reader.
  - text: The ending is the most moving part. The writer builds fear with the slow, repeated "I heard", so we expect a dismissal. Instead, Thrale "blew his nose with great violence", which is surely a way to hide tears, and adds "a second coal". That returns us to the opening image. The lonely coal now has a companion, and so does he.
    note: It links the ending to the opening.
  - text: Overall, I do feel sorry for him. He knows that the tune "goes up at the end", so he must have listened for twenty years to a friend whom he never thanked.
    note: The last detail clinches the judgement.
