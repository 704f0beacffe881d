type: practical
title: Find your nearest help
concepts: [first-aider, primary-survey, cpr]
minutes: 20
task: Get ready for an emergency at your workplace, college or home. Only look. Do not open a defibrillator cabinet or make a test call to 999. Keep people and private addresses out of your photographs.
steps:
  - id: kit
    text: Find the nearest first aid kit. With permission, check its contents and dates. Photograph the kit or your list.
    needsEvidence: true
  - id: aed
    text: Find the nearest AED, and time the walk there and back. Photograph its sign or your note.
    needsEvidence: true
  - id: who
    text: Find out who the first aider is, or who you would shout for.
    needsEvidence: false
  - id: place
    text: Say aloud how you would describe this place to a call handler.
    needsEvidence: false
reflectionPrompts:
  - What was in the kit, and what needs to change?
  - Where is the AED, and who would fetch it?
  - Someone here is unresponsive and only gasping. What do you do?
rubric:
  - id: kit
    title: The kit
    description: Says what you checked.
    marks: 2
    keyPoints: [Names what the kit holds, Says whether items are sealed and in date]
    nextStep: Name three items, and say what you found about their dates.
  - id: aed
    title: The AED
    description: Says how it would reach the person.
    marks: 2
    keyPoints:
      - Gives its place and how long it takes to fetch
      - Would send a helper, and stay with the person
    nextStep: Say where it is, and who goes for it.
  - id: act
    title: Your actions
    description: Gives the most important actions.
    marks: 2
    keyPoints:
      - essential: Call 999
      - essential: Start CPR
    nextStep: Say who you call, and what you do with your hands.
    mistakes:
      - unsafe: Put a gasping person in the recovery position and wait.
        follows: Gasps are a sign of cardiac arrest. Without CPR, the person will die.
goodAnswer: |-
  The kit has plasters, dressings, bandages and gloves. All were sealed, but two dressings were out of date, so I told my manager.

  The AED is outside the library. It takes 4 minutes there and back. I would send a colleague and stay with the person.

  I would check for danger and call 999 on speaker. Gasping is not normal breathing, so I would start CPR.
