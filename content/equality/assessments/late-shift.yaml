type: staged
title: The late shift
concepts: [harassment, speaking-up, prevention]
minutes: 6
situation: You work in a shop in Bolton. Tonight you are on the late shift with Carly, who is 19. A supervisor is in the back office.
stages:
  - id: till
    text: A regular customer leans over the till and comments on Carly's body. She gives a small laugh and steps back.
    diagram:
      kind: scene
      title: The shop at 9 pm
      backdrop: shop
      things: [clock, till, visitor, visitor-no-pass, boxes, exit]
    choices:
      - best: Take over the till, and ring for the supervisor.
        follows: Carly moves away. The supervisor tells the man that he must stop or leave.
        next: talk
      - wrong: Carry on working. She laughed, so she does not mind.
        follows: Her laugh was nervous. The man sees that nobody will stop him.
        next: door
  - id: door
    text: At closing time, the man is waiting outside. He bangs on the locked door and shouts that he will get Carly.
    next: talk
    choices:
      - best: Stay inside with her, and call 999.
        follows: The police come. Nobody is hurt.
      - unsafe: Go outside alone and tell him to leave.
        follows: You have opened the door to someone who is making threats. You could both be hurt.
      - unsafe: Tell her to slip out at the back and walk home.
        follows: She would be alone in the dark, with him nearby.
  - id: talk
    text: Later, Carly says, "He does it every week. Maybe I am too friendly."
    next: note
    choices:
      - best: Say that it is not her fault, and offer to report it with her.
        follows: She is relieved. She agrees to speak to the manager tomorrow.
      - wrong: Suggest that she smiles less and wears a looser top when he is in.
        follows: That blames her. He is responsible for what he does.
      - fair: Say that you are sorry, and make her some tea.
        follows: She feels a little better. She still does not know that she can get it stopped.
  - id: note
    text: You decide to write down what you saw. Which note do you make?
    next: manager
    choices:
      - best: The date, the time, his exact words and who was there.
        follows: The manager can match your note to the camera record.
      - wrong: That he is a creep, and that everybody has always known it.
        follows: An opinion gives the manager nothing to check.
  - id: manager
    text: Next day, the manager says, "He is a customer, so it is not our problem. I could cut Carly's evening hours."
    choices:
      - best: Say that the shop must protect her, and go to HR if he will not.
        follows: HR bans the customer and reviews the late shift. Carly keeps her hours.
      - wrong: Agree, because at least Carly will not have to see the man any more.
        follows: Carly loses pay for speaking up. The man starts on someone else, and the shop can be liable.
      - fair: Offer to serve the man yourself in future.
        follows: That shields Carly when you are there. The employer has still not met its duty.
