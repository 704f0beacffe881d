type: scenario
title: The birthday table
concepts: [allergens, allergy-orders, haccp]
minutes: 12
situation: |-
  You are serving at a grill in Aberdeen. A guest called Leila says that she has a severe sesame allergy. She carries two auto-injectors. She orders a chicken flatbread with no hummus.

  Today's flatbreads are a different brand from usual. The allergen record was last updated a month ago.

  The cook, Craig, puts hummus containing tahini on her plate by mistake. He scrapes it off and hands you the plate.

  Craig also says that he forgot the afternoon fridge check. He asks you to write 4°C on the sheet for him.
question: What would you do about the flatbread, the plate and the sheet? Also explain what you would do if Leila had trouble breathing.
rubric:
  - id: flatbread
    title: The flatbread
    description: Explains how to give Leila information that she can trust.
    marks: 2
    keyPoints:
      - Read the label on the new flatbread for sesame, and tell Leila what it says.
      - Update the allergen record for the new brand.
    nextStep: Say where to find the facts about a new brand, and which record must change.
  - id: plate
    title: The plate
    description: Judges what Craig did and says what should happen next.
    marks: 2
    keyPoints:
      - Do not serve the plate, because traces of sesame remain.
      - Make a new meal with washed hands and clean equipment.
    nextStep: Explain why scraping is not enough, and how to prepare a safe meal.
  - id: sheet
    title: The sheet
    description: Responds to Craig's request and gives a reason.
    marks: 2
    keyPoints:
      - Refuse to write a false reading.
      - Check the fridge now and record the real temperature and time.
    nextStep: Say what an honest record shows after a missed check.
  - id: emergency
    title: If Leila becomes unwell
    description: Gives the most important actions.
    marks: 2
    keyPoints:
      - Help her to use her adrenaline auto-injector.
      - Call 999 for an ambulance and say anaphylaxis.
    nextStep: Name the medicine that she needs and the call that you must make. Do not let her stand or walk.
