type: staged
title: Your first Saturday
concepts: [customers, promise]
minutes: 6
situation: You work at a garden centre. Its promise is "Help that grows with you". You may exchange goods, but only a supervisor can give discounts.
stages:
  - id: ask
    text: You are filling shelves. A man says, "I am not buying today. Why are my tomato leaves yellow?" You do not know.
    diagram:
      kind: scene
      title: The garden centre
      backdrop: shop
      things: [clock, till, plant, visitor-no-pass, boxes]
    choices:
      - best: Take him to Meg, who knows about plants.
        follows: Meg helps him in two minutes. He says that he will be back.
        next: colleague
      - wrong: Say that advice is only for people who are buying something.
        follows: He goes to the desk to complain.
        next: desk
  - id: desk
    text: Your supervisor asks you what the promise means for someone like him.
    next: discount
    choices:
      - best: He is a customer too, so offer him help now.
        follows: You catch him at the door and take him to Meg. He thanks you.
      - wrong: It is only a slogan for the adverts, so it means nothing here.
        follows: She explains that customers judge the promise by what staff do.
  - id: colleague
    text: A cashier rings. She needs a price from your aisle, and has a queue.
    next: discount
    choices:
      - best: Check the price for her now.
        follows: She is your internal customer. Her queue moves again.
      - wrong: Finish your shelves first, because those are your own target.
        follows: Six customers wait for five minutes.
  - id: discount
    text: A woman asks for £10 off a chipped pot.
    next: hurry
    choices:
      - best: Say that you will ask your supervisor now.
        follows: He agrees to £8 off. She is pleased.
      - wrong: Agree at once, to keep her happy.
        follows: The till refuses it. You have to take back your promise.
      - fair: Say that you are sorry, but you cannot give discounts.
        follows: That is true, but someone else could have. She leaves the pot.
  - id: hurry
    text: A man runs in. "Compost, please. My bus leaves in five minutes."
    choices:
      - best: Ask which kind, and take him straight to it.
        follows: He is out in two minutes.
      - wrong: Give him the same full tour of the range that you give everybody.
        follows: He leaves without it. His priority was speed.
