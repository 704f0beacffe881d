type: scenario
title: Trouble before lunch
concepts: [law, hazards, bacteria]
minutes: 12
situation: |-
  You work in a sandwich shop in Stockport. At 11 am, you start an order of 40 sandwiches for a lunch club for older people. It is due at noon.

  The egg mayonnaise has been on the worktop since yesterday afternoon. Your colleague Pete smells it and says that it is fine.

  A glass jar has broken on the shelf over an open tub of grated cheese. Pete has picked out the pieces that he could see.

  The manager, Sandra, is in the office. Pete says, "Do not bother her. If anything goes wrong, only the owner gets into trouble."
question: What would you do before any sandwiches are made, and why? Include what you would say to Pete.
rubric:
  - id: egg
    title: The egg mayonnaise
    description: Decides what to do with it and gives a reason.
    marks: 2
    keyPoints:
      - essential: Throw away the egg mayonnaise.
      - Bacteria multiply in warm food, even when it smells fine.
    mistakes:
      - unsafe: Use the egg mayonnaise.
        follows: Bacteria have had all night to multiply. Forty older people could get serious food poisoning.
    nextStep: Say what happens to high-risk food in a warm room, and why smelling it is not a test.
  - id: cheese
    title: The cheese
    description: Judges whether Pete has done enough and gives a reason.
    marks: 2
    keyPoints:
      - essential: Throw away the cheese.
      - Tiny pieces of glass could remain and cut someone.
    mistakes:
      - unsafe: Use the cheese after picking out the glass.
        follows: Small pieces of glass cannot be seen in grated cheese. They could cut a customer's mouth or throat.
    nextStep: Explain what could still be in the cheese, and what must happen to open food near broken glass.
  - id: customers
    title: The customers
    description: Considers who the order is for and how to complete it.
    marks: 2
    keyPoints:
      - Older people are more likely to become seriously ill.
      - Use fresh, safe fillings, even if the order is late.
    nextStep: Say why these customers are at greater risk, and how you could still give them a safe lunch.
  - id: duty
    title: Your reply to Pete
    description: Responds to what Pete says about Sandra and the owner.
    marks: 2
    keyPoints:
      - Tell the manager straight away.
      - Food handlers have their own legal duty and can be prosecuted.
    mistakes:
      - wrong: Say nothing to Sandra.
        follows: She cannot check for more glass or stop it happening again. You would share the blame for any harm.
    nextStep: Say who needs to know, and what the law expects of each food handler.
goodAnswer: |-
  I would throw away the egg mayonnaise. Bacteria multiply in warm food, and it can smell fine when it is unsafe.

  I would throw away all the cheese too. Tiny pieces of glass could remain and cut someone. I would clear up the glass before any food comes out.

  Older people are more likely to become seriously ill. I would use fresh, safe fillings, and phone the club if the order will be late.

  I would tell Sandra straight away. I would explain to Pete that food handlers have their own legal duty, and can be prosecuted.
