type: portfolio
title: Plan your route to the card
concepts: [labourer-card]
minutes: 20
task: |-
  Make a one-page plan for getting your Labourer card. Use the official CSCS and CITB websites to check today's rules and fees. Find one centre that offers the Level 1 Award.

  You do not need to book or pay for anything. Leave ID numbers out of your plan.
evidenceIdeas:
  - A photo or file of your plan, with dates and costs.
  - A list of questions to ask the centre.
reflectionPrompts:
  - What are your steps, and who do you book each with?
  - What will it cost, and who might help to pay?
  - How will you revise, and what support will you ask for?
rubric:
  - id: steps
    title: The steps
    description: Sets out the whole route.
    marks: 3
    keyPoints:
      - Takes the Level 1 Award with an approved centre.
      - Books the CITB test separately.
      - Applies to CSCS after both passes.
    nextStep: Name both passes, and say who issues the card.
  - id: ready
    title: Getting ready
    description: Covers money and revision.
    marks: 2
    keyPoints:
      - Gives the costs, or a way to get help with them.
      - Plans to use CITB's revision material too.
    nextStep: Check each fee, and say how you will revise for the wider test.
goodAnswer: |-
  I will take the Level 1 Award at my local college in March. I will book the CITB operatives test separately, on CITB's website. When I have both passes, I will apply to CSCS.

  There are three fees. I will ask my work coach about help with them. I will take the mocks here, use CITB's revision app and ask for a voice-over when I book.
