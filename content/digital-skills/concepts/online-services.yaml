label: Use online services
summary: Fill in online forms, upload documents and manage the settings of your accounts.
builds: [use-computer, enter-data, check-details]
related: [buying, data-protection/passwords, files]
glossary:
  - word: Field
    meaning: One box on a form.
  - word: Required
    meaning: Must be filled in. It is often marked with a star.
  - word: Upload
    meaning: To send a file from your device to a website.
  - word: Download
    meaning: To save a file from a website to your device.
  - word: Verify
    meaning: To prove that something is yours, or is true.
  - word: Reference number
    meaning: A code that identifies your form or order.
misconceptions:
  - id: filled-is-sent
    name: Filling it in means that it is sent
    repair: A form is not sent until you submit it. Look for a confirmation or a reference number.
  - id: close-signs-out
    name: Closing the page signs me out
    repair: You may stay signed in after the page closes. On a shared device, choose Sign out.
  - id: app-cancels
    name: Deleting the app cancels the account
    repair: The account and its payments carry on. Cancel in the account's settings.
lessons:
  - id: forms
    title: Fill in a form
    askedAs: red star, will not submit, upload
    blocks:
      - type: explanation
        heading: One box at a time
        text: |-
          You can book a doctor, claim a benefit or pay a bill online. For government services, start at **GOV.UK**. Some other sites charge for things that are free.

          Gather your documents first. Each box on a form is a **field**. A star usually means that it is **required**. Round buttons let you choose one answer. Square boxes let you choose several.

          To **upload** is to send a file from your device. Check which type and size it allows.

          A red message is not a disaster. It tells you which field to change. At the end, check your answers and press **Submit**. Keep the **reference number**.
        plain:
          - Start at GOV.UK for government services.
          - A field is one box. A star usually means that you must fill it in.
          - Round buttons allow one answer. Square boxes allow several.
          - Upload means send a file. Check its type and size.
          - A red message says what to change.
          - Press Submit, and keep the reference number.
        anotherWay: An online form is like a clerk at a counter. It asks one thing at a time, and points to anything that you missed. At the end it gives you a receipt. With no receipt, you have not finished.
      - type: diagram
        diagram:
          kind: document
          title: A form with a mistake
          style: form
          heading: Apply for a parking permit
          boxes:
            - Full name (required) | Ana Costa
            - Email (required) | ana.costa.mail.example
            - Phone (optional)
            - Proof of address (PDF or JPG, up to 2 MB) | Gas bill.pdf
        caption: The email address has no @ sign, so the form will not accept it. The phone box can stay empty.
      - type: example
        heading: The upload fails
        situation: Des uploads a photo of a bill. The form says, "File must be under 2 MB."
        steps:
          - He checks the photo. It is 5 MB.
          - He saves a smaller copy, and checks that it can still be read.
          - He uploads that, checks his answers and presses Submit.
        result: The page shows a reference number. He takes a screenshot of it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use the official site.
          - Read each message, and fix that field.
          - Submit, and keep the reference.
  - id: accounts
    title: Manage your account
    askedAs: log in, forgot password, sign up, code
    blocks:
      - type: explanation
        heading: Keep it up to date
        text: |-
          Many services need an **account**. You **register** once, with your email and a new password. The service sends a link or code to **verify** that the email is yours. If it does not come, look in your junk folder.

          After that, you **sign in**. If you forget your password, use the reset link. Do not make a second account.

          In **account settings** you can change your address, phone number and payment card. You can choose which messages you get. You can also cancel a subscription. Deleting the app does not do that.

          On a shared computer, never save your password. Always **sign out**.
        plain:
          - Register once to make an account.
          - Verify your email with the link or code. Check your junk folder for it.
          - If you forget your password, use the reset link.
          - Change your details and messages in account settings.
          - Deleting an app does not cancel payments.
          - On a shared computer, do not save your password. Sign out.
        anotherWay: An account is like your own drawer in the service's office. It keeps your details, so that you need not repeat them. You must keep them correct, and lock the drawer when you leave.
      - type: diagram
        diagram:
          kind: steps
          title: Set up an account
          steps:
            - label: Register
              detail: Give your email and a new password
            - label: Verify
              detail: Use the link or code that they send
            - label: Check the settings
              detail: Your details and your messages
            - label: Sign out
              detail: Always, on a shared device
        caption: Keep your phone number up to date, because sign-in codes may go to it.
      - type: example
        heading: Mo gets a new number
        situation: Mo is changing his phone number. His energy account sends codes to the old one.
        steps:
          - He signs in while the old number still works.
          - He opens Settings, and enters the new number.
          - He types the code that is sent to the new number.
        result: Mo can still get in to his account next month.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Register once, and verify your email.
          - Change details in account settings.
          - Sign out on shared devices.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each part of a form to its meaning.
    pairs:
      - A star: You must fill this in
      - Round buttons: Choose one
      - Square boxes: Choose any that apply
      - Submit: Send the form
    explanation: Most forms use the same signs.
    hints: [One of these comes at the very end., Shapes show how many you can choose., Round means only one.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Why will this form not send?
    diagram:
      kind: document
      title: A booking form
      style: form
      heading: Book a collection
      boxes:
        - Name (required) | Tom Reed
        - Postcode (required)
        - Phone (optional)
        - Email (required) | tom@mail.example
    options:
      - The phone number is missing: That field is optional.
      - The email has no @ sign: It has one.
      - The name is too short: The name is fine.
      - The postcode is missing
    explanation: Every required field must be filled in.
    hints: [Look at the empty boxes., There are two., Only one of them is required.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: How do you know that an online form has been sent?
    options:
      - You see a confirmation
      - You have filled in every box: filled-is-sent
      - You have saved a draft: filled-is-sent
      - No box is red: filled-is-sent
    explanation: A confirmation or reference number is your proof.
    hints: [Filling in and sending are different., Think of a receipt., It comes after Submit.]
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: A form accepts "PDF or JPG, up to 2 MB". Which files will it take? Choose all that apply.
    options:
      - Bill.jpg, 4 MB: It is too large.
      - Bill.jpg, 1 MB
      - Bill.pdf, 600 KB
      - Bill.docx, 90 KB: It is the wrong type.
    explanation: A file must be the right type and small enough.
    hints:
      - There are two rules.
      - Check each ending first.
      - Then check the size. 1 MB is about 1,000 KB.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the steps for a new account in order.
    items:
      - Choose Register
      - Enter your email and a password
      - Open the email that they send
      - Use its link to verify your address
    explanation: Verifying proves that the address is yours.
    hints:
      - Start on the service's website.
      - They need your address before they can write to you.
      - The link is inside the email.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You have checked your benefits on a library computer. What do you do before you leave?
    options:
      - Just close the page: close-signs-out
      - Sign out
      - Turn off the screen: You would still be signed in.
      - Save your password: The next person could use it.
    explanation: Signing out stops the next person from using your account.
    hints:
      - Someone else will sit there next.
      - The site may remember you.
      - Tell the site that you have finished.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: Kay deleted a film app last month. She has been charged again. What should she do?
    options:
      - Install it and delete it again: app-cancels
      - Mark its emails as junk: The payments would carry on.
      - Cancel the subscription in her account
      - Restart her phone: The account is not on her phone.
    explanation: The subscription belongs to the account, not to the app.
    hints:
      - Think where the account is kept.
      - The company does not know that she wants to stop.
      - Look in settings.
  - id: q8
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: If a verification email does not arrive, look in your [junk|sent|drafts] folder. If you forget your password, [reset it|register again|share it].
    explanation: Automatic emails often go to junk. A reset keeps your existing account.
    hints:
      - The email was sent to you, not by you.
      - Your email app may have thought it unwanted.
      - You want to keep the same account.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: To send a file to a website, [upload|download|verify] it. To save one from a website, [download|upload|submit] it.
    explanation: Up goes to the site. Down comes to you.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Where should you start to renew a driving licence?
    options:
      - The first advert in a search: It may charge extra.
      - A link in a surprise text: It may be a scam.
      - A forum: That is not the service.
      - GOV.UK
    explanation: Government services start at GOV.UK.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What can you usually do in account settings? Choose all that apply.
    options:
      - Change your password
      - Turn off marketing emails
      - Change your address
      - Read other customers' details: You can see only your own.
    explanation: Settings let you manage your own account.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A form asks for a date as day, month, year. How do you enter 4 March 1990?
    options:
      - Day 03, month 04, year 1990: That is 3 April.
      - Day 04, month 03, year 1990
      - Day 04, month 05, year 1990: That is 4 May.
    explanation: March is the third month.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which action was unsafe?
    text: Li used one of the computers at the library. She went to the council's site. [She let the browser save her password.] She wrote down her reference number on paper.
    explanation: The next user could sign in as her.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Why should you keep a reference number?
    options:
      - It is your new password: It is not for signing in.
      - It helps the service to find your form
      - It makes the service free: It does not change the cost.
      - It signs you out: It does not do that.
    explanation: It also proves that you sent the form.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does a star beside a field usually mean?
    options:
      - It can be left empty: That is an optional field.
      - It has been filled in correctly: The star is there before you type.
      - It must be filled in
      - It costs extra: It is not about price.
    explanation: A star marks a required field.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why does a website send a code when you register?
    options:
      - To give you money off your first order: This code is a check.
      - To update your device: It does not change your device.
      - To close the account: It opens it.
      - To check that the address is yours
    explanation: This is called verification.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A form says, "File type not allowed." What should you do?
    options:
      - Save the file as a type that it lists
      - Upload the same file a second time: It will be refused again.
      - Move the file to another folder: Its type stays the same.
      - Make a new account: The account is not the problem.
    explanation: The message tells you what to change.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put the steps for an online application in order.
    items:
      - Find the official site
      - Fill in the fields
      - Check your answers
      - Press Submit
      - Save the reference number
    explanation: It is not sent until you submit it.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: s2
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Register: Make an account
      - Verify: Prove that it is yours
      - Upload: Send a file
      - Field: One box on a form
    explanation: These words appear on most online services.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each message to its fix.
    pairs:
      - File too large: Save a smaller copy
      - This field is required: Fill in the empty box
      - Wrong password: Use the reset link
      - Enter a valid email: Check for the @ sign
    explanation: An error message tells you what to change.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Optional fields can be empty, Settings let you change your details]
      'False':
        - Deleting an app stops its payments
        - Closing a page always signs you out
        - A saved draft has been sent
    explanation: Cancel, sign out and submit are each a step of their own.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: A site accepts "JPG only, up to 5 MB". Which files will it take? Choose all that apply.
    options:
      - Face.pdf, 1 MB: It is the wrong type.
      - Face.jpg, 900 KB
      - Face.jpg, 3 MB
      - Face.jpg, 12 MB: It is too large.
      - Face.docx, 40 KB: It is the wrong type.
    explanation: Check both the type and the size.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
  - id: s6
    type: tap
    difficulty: 2
    prompt: Which two actions could cause Ed trouble?
    text: Ed registered for an account on the official site. He verified his email with the link that it sent. [He moved house and left his old address in the account.] He turned off adverts. [He stayed signed in on a shared computer.]
    explanation: Keep details up to date, and sign out on shared devices.
    hints:
      - Read what the screen is asking for.
      - Think what the service needs to know.
      - Look for proof that it worked.
