type: staged
title: Moving in
concepts: [communicating, online-services, buying]
minutes: 6
situation: You have just moved to a flat in Leicester. You have several things to do online.
stages:
  - id: form
    text: The council's form needs proof of your address. It says, "File too large. The limit is 2 MB."
    next: landlord
    choices:
      - best: Upload a smaller copy that can be read.
        follows: It is accepted. You submit the form and save the reference.
      - wrong: Close the page, as the boxes are all filled in.
        follows: The form was never sent. You must start again.
      - wrong: Crop off half of the letter.
        follows: The address is cut off, so the council asks for it again.
  - id: landlord
    text: The boiler is leaking. You have phoned the landlord, and now want a record.
    next: fridge
    choices:
      - best: Email the facts, with a photo attached.
        follows: You have a dated record, and he can see the problem.
      - fair: Send a message that says only, "Boiler!!"
        follows: It has a date, but no details.
      - wrong: Post your address and complaint on his public page.
        follows: Strangers now know where you live.
  - id: fridge
    text: You need a fridge this week. These are the same model.
    diagram:
      kind: table
      title: Three offers
      rows:
        - Seller | Price | Delivery | Reviews
        - Hob and Home | £150 | Free, 3 days | 900, mostly good
        - Cool Shop | £135 | £30, 3 days | 700, mostly good
        - Deals Now | £50 | Free, 1 day | None
    ask: Which do you choose?
    choices:
      - best: Hob and Home
        follows: At £150 in all, it is the cheaper of the two trusted shops.
        next: library
      - fair: Cool Shop
        follows: It arrives, but it costs £165 in all.
        next: library
      - wrong: Deals Now
        follows: The checkout does not work, and the seller sends you a message.
        next: transfer
  - id: transfer
    text: The seller writes, "Pay by bank transfer today. Our site has a padlock, so it is safe."
    next: library
    choices:
      - best: Refuse, and buy from a trusted shop.
        follows: The false site disappears a week later.
      - unsafe: Send the money, since there is a padlock.
        follows: No fridge comes. The padlock only made the connection private.
  - id: library
    text: You check your order on a library computer. Your time is nearly up.
    choices:
      - best: Sign out, then close the browser.
        follows: The next person cannot open your account.
      - wrong: Close the page, and leave straight away.
        follows: You are still signed in, with your card saved.
