type: writing
title: 'Writing paper 2: a report'
concepts: [documents, cohesion, proofreading]
minutes: 30
task: |-
  Your manager wants to cut waste at work. You have checked the building and asked 40 staff for their views.

  Write a report that sets out the problems and recommends what to do. Use the table, and add ideas of your own.
materials:
  - kind: table
    title: What you found
    rows:
      - Item | Finding
      - Paper cups | 600 used each week
      - Lights | Left on overnight in 5 of 8 rooms
      - Recycling | 28 of 40 staff are unsure what goes where
words: [220, 320]
plan:
  - What is the title?
  - What is the purpose? Where are the facts from?
  - What are your findings?
  - What do they mean?
  - What should be done first?
starters:
  - The purpose of this report is
  - It was found that
  - In addition,
  - These findings suggest
  - It is recommended that
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - States the purpose.
      - Develops findings from the table.
      - Draws a conclusion.
      - essential: Makes practical recommendations.
    nextStep: Explain each finding, and match a recommendation to it.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a title and subheadings.
      - Puts findings before recommendations.
      - Uses paragraphs, with a list where it helps.
    nextStep: Use a title and subheadings. Keep facts apart from advice.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a formal, factual register.
      - Uses exact words and figures.
    nextStep: Keep it factual and formal.
  - id: spelling
    title: Spelling
    description: Spells a wide range of words correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Everyday words, and words that sound alike, are spelt correctly.
      - Longer and less common words are nearly all correct.
      - Specialist words for the topic are correct.
    nextStep: Split each long word into its parts, and check one part at a time.
  - id: punctuation
    title: Punctuation
    description: Uses a range of punctuation marks correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Sentences are marked correctly, and none are joined by a comma alone.
      - Commas and apostrophes are nearly all right.
      - At least one other mark, such as a colon, brackets or quotation marks, is used correctly.
    nextStep: Test each comma. If a whole sentence stands on each side of it, use a full stop or a semicolon.
  - id: grammar
    title: Grammar
    description: Controls longer sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Verbs agree with their subjects, and tenses and modal verbs fit the meaning.
      - Complex sentences are complete and clear.
    nextStep: Find the subject and main verb of each long sentence, and check that they match.
goodAnswer:
  - text: |-
      Report on reducing waste at the Aldbury office

      Introduction
      The purpose of this report is to identify where we waste materials and energy. It is based on an inspection of the building and a survey of 40 staff, both carried out in May.
    note: The introduction gives the purpose and the sources.
  - text: |-
      Findings
      The most visible problem is paper cups, of which 600 are used each week. Although many staff own a mug, there is nowhere to wash one on the first floor.

      Energy is also being wasted. Lights had been left on overnight in five of the eight rooms, mainly because nobody is responsible for switching them off.
    note: The findings give facts and causes, with no blame.
  - text: In addition, 28 staff were unsure what can be recycled. The bins have no labels; as a result, clean paper is often mixed with food. When this happens, the whole bag has to be thrown away as general waste.
    note: Markers link one finding to the next.
  - text: |-
      Conclusion
      These findings suggest that staff are willing to help, but that the building makes it difficult. Most of the waste could be prevented at little cost.
    note: The conclusion says what the facts mean.
  - text: |-
      Recommendations
      Three actions are recommended:

      - Label every bin with pictures by the end of June.
      - Add a check of the lights to the locking-up routine.
      - Install a small sink upstairs, and then stop buying cups.

      The first two actions would cost almost nothing, so they should be taken immediately. Progress could then be reviewed in September.
    note: Each bullet starts with a verb. The last lines set a priority.
