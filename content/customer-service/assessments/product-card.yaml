type: portfolio
title: Make a product card
concepts: [advice, conversation, access]
minutes: 20
task: |-
  Choose something that you own, such as a kettle or a phone. Make a card that would help a new assistant to advise on it.

  Give three features with their benefits, one thing that it cannot do, and two questions to ask a customer.
evidenceIdeas: [A photo of your card, A typed table of features and benefits]
reflectionPrompts:
  - How would you find out whether it suits a customer?
  - Explain one feature as a benefit. Where did you check the facts?
  - How would you adapt for a customer who cannot read your card?
rubric:
  - id: need
    title: Finding the need
    description: Shows how you would start.
    marks: 2
    keyPoints:
      - Asks an open question.
      - Checks the need before suggesting anything.
    nextStep: Write a question that begins with what or how.
  - id: facts
    title: Honest advice
    description: Explains the product truthfully.
    marks: 2
    keyPoints:
      - Links a feature to a benefit.
      - Names a reliable source for the facts.
    nextStep: Join a fact to its use with "which means".
  - id: adapt
    title: Adapting
    description: Removes a barrier.
    marks: 2
    keyPoints:
      - Asks the customer what would help.
      - Offers another way to get the information.
    nextStep: Say what you would ask, and what you could offer.
goodAnswer: |-
  I would ask, "How do you use your kettle?" Then I would sum up the answer to check it.

  It can boil one cup, which means that you pay for less electricity. I checked this in the maker's guide.

  I would ask what would help. I could read the card aloud, or let them hold the kettle.
