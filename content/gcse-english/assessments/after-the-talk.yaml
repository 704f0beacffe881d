type: staged
title: Take questions after your talk
concepts: [spoken-presentation]
minutes: 5
situation: You have just given a talk called "Should every town centre ban cars?" You argued that it should. Your teacher and three classmates now ask questions.
stages:
  - id: first
    text: Priya asks, "Do you drive yourself?"
    ask: What do you say?
    next: challenge
    choices:
      - best: I do, and that is how I noticed the problem. I am part of it.
        follows: You answer and extend. Priya nods.
        next: challenge
      - fair: Yes, I do.
        follows: It is an answer, but it shows little. Your teacher tries to draw you out.
        next: more
      - wrong: I do not really see what that has got to do with my talk at all.
        follows: That closes the question down. Your teacher gives you another chance.
        next: more
  - id: more
    text: Your teacher asks, "Has being a driver affected your view?"
    ask: What do you say?
    next: challenge
    choices:
      - best: Yes. I drive half a mile for bread, just because it is easy.
        follows: The example turns a short answer into an idea.
      - wrong: As I said before, there are three main reasons for banning cars.
        follows: That repeats the talk, and does not answer the question.
  - id: challenge
    text: Tom says, "My mum uses a wheelchair. Your ban would shut her out."
    ask: What do you say?
    next: unknown
    choices:
      - best: That is a fair point. I would make an exception for disabled people.
        follows: You listen, and let a good point improve your view.
      - fair: I am sorry. I had not thought of that, so perhaps my whole idea is wrong.
        follows: It is polite, but you could adjust your view without dropping it.
      - wrong: You cannot please everyone.
        follows: Tom feels dismissed, and his point is unanswered.
  - id: unknown
    text: Lena asks, "How much would it cost?" You do not know.
    ask: What do you say?
    next: feedback
    choices:
      - best: I do not know. I would ask a town that has tried it.
        follows: You are honest, and you show how to find out.
      - fair: I never seen no figures, but I could ask the council.
        follows: It is honest. In Standard English, say "I have not seen any figures".
      - wrong: Exactly two million pounds.
        follows: Lena asks where that came from, and you cannot say.
  - id: feedback
    text: Your teacher says, "I lost you a little in the part about air quality."
    ask: What do you say?
    choices:
      - best: Thank you. Put simply, fewer engines mean cleaner air for children.
        follows: You accept the feedback, and act on it at once.
      - fair: Sorry about that. I was nervous.
        follows: That is natural, but the point is still unclear.
      - wrong: It was all on my cards.
        follows: Your listeners cannot see your cards.
