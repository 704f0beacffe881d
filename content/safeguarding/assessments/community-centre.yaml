type: staged
title: A week at the community centre
concepts: [duty, child-abuse, exploitation]
minutes: 6
situation: You work on the front desk of a community centre in Luton. The safeguarding lead is Yvonne.
stages:
  - id: coat
    text: Mason, who is 7, comes to the holiday club. It is January. For the third day, he has no coat and no lunch.
    diagram:
      kind: scene
      title: The club room
      backdrop: nursery
      things: [child, toy-box, clock, visitor]
    choices:
      - best: Find him some food, and tell Yvonne today.
        follows: Yvonne already has a note about him. She talks with his mother, and arranges early help.
        next: phone
      - wrong: Bring him a sandwich each day, and say nothing.
        follows: He eats at the club. Nobody learns that the family needs help with meals and heating.
        next: worse
      - wrong: Leave it to the club staff.
        follows: They assume that someone else has reported it.
        next: worse
  - id: worse
    text: Two days later, Mason says that he looks after his baby sister alone at night.
    next: phone
    choices:
      - best: Tell Yvonne everything now.
        follows: She calls children's social care. Both children are seen that day.
      - unsafe: Walk past the house tonight to check.
        follows: You learn nothing, and two children spend another night alone.
  - id: phone
    text: Tia is 14. She has a costly new phone. A man of about 30 collects her by car. She says, “He is my boyfriend. Mum does not know.”
    next: image
    choices:
      - best: Note what you saw, and tell Yvonne at once.
        follows: Yvonne calls social care and the police. The man is already known to them.
      - unsafe: Say nothing. She seems happy, and it is her choice.
        follows: A child cannot consent to exploitation. It continues.
      - unsafe: Go outside and challenge the man.
        follows: He stops coming to the centre. Now he meets Tia where nobody sees.
  - id: image
    text: Tia's friend says that the man has a nude picture of Tia. She has a copy, and offers to send it to you.
    next: adult
    choices:
      - best: Say no, thank her and take her to Yvonne.
        follows: The police deal with the image. The friend is told that she did the right thing.
      - unsafe: Accept it, so that you can pass it on as evidence.
        follows: You now hold an illegal image, and it has spread further.
  - id: adult
    text: Walter has memory problems and needs help to shop. He says that a neighbour keeps his bank card, and he has no money for food.
    choices:
      - best: Ask what he wants, and tell Yvonne.
        follows: He wants his card back. Yvonne contacts adult social care with him.
      - fair: Tell Yvonne, without talking to Walter about it.
        follows: He gets help, but is upset that nobody asked him.
      - wrong: Do nothing, because he is an adult.
        follows: He has care needs and cannot protect himself. His savings are taken.
