type: practical
title: Walk your escape route
concepts: [prevention, evacuation]
minutes: 15
task: |-
  Walk the way out of a building that you use often. It can be your workplace, your college or your home.

  Only look. Do not press a call point or open a door that has an alarm. Ask before you take photos at work, and keep people out of them. A sketch will do instead.
steps:
  - id: warning
    text: Find out how you would be warned of a fire, and how you would warn others.
    needsEvidence: false
  - id: route
    text: Walk to the nearest exit. Take a photo of the route, or sketch it.
    needsEvidence: true
  - id: second
    text: Find a second way out. If there is none, choose a room with a window where you could wait for help.
    needsEvidence: false
  - id: faults
    text: List anything that could start a fire, block the route or stop a door from shutting. Take a photo of your list.
    needsEvidence: true
  - id: meet
    text: Find the assembly point, or choose a safe place to meet.
    needsEvidence: false
reflectionPrompts:
  - What are your two ways out, or your plan if there is only one?
  - What did you check, and what will you do about any fault?
  - What would you do if you found a fire there?
rubric:
  - id: routes
    title: Your ways out
    description: Describes how you would leave.
    marks: 2
    keyPoints:
      - Describes the nearest way out.
      - Gives a second route, or a plan for being trapped.
    nextStep: Say what you would do if smoke blocked your first route.
  - id: checks
    title: What you checked
    description: Reports what you looked for, and what happens next.
    marks: 2
    keyPoints:
      - Names things checked, such as clear routes or shut fire doors.
      - Says how a fault was or would be fixed or reported.
    nextStep: Name two things that you looked at, and who you would tell.
  - id: action
    title: If there was a fire
    description: Gives the main actions in order.
    marks: 3
    keyPoints:
      - essential: Raise the alarm and leave at once.
      - Call 999 from a safe place.
      - Wait at the meeting place and stay out.
    nextStep: Say how you would warn people, who you would call and where you would wait.
    mistakes:
      - unsafe: Go back inside for a person or for belongings.
        follows: Smoke can make you collapse in a few breaths.
goodAnswer: |-
  My nearest way out is down the back stairs to the yard. If there was smoke there, I would use the front stairs.

  I checked that the routes were clear and the fire doors were shut. One door was wedged open. I took out the wedge and told my manager.

  If I found a fire, I would raise the alarm and leave at once. I would call 999 from outside. I would wait at the assembly point in the car park and stay out.
