type: portfolio
title: Build your bank of examples
concepts: [strengths, applications]
minutes: 25
task: |-
  Make a page of examples that you can reuse in forms and interviews.

  Choose four skills that adverts in your field ask for. For each, write one true example. Say what you did and what the result was. At least one should come from outside paid work.

  Leave out other people's names and private details.
evidenceIdeas: [A photo or file of your four examples., An advert with the skills marked.]
reflectionPrompts:
  - Which four skills did you choose, and why?
  - What is your strongest example? Give it in full.
  - Which example is from outside paid work?
  - How will you use the page in an application?
rubric:
  - id: skills
    title: Choosing skills
    description: Explains which skills you chose.
    marks: 2
    keyPoints: [Names four skills., Links them to adverts or to a kind of job.]
    nextStep: Take your four skills from a real advert.
  - id: evidence
    title: Giving evidence
    description: Shows a skill with a real example.
    marks: 3
    keyPoints:
      - essential: Says what they did themselves.
      - Gives a result or a number.
      - Includes an example from outside paid work.
    nextStep: Begin with "I", say what you did, and end with what happened.
  - id: use
    title: Using it
    description: Says how the page will help.
    marks: 1
    keyPoints: [Will match examples to the essential points of each job.]
    nextStep: Say how you will choose examples for one person specification.
goodAnswer: |-
  I chose teamwork, organising, staying calm and using computers, because three reception adverts asked for them.

  My strongest is organising. I planned a coach trip for 30 people, collected the money and booked the tickets. We left on time and spent £20 less than planned. That was unpaid, for my community group.

  For each application, I will read the person specification and pick one example for each essential point.
