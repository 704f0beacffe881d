type: writing
title: Analyse the language of a paragraph
concepts: [word-choice, imagery, sentence-effects, language-answer]
minutes: 20
task: |-
  Look at paragraph 3 of "The Piano".

  How does the writer use language to describe the room and the piano? You could write about words, images and sentence forms.

  This is like an 8-mark exam question. Write two or three paragraphs. Your spelling is not marked.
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
words: [130, 280]
plan:
  - What is your main impression of the room? And of the piano?
  - Which two or three short quotations give you most to say?
  - What does each word or image bring to mind?
  - Can you add a second idea to one of them?
starters:
  - The writer presents the room as
  - The word
  - This suggests that
  - It may also suggest
  - In contrast, the piano
rubric:
  - id: choose
    title: Choosing evidence
    description: Picks useful details from the right paragraph.
    marks: 2
    keyPoints:
      - Uses at least two short quotations from paragraph 3.
      - Covers both the room and the piano.
    nextStep: Look for the least ordinary words in paragraph 3.
  - id: effect
    title: Explaining effects
    description: Says what the language makes a reader think or feel.
    marks: 4
    keyPoints:
      - Explains how a word or image makes the room seem bare, hurt or haunted, or gives another effect that fits.
      - Explains how the language makes the piano seem alive, loyal or helpless, or gives another effect that fits.
    nextStep: For each image, list what the second thing is like. Keep what fits.
    mistakes:
      - wrong: List methods with no comment on them.
        follows: Labels alone stay in the lowest level.
  - id: depth
    title: Terms and depth
    description: Uses terms accurately, and develops an idea.
    marks: 2
    keyPoints:
      - Names at least one method correctly.
      - Gives a second layer of meaning, or links two details.
    nextStep: Add a sentence that begins "It may also suggest".
goodAnswer:
  - text: The writer presents the room as wounded. The metaphor "skinned" suggests that the furniture was a living part of it, and has been torn away to leave something raw. It may also reflect Mr Aldous, whose private life is now exposed to strangers.
    note: One word gives a whole paragraph, with a second layer.
  - text: The room also seems haunted. Pale squares "stared" from the walls. This personification turns the gaps into blank eyes, exactly where the faces in the photographs used to be, so we feel how much is missing.
    note: It names the method, and moves straight on to its effect.
  - text: In contrast, the piano is "an old horse waiting at a gate". An old horse has given years of faithful work, and trusts its owner to come for it. This makes us pity the piano, because it does not know that it is being sent away. The slow list "broad and dark and patient" adds to its calm, which makes the parting feel like a betrayal.
    note: It says what the two things share, and links the sentence form to the same idea.
