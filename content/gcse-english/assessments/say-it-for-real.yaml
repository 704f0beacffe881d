type: portfolio
title: Argue for a real change, and redraft it
concepts: [argument, rhetoric]
minutes: 40
task: |-
  Choose something that you would like to change where you live, work or study. Write about 250 words to a person who could change it.

  Leave it for a while. Then redraft it: develop one thin point, answer the other side and sharpen one sentence.

  You do not have to send it. Use only true evidence, and leave out private details.
evidenceIdeas:
  - A photo or file of your first draft, with your changes marked.
  - Your final version.
reflectionPrompts:
  - Who is your reader, and what is your line of argument?
  - What evidence did you use?
  - Which opposing point did you answer, and how?
  - Give one sentence before and after you sharpened it.
rubric:
  - id: argue
    title: The argument
    description: Describes the case that you made.
    marks: 3
    keyPoints:
      - Names a reader and a clear view.
      - Gives a piece of true evidence.
      - Says how an opposing point was answered.
    nextStep: Put your view in one sentence with "because".
  - id: redraft
    title: Redrafting
    description: Shows how a sentence improved.
    marks: 2
    keyPoints:
      - Gives a sentence before and after a change.
      - Says why the new one has more impact.
    nextStep: Try antithesis or a question on your most important point.
goodAnswer: |-
  I wrote to our site manager. My line was that we need a light in the bike shed, because people feel unsafe after late shifts. My evidence was that three of my team have stopped cycling since October. I admitted that it would cost money, but said that it would free three parking spaces.

  I changed "The car park has lights but the shed does not" to "Our cars wait in the light, while our staff fumble in the dark." The antithesis makes the unfairness easier to see.
