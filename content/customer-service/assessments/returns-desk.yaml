type: staged
title: The returns desk
concepts: [consumer-rights, complaints]
minutes: 6
situation: You are on the returns desk of an electrical shop. You may give refunds up to £100.
stages:
  - id: open
    text: A man puts a £45 blender on the desk. He says loudly, "Nine days old, and it is dead. It ruined my daughter's party."
    diagram:
      kind: scene
      title: The returns desk
      backdrop: shop
      things: [clock, till, visitor-no-pass, boxes, exit]
    choices:
      - best: Let him finish, say sorry and ask what happened.
        follows: He lowers his voice. The motor stopped on its second use.
        next: proof
      - wrong: Ask him to calm down, and explain that you did not sell it to him.
        follows: He gets louder.
        next: loud
  - id: loud
    text: He says, "This shop is a joke! Does nobody here care?"
    next: proof
    choices:
      - best: Say, "It spoiled her party. I am sorry. Let me help."
        follows: He takes a breath, and nods.
      - wrong: Tell him that this is abuse, and that you will not serve him.
        follows: He was angry about the problem, and had not attacked you. A supervisor asks you to carry on.
  - id: proof
    text: He has no receipt, but shows the payment in his banking app. He wants his money back.
    next: next
    choices:
      - best: Refund the £45, and record the fault.
        follows: It is faulty and within 30 days, so that is his right.
      - wrong: Offer a credit note, since he has no receipt to show you.
        follows: A bank record is proof. He has a right to money.
      - wrong: Tell him to contact the maker.
        follows: The seller is responsible.
  - id: next
    text: The next customer bought headphones here in the shop. They work, but he dislikes the colour. Your policy does not allow returns of opened headphones.
    next: threat
    choices:
      - best: Explain politely why you cannot refund them.
        follows: He has no legal right to a refund, and you have given the reason.
      - wrong: Refund them, because the law gives everybody 14 days to cancel.
        follows: That right is for sales at a distance. Your supervisor stops the refund.
  - id: threat
    text: He leans over the desk and says, "Give me the money or I will smash your face."
    choices:
      - best: Move away, and call for help and the police.
        follows: He leaves. You report it, and your manager gives you a break.
      - unsafe: Stay where you are, and explain the policy to him once more.
        follows: You are within reach of someone who has threatened you.
      - unsafe: Block the door until security comes.
        follows: Trapping him makes violence more likely.
