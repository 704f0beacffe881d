type: writing
title: Explain what a character feels
concepts: [unseen-texts, quotations, characters, themes]
minutes: 20
task: |-
  Read "The Piano".

  What do you understand about how Mr Aldous feels? Make two or three points, each with a short quotation. End by saying what you think the story is really about.

  This is a reading task, so your spelling is not marked.
materials:
  - kind: document
    title: The source
    style: article
    heading: The Piano
    text: |-
      *A story written for this course. Dev and Carol work for a removal firm.*

      **(1)** By eleven o'clock they had emptied the whole house except for the piano. The beds had gone, and the wardrobes, and nineteen boxes marked KITCHEN in small, careful capitals. Dev had been in removals for six years, and he knew that there was always one thing left until last.

      **(2)** Mr Aldous was standing beside it in his overcoat. He had been wearing the overcoat since eight. He had made them tea twice, and apologised twice for the lack of biscuits, and each time they came near the front room he had remembered something upstairs that needed to go first.

      **(3)** Without its furniture, the room looked skinned. Pale squares stared from the walls where the photographs had hung. The carpet still held the footprints of the sofa, four deep dents, and every sound that they had made that morning seemed to linger, knocking about in the corners like a moth in a jar. Only the piano was unchanged. It stood with its back to the wall, broad and dark and patient, an old horse waiting at a gate.

      **(4)** "It won't fit in the flat," Mr Aldous said. "I measured. Then I bought another tape and measured again."

      **(5)** "It's going to the primary school, is that right?" said Carol, looking at her clipboard, although she knew.

      **(6)** "They're very pleased." He took out a handkerchief and rubbed at a mark on the lid. There was no mark on the lid. "I don't play, you understand. It was my wife's. Forty-four years, every evening, while I did the washing-up. She always went wrong in the same place. I used to stand there with my hands in the water, waiting for it."

      **(7)** Dev looked at his watch. They had a second job at one, on the far side of town, and the office had already rung. He had the straps over his shoulder. He had the trolley ready in the hall. All he had to do was say what he always said, which was, "Right then."

      **(8)** He thought of his mother's sewing machine, and how quickly he had carried it out to the skip.

      **(9)** "Van's overheating," he said. "We'll have to give it ten minutes."

      **(10)** Carol turned and looked through the window at the van, which had been switched off for three hours. There was still frost on its roof. "So it is," she said.

      **(11)** They sat on the garden wall with their collars up. For a long time nothing happened. A woman went by with a pushchair. Then, from inside the empty house, came one note, so soft that it might have been an accident. Another followed it. Someone was picking out a tune with a single finger, feeling for each step like a man going downstairs in the dark. It climbed a little way, and stumbled, and stopped.

      **(12)** It began again. It stumbled in exactly the same place.

      **(13)** Dev's phone started to buzz in his pocket. He let it.
words: [90, 200]
plan:
  - What does Mr Aldous do that shows a feeling?
  - What does he say, and what does he leave unsaid?
  - Which few words prove each point?
  - What big idea does the story explore?
starters:
  - Mr Aldous seems
  - We see this when
  - This suggests that
  - The story is really about
rubric:
  - id: points
    title: Understanding
    description: Works out feelings that the story does not state.
    marks: 4
    keyPoints:
      - Sees that he does not want to part with the piano.
      - Links his feelings to the loss of his wife.
    nextStep: Choose one odd thing that he does. Ask why a person would do that.
    mistakes:
      - wrong: Only retell what happens.
        follows: The reader learns the plot, but not what you have worked out.
  - id: evidence
    title: Evidence
    description: Supports each point from the text.
    marks: 4
    keyPoints:
      - Uses at least two short, exact quotations.
      - Says what they suggest, and does not just repeat them.
    nextStep: After each quotation, add a sentence that begins "This suggests".
  - id: theme
    title: The big idea
    description: Says what the story explores.
    marks: 2
    keyPoints:
      - Names a theme that fits, such as grief, love or kindness.
    nextStep: Finish the sentence "The writer suggests that", without using any names.
goodAnswer:
  - text: Mr Aldous seems unable to let the piano go. He "bought another tape and measured again", which suggests that he would rather blame the tape than accept the truth.
    note: It opens with a point, and fits the quotation inside a sentence.
  - text: He is also grieving, but tries to hide it. He rubs the lid although there is "no mark". This suggests that he wants an excuse to touch something that his wife touched every day.
    note: The explanation adds an idea that is not in the quotation.
  - text: At the end, his tune stumbles "in exactly the same place". He may be copying her mistake on purpose, because he misses even her faults.
    note: '"May" offers a reading, and links the ending to an earlier detail.'
  - text: The story is really about grief. The writer suggests that people need time to say goodbye, and that giving them time is a kindness.
    note: The theme is given as a full sentence.
