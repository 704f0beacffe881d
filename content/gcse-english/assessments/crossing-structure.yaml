type: writing
title: Explain how a story builds tension
concepts: [structure]
minutes: 20
task: |-
  Read "The Causeway".

  How has the writer structured the text to create tension? You could write about the opening, the shifts in focus or time, and the ending.

  This is like an 8-mark exam question. Your spelling is not marked.
materials:
  - kind: document
    title: The source
    style: article
    heading: The Causeway
    text: |-
      *A story written for this course. Marta is a carer. She is driving home from an island, on a road that the sea covers twice a day.*

      **(1)** The sign said that it was safe to cross until ten past six. It was now nearly half past, but the evening was so mild and so golden that the sign seemed to be fussing. On both sides of the road the sand lay bare and shining. The sea was a pencil line, a long way off. Marta wound down her window, turned up the radio and drove on.

      **(2)** It was only a mile. She could see the mainland quite clearly: the white farm, the row of pines, the lamp outside the pub. In twenty minutes she would be home, and for once she would be in time to read to Olek before he slept.

      **(3)** She noticed the birds first. All along the sand they were lifting, hundreds of them, in no great hurry, like people leaving a theatre. Then she noticed that the road ahead had changed colour.

      **(4)** It was hardly water at all, only a shine. It slid across the tarmac without a sound, thin as cling film, nosing into each crack and feeling its way along the verge. It licked at the tyres. It fell back, politely, and when it came again it had brought more of itself. Marta switched off the radio.

      **(5)** That afternoon, while she buttoned his cardigan, old Mr Tulloch had been telling her about the tide. He had fished here for fifty years. "Folk watch for a wave," he had said. "There's no wave. It comes round behind you, and it shuts the door." She had smiled, and said that was interesting, and looked for his slippers.

      **(6)** She looked in the mirror now. There was no road behind her.

      **(7)** The engine coughed. She pressed the pedal, and talked to it, first in English and then in Polish. It coughed again. It stopped. In the silence she could hear a small, busy trickling, and it took her a moment to understand that it was coming from inside the car.

      **(8)** Think. There was a hut. She passed it every day, a white box on stilts, and had always thought it rather silly. Where? There. Fifty steps, perhaps. She shoved the door. The cold seized her ankles, then her knees. She counted. At thirty, she lost a shoe. At forty, something heavy and soft leaned against her legs, and kept on leaning, and she understood that it was the whole North Sea.

      **(9)** Her hand closed on the ladder.

      **(10)** Afterwards, when she had used the telephone in the hut and a calm voice had told her to stay exactly where she was, she sat in the doorway, hugging her knees. The roof of the car showed for a while, and then it did not. The evening was still mild, still golden. Across the water she could see the white farm, the row of pines, the lamp outside the pub. It was only half a mile.
words: [150, 300]
plan:
  - What does the opening show, and what does it hint at?
  - Where does the focus or the time shift?
  - Why does that shift come there?
  - What returns at the end, and how has it changed?
starters:
  - At first, the writer focuses on
  - The focus then shifts to
  - This comes here because
  - By the end
  - This takes us back to
rubric:
  - id: whole
    title: The whole text
    description: Follows the text from its start to its end.
    marks: 3
    keyPoints:
      - Comments on the calm opening or its early warning.
      - Comments on a shift, such as the flashback or the faster pace.
      - Comments on how the ending returns to the opening.
    nextStep: Write one paragraph each on the opening, a shift and the ending.
  - id: effect
    title: The effect of the order
    description: Explains why things come where they do.
    marks: 4
    keyPoints:
      - Explains why at least one thing is placed where it is.
      - Links the points to tension.
    nextStep: Finish each point with "so the reader".
    mistakes:
      - wrong: Retell the events in order.
        follows: This shows what happens, but not why the writer arranged it so.
  - id: support
    title: Support
    description: Points to places in the text.
    marks: 1
    keyPoints:
      - Uses short quotations or clear references.
    nextStep: Add a few quoted words to show where you are.
goodAnswer:
  - text: At first, the writer focuses on a warning sign, and then on the "mild" evening that makes Marta ignore it. Because we are given the warning first, we cannot relax as she does. The sign foreshadows trouble, and we wait for it.
    note: It explains the order inside the opening.
  - text: The focus then narrows from the distant sea to the water at her tyres. At this point, there is a flashback to Mr Tulloch, who says that the tide "comes round behind you". This delays the action, and reveals what she will see a moment before she looks in the mirror. So the reader dreads the next line.
    note: It says why the flashback comes at exactly that point.
  - text: The pace quickens to the climax, and the one-line paragraph "Her hand closed on the ladder" finally releases the tension.
    note: A short paragraph is treated as a structural choice.
  - text: The ending is circular. We return to "the white farm" and the pines, but what seemed close at the start is now out of reach. The unchanged view leaves us uneasy, because it shows how quietly she could have died.
    note: It puts the end beside the start, and says what has changed.
