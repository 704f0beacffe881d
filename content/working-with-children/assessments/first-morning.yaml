type: staged
title: Amir's first morning
concepts: [key-person, development, eyfs]
minutes: 5
situation: You work in a nursery in Bolton. You are the key person for Amir, who has just turned 2. He has visited twice with his mum. Today she will leave him for an hour.
stages:
  - id: door
    text: Amir is looking at the toys. His mum whispers, “I will go while he is busy.”
    diagram:
      kind: scene
      title: The toddler room
      backdrop: nursery
      things: [child, visitor, toy-box, clock]
    choices:
      - best: Suggest a hug and a short goodbye.
        follows: He cries, but he sees her go and hears that she will be back.
        next: cries
      - wrong: Agree, so that he does not get upset.
        follows: A minute later he finds that she has gone. He panics.
        next: panic
  - id: panic
    text: Amir is screaming at the door. He will not look at you.
    next: truck
    choices:
      - best: Stay close, and offer his blanket.
        follows: It takes a long time, but he calms. You plan a proper goodbye for tomorrow.
      - wrong: Leave him until he has cried it out.
        follows: He goes quiet from tiredness. He has learned that nobody here helps.
  - id: cries
    text: Amir holds up his arms to you. A colleague says, “Do not start that. He will want it all day.”
    next: truck
    choices:
      - best: Pick him up and comfort him.
        follows: After a few minutes, he points at the trucks.
      - fair: Show him a toy, without picking him up.
        follows: He looks at it, but stays tense. He asked for comfort.
      - wrong: Tell him that big boys do not cry at nursery.
        follows: He cries harder.
  - id: truck
    text: Amir plays beside another child. He shouts “Mine!” and holds on to a truck.
    next: home
    choices:
      - best: Bring over a second truck.
        follows: They play side by side, which is usual at 2.
      - wrong: Take it away until he learns to share.
        follows: He is too young to understand. He is upset again.
  - id: home
    text: His mum returns. She asks, “How was he?”
    choices:
      - best: Say that he cried, then played with trucks.
        follows: She trusts your honesty. She tells you a song that calms him at home.
      - wrong: Say that he was fine and did not cry at all, to spare her.
        follows: She sees his red eyes, and wonders what else you would hide.
