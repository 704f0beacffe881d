type: portfolio
title: Survey a kitchen for hazards
concepts: [hazards, bacteria, law]
minutes: 25
task: |-
  Look around your own kitchen as an inspector would. Find one possible hazard of each of the four types. For each one, note where it is, how it could reach food and how to control it.

  Make one safe change, such as moving a cleaning spray away from food. Do not create a hazard or open any chemicals. If you have no kitchen, draw one that you know.

  Keep people, names and addresses out of your evidence.
evidenceIdeas:
  - A photo of each place where you found a hazard.
  - A plan of the kitchen with the four hazards marked.
  - A table of each hazard, its type and its control.
  - Photos from before and after your change.
reflectionPrompts:
  - Which four hazards did you find, and what type is each one?
  - Which is the most serious? Explain how it could harm someone.
  - What did you change, and why does it help?
  - What would your duty be if you found the same hazard at work?
rubric:
  - id: identify
    title: Finding hazards
    description: Gives real examples and names the type of each.
    marks: 2
    keyPoints:
      - Names a microbial hazard, such as bacteria, and a chemical hazard, such as cleaning spray.
      - Names a physical hazard, such as glass, and an allergen, such as nuts.
    nextStep: Give one example each of a microbial, chemical, physical and allergenic hazard.
  - id: risk
    title: Judging the risk
    description: Chooses the most serious hazard and explains the choice.
    marks: 2
    keyPoints:
      - Says how the hazard could get into food.
      - Says what illness or injury it could cause.
    nextStep: Follow one hazard from where it is now to the person who eats the food.
  - id: control
    title: Making a change
    description: Describes a change and its effect.
    marks: 2
    keyPoints:
      - Describes something that was moved, covered, cleaned or thrown away.
      - Explains how this keeps the hazard away from food.
    nextStep: Say exactly what you changed, and how it protects food.
  - id: work
    title: Applying it at work
    description: Links the survey to a food handler's duties.
    marks: 2
    keyPoints:
      - Report the hazard to a manager straight away.
      - Food handlers have a legal duty to keep food safe.
    mistakes:
      - wrong: Leave the hazard for someone else to find.
        follows: It could reach a customer first, and you would have failed in your own legal duty.
    nextStep: Say who you would tell at work, and why the law expects it.
goodAnswer: |-
  Bacteria on an old cloth are a microbial hazard. Cleaning spray beside the bread is chemical. A chipped glass is physical. An open bag of nuts is an allergen hazard.

  The cloth is the most serious. It could spread bacteria from raw meat to a worktop and then into food. That could cause an illness such as food poisoning.

  I moved the spray to a cupboard under the sink. That keeps it away from food, even if it leaks.

  I would report the hazard to a manager straight away. Food handlers have a legal duty to keep food safe.
