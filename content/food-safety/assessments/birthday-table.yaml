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
    mistakes:
      - unsafe: Trust the old allergen record.
        follows: The new brand could contain sesame. Leila would eat it because you said that it was safe.
    nextStep: Say where to find the facts about a new brand, and which record must change.
  - id: plate
    title: The plate
    description: Judges what Craig did and says what should happen next.
    marks: 2
    keyPoints:
      - essential: Do not serve the plate, because traces of sesame remain.
      - Make a new meal with washed hands and clean equipment.
    mistakes:
      - unsafe: Serve the scraped plate.
        follows: A trace of sesame is enough to cause anaphylaxis. Leila could stop breathing.
    nextStep: Explain why scraping is not enough, and how to prepare a safe meal.
  - id: sheet
    title: The sheet
    description: Responds to Craig's request and gives a reason.
    marks: 2
    keyPoints:
      - Refuse to write a false reading.
      - Check the fridge now and record the real temperature and time.
    mistakes:
      - wrong: Write 4°C for Craig.
        follows: The record is false, and a faulty fridge would not be noticed.
    nextStep: Say what an honest record shows after a missed check.
  - id: emergency
    title: If Leila becomes unwell
    description: Gives the most important actions.
    marks: 2
    keyPoints:
      - essential: Help her to use her adrenaline auto-injector.
      - essential: Call 999 for an ambulance and say anaphylaxis.
    mistakes:
      - unsafe: Do not call 999, or wait to see if she improves.
        follows: Adrenaline can wear off within minutes. Without an ambulance, Leila could die.
    nextStep: Name the medicine that she needs and the call that you must make. Do not let her stand or walk.
goodAnswer: |-
  I would read the label on the new flatbread for sesame, and tell Leila exactly what it says. The allergen record must be updated for the new brand.

  I would not serve the plate, because traces of sesame remain after scraping. Craig must make a new meal, with washed hands and clean equipment.

  I would refuse to write a false reading. I would check the fridge now, and record the real temperature and time.

  If Leila had trouble breathing, I would help her to use her adrenaline auto-injector. I would call 999 and say "anaphylaxis". I would not let her stand or walk. If she was no better after five minutes, she would need her second injector.
