type: practical
title: Find safety signs
concepts: [ppe]
minutes: 15
task: |-
  Look for safety signs in a place where you are allowed to be, such as a shop, a station or your workplace.

  Stay in public or permitted areas. Keep people out of your photos. You can sketch the signs instead.
steps:
  - id: green
    text: Find a green sign. Take a photo or sketch it.
    needsEvidence: true
  - id: circle
    text: Find a blue circle, or a red ring with a line. Take a photo or sketch it.
    needsEvidence: true
  - id: more
    text: Look for a yellow triangle and a red square.
    needsEvidence: false
  - id: clear
    text: Check whether each sign is easy to see.
    needsEvidence: false
reflectionPrompts:
  - Which signs did you find, and what does each shape and colour mean?
  - What would you do if a sign told you to wear PPE that you did not have?
rubric:
  - id: read
    title: Reading signs
    description: Explains the signs that you found.
    marks: 2
    keyPoints:
      - A green sign shows an exit, first aid or another safe condition.
      - A blue circle means must, or a red ring means must not.
    nextStep: Give the meaning of each shape and colour.
  - id: act
    title: Acting on a sign
    description: Says what you would do.
    marks: 2
    keyPoints:
      - Stay out until you have the PPE.
      - Ask the employer or supervisor to provide it.
    nextStep: Say whether you would go in, and who you would ask.
    mistakes:
      - unsafe: Go in without the PPE for a short time.
        follows: An injury takes less than a second.
goodAnswer: |-
  I found a green fire exit sign, which shows a safe way out. I found a blue circle on a fire door, which means that you must keep it shut. A red ring meant that you must not smoke.

  If I did not have the PPE on a sign, I would stay out. I would ask my supervisor to provide it.
