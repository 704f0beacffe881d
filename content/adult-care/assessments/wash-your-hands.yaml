type: practical
title: Wash your hands for care work
concepts: [infection]
minutes: 15
task: Wash your hands at home as you would before giving care. You need soap, a timer and a paper towel or kitchen roll. Use a soap that suits your skin. Photograph only your hands and the basin. An employer will still need to observe you at work.
steps:
  - id: prepare
    text: Roll up your sleeves and remove your watch and jewellery. Cover any cut with a waterproof plaster. Take a photograph of one prepared hand.
    needsEvidence: true
  - id: soap
    text: Wet your hands with comfortably warm water, then add soap.
    needsEvidence: false
  - id: rub
    text: Rub for at least 20 seconds. Include palms, backs, between the fingers, thumbs, fingertips and wrists.
    needsEvidence: false
  - id: dry
    text: Rinse, then dry fully. Use the paper towel to turn off the tap.
    needsEvidence: false
  - id: map
    text: Draw an outline of a hand. Mark the parts that you usually miss, and photograph the drawing.
    needsEvidence: true
reflectionPrompts:
  - How was this different from your usual wash?
  - At which moments would you clean your hands during a care visit?
  - When would alcohol gel not be enough?
rubric:
  - id: method
    title: Your method
    description: Describe how you washed.
    marks: 2
    keyPoints:
      - Rubbed with soap for at least 20 seconds
      - Covered thumbs, fingertips and between the fingers
    nextStep: Say how long you rubbed, and name the parts that are easy to miss.
  - id: moments
    title: Timing at work
    description: Say when you would clean your hands.
    marks: 2
    keyPoints:
      - Before touching a person or doing a clean task
      - After touching the person, their surroundings or body fluids
    nextStep: Give moments both before and after contact.
  - id: gel
    title: Soap or gel
    description: Explain the limits of gel.
    marks: 2
    keyPoints:
      - Use soap and water when hands look dirty
      - Use soap and water when someone has vomiting or diarrhoea
    mistakes:
      - unsafe: Use only gel after caring for someone with diarrhoea.
        follows: Gel does not kill some of these germs. You could carry them to the next person.
    nextStep: Name the two situations in which gel does not work well.
goodAnswer: |-
  I usually rinse for a few seconds. This time I rubbed with soap for 20 seconds, and covered my thumbs, my fingertips and between my fingers.

  I would clean them before touching the person and before a clean task, such as making food. I would clean them again after touching the person, their surroundings or body fluids.

  Gel is not enough when my hands look dirty, or when someone has vomiting or diarrhoea. Then I must use soap and water.
