type: writing
title: Evaluate a view of a story
concepts: [evaluation]
minutes: 30
task: |-
  Read "Service". Then use paragraph 3 to the end.

  A reader says: "The kitchen is a terrifying place for Jamal, and Mrs Okoro is simply a bully."

  To what extent do you agree? Give your own judgement, explain the writer's methods and support your views with quotations.

  This is like a 20-mark exam question. Your spelling is not marked.
materials:
  - kind: document
    title: The source
    style: article
    heading: Service
    text: |-
      *A story written for this course. Jamal washes the pots in a restaurant. The head chef is Mrs Okoro.*

      **(1)** For fourteen months, Jamal had seen the kitchen mostly as a reflection in the tap. He stood with his back to it, up to his elbows in grey water, and learned it by ear. He knew the hiss of a pan that was ready and the sulk of one that was not. He knew that when Mrs Okoro shouted, all was well. It was when she went quiet that people lost their jobs.

      **(2)** On the last Saturday before Christmas, the fish cook took off his apron, laid it on the floor and walked out through the yard. There were sixty people in the dining room. Mrs Okoro went very quiet indeed.

      **(3)** "You," she said. "Pots. Dry your hands."

      **(4)** The stove was a dragon with six mouths. It breathed in his face and spat at his wrists. Above it the printer chattered and chattered, pushing out orders in a long white tongue, while all around him the cooks swerved and ducked and roared like sailors in a gale. Somebody slapped a tray of sea bass down beside him. Twelve flat eyes looked up, expecting nothing.

      **(5)** He burned the first one. He knew it before he turned it over. Mrs Okoro picked it up by the tail, studied it as though it were a letter from the bank, and dropped it in the bin.

      **(6)** "That was nine pounds," she said. "Again."

      **(7)** The second was raw in the middle. "Eighteen," said Mrs Okoro. She did not move away. He could feel her at his shoulder, and he noticed, dimly, that she had placed herself so that the other cooks could not see him.

      **(8)** His hands would not keep still. He thought about the sink, the dear, dull, lukewarm sink, where nobody had ever looked at him. Then, because he could think of nothing else to do, he shut his eyes.

      **(9)** And there it was. Underneath the shouting, the pan was talking, just as it had talked behind his back for fourteen months. Not yet, it muttered. Not yet. Now. He looked, and laid the fish down, and listened to the crackle climb and tighten. When the note changed, he turned it. The skin was the colour of a new penny.

      **(10)** Mrs Okoro pressed it with one finger. She wiped the rim of the plate. "Service," she called, and it was carried away.

      **(11)** He cooked thirty-one more. At midnight, when the others had gone, he went back to his corner, where the pots would be stacked to the ceiling. The draining board was empty. Every pan hung on its hook. Mrs Okoro was rolling down her sleeves, and her hands were red and wrinkled to the wrist.

      **(12)** "You are slow," she shouted, "and you are untidy, and you owe me eighteen pounds!" She picked the apron up from the floor, shook it out and hung it on his peg. "Ten o'clock. Do not be late."
words: [230, 450]
plan:
  - What are the two claims in the statement?
  - What supports the first claim, and by what method?
  - What supports the second claim?
  - What challenges it?
  - What is your overall judgement?
starters:
  - I agree that
  - The writer's image of
  - This is convincing because
  - At first she seems
  - However,
  - Overall,
rubric:
  - id: judge
    title: Your judgement
    description: Says how far you agree with the whole statement.
    marks: 6
    keyPoints:
      - essential: Gives a clear view of the statement.
      - Deals with both the kitchen and Mrs Okoro.
      - Takes account of evidence that points another way, or of a change.
    nextStep: Split the statement at "and". Give a verdict on each half.
  - id: methods
    title: The writer's methods
    description: Explains how the writer shapes your view.
    marks: 8
    keyPoints:
      - Explains how a word or image presents the kitchen.
      - Explains how dialogue, action or structure presents Mrs Okoro.
    nextStep: Put "the writer" in every paragraph, and say what they chose to do.
    mistakes:
      - wrong: Discuss the characters as if they were real.
        follows: The answer leaves out how the writer creates them.
  - id: evidence
    title: Evidence
    description: Supports each point, and links it to the statement.
    marks: 6
    keyPoints:
      - Uses several short quotations from the given part.
      - Links the evidence back to the statement.
    nextStep: End each paragraph with a word from the statement.
goodAnswer:
  - text: I agree that the kitchen terrifies Jamal at first, but I think that the writer only disguises Mrs Okoro as a bully.
    note: One sentence gives a verdict on both claims.
  - text: The terror is convincing because we see the stove as he does, as "a dragon with six mouths". The metaphor suggests something alive and hungry, which attacks from more directions than he can watch. Even the fish seem to judge him, "expecting nothing". However, the fear does not last. When he shuts his eyes, the pan is "talking". The personification has changed from a monster into a guide, which shows that he knows this place better than he thought.
    note: It explains a method, and then tracks how it changes.
  - text: Mrs Okoro certainly sounds like a bully. Her dialogue is cut down to single words, such as "Again", and she calls him "Pots", as if he were only his job. Yet the writer slips in that she stands "so that the other cooks could not see him". A bully would want an audience. She is protecting him while he fails.
    note: It weighs evidence on both sides, and decides.
  - text: The ending persuades me most. Her hands are "red and wrinkled", so we infer that the head chef has washed his pans. The writer never says so, which suits a woman who hides her kindness. She also "shouted", and we were told at the start that shouting means all is well. Her insults are really praise.
    note: It uses structure as well as language.
  - text: Overall, the kitchen is frightening, but "simply a bully" is wrong. The writer lets us misjudge her so that the truth is more moving.
    note: The conclusion returns to the words of the statement.
