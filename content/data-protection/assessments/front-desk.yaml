type: staged
title: A morning on the front desk
concepts: [personal-data, principles, rights]
minutes: 6
situation: You work on the front desk of a leisure centre in Luton. You can open every member's record.
stages:
  - id: form
    text: Your manager asks you to check a new form. It is only for joining the email newsletter.
    diagram:
      kind: document
      title: The draft form
      style: form
      heading: Get our newsletter
      boxes:
        - Email address
        - Date of birth
        - Health conditions
        - Send me offers | Already ticked
    next: ask
    choices:
      - best: Keep the email box, and an empty tick box.
        follows: The form now collects only what is needed, with real consent.
      - fair: Remove the health box, and leave the rest as it is.
        follows: The worst box has gone. A ticked box is still not consent.
      - wrong: Keep it all, as it may be useful later.
        follows: The centre collects health data that it has no reason to hold.
  - id: ask
    text: A member, Mr Shaw, says, "I want to see what your staff have written about me."
    choices:
      - best: Note his words and the date. Pass it on today.
        follows: Your manager starts work on it that afternoon.
        next: note
      - wrong: Tell him that he must send a solicitor's letter first.
        follows: His request was already valid. The time is running, and nobody knows.
        next: late
      - wrong: Turn your screen round for him.
        follows: He also reads another member's name and complaint. That is a breach.
        next: note
  - id: late
    text: Five weeks later, Mr Shaw emails you. He complains that his request was ignored.
    next: note
    choices:
      - best: Pass on both the request and the complaint now.
        follows: The centre acknowledges his complaint, apologises and starts the search.
      - wrong: Tell him that only the ICO takes complaints about data.
        follows: The centre must deal with complaints itself. It has now failed twice.
  - id: note
    text: A colleague finds a rude comment in Mr Shaw's record. She asks you to delete it before he gets his copy.
    next: friend
    choices:
      - best: Leave it, and tell your manager.
        follows: He gets a true copy, with an apology.
      - unsafe: Delete it, to avoid upsetting him.
        follows: Deleting data to hide it after a request is a crime. The system logs your name.
      - unsafe: Reword it so that it sounds polite.
        follows: Changing data to hide it after a request is a crime too.
  - id: friend
    text: A friend texts, "Does my ex still swim there? Which nights?"
    choices:
      - best: Say that you cannot discuss members.
        follows: You open no record, and give nothing away.
      - unsafe: Look it up, and tell your friend.
        follows: Your friend waits outside for her. You have put her in danger and broken the law.
      - wrong: Look it up, but keep it to yourself.
        follows: You had no work reason. Opening the record is itself a breach.
