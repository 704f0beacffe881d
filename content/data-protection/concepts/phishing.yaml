label: Spot and report scam messages
summary: Recognise phishing by email, text or phone, check it safely and act fast if you are tricked.
builds: [protect-data, stay-alert]
related: [passwords, breaches]
glossary:
  - word: Phishing
    meaning: A false message that tries to make you give details, pay money or open something harmful.
  - word: Attachment
    meaning: A file that comes with an email.
  - word: Ransomware
    meaning: Harmful software that locks your files and demands money.
  - word: Report Fraud
    meaning: The police service for reporting fraud. It replaced Action Fraud.
  - word: Smishing
    meaning: Phishing by text message.
  - word: Vishing
    meaning: Phishing by phone call.
  - word: Spear phishing
    meaning: Phishing that uses details about you, to seem real.
  - word: Spam
    meaning: Unwanted messages that are sent to many people.
misconceptions:
  - id: looks-real
    name: It looks professional, so it is real
    repair: Logos, names and perfect spelling are easy to fake. Judge a message by what it asks you to do.
  - id: check-by-reply
    name: I can check by replying
    repair: A reply, link or number in the message may lead to the criminal. Use contact details that you already trust.
  - id: keep-quiet
    name: If nothing happened, I need not tell anyone
    repair: Harm is often hidden at first. A quick report lets people stop it.
lessons:
  - id: spot
    title: Spot the trick
    askedAs: tell if it is fake, scam email, text from the bank
    blocks:
      - type: explanation
        heading: Look at what it asks for
        text: |-
          **Phishing** is a false message that pretends to be from someone you trust. It can be an email, a text, a call or a QR code. It wants you to **sign in, pay or open a file**.

          It works by making you act before you think. Look for **urgency**, a **threat**, a **prize** or a demand for **secrecy**. Check the sender's full address too.

          Good spelling proves nothing. Criminals can copy logos, phone numbers and even voices. They can also send from a real account that they have stolen.

          So **stop, and check another way**. Open the app yourself, or ring a number that you already have.
        plain:
          - Phishing is a false email, text, call or QR code.
          - It wants you to sign in, pay or open a file.
          - It often uses hurry, fear, a prize or secrecy.
          - Logos, names and voices can be faked.
          - Do not use the link or number in the message.
          - Check with an app or a number that you already have.
        anotherWay: A stranger at your door wears a uniform and says, "Quick, let me in." You would not ring the number on his card. You would shut the door and ring the company yourself.
      - type: diagram
        diagram:
          kind: document
          title: A phishing email
          style: email
          heading: 'Urgent: your pay is on hold'
          from: Payroll Team (help@pay-check.example)
          to: You
          text: |-
            Dear employee,

            We could not process your wages. **Sign in within 2 hours** or you will not be paid.

            Use the link below to confirm your password and bank details.
        caption: It has a strange address, a deadline and a threat. It asks for a password.
      - type: example
        heading: New bank details
        situation: Aisha gets an email from a supplier's usual address. It says, "We have changed banks. Please pay today."
        steps:
          - She notices a change of bank details, and pressure to be quick.
          - She does not reply, or ring the number in the email.
          - She rings the number in her own records.
        result: The supplier's email had been hacked. One call saved £4,000.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Be careful when a message hurries you.
          - Appearance proves nothing.
          - Check by a route that you already trust.
  - id: act
    title: Report it, and recover
    askedAs: clicked a link, gave my details, opened it
    blocks:
      - type: explanation
        heading: Speed matters more than blame
        text: |-
          At work, report a suspect message to IT, or use the report button. At home, forward emails to **report@phishing.gov.uk** and texts to **7726**. Both are free.

          Anyone can be tricked. If you clicked, **say so at once**, even if nothing seems wrong. If you typed a password, change it everywhere that you use it. If you gave bank details, ring your bank first. Then tell **Report Fraud**.

          Some attachments hold **ransomware**, which locks files and demands money. It can spread. **Disconnect** the computer from Wi-Fi and its network cable, and phone IT. Do not pay, or try to fix it yourself.
        plain:
          - At work, report suspect messages to IT.
          - At home, forward emails to report@phishing.gov.uk and texts to 7726.
          - If you clicked, say so at once.
          - If you typed a password, change it.
          - If you gave bank details, ring your bank. Then tell Report Fraud.
          - Ransomware locks files. Disconnect the computer and phone IT.
        anotherWay: If you drop a lit match, you shout at once. Nobody wants you to stay quiet out of embarrassment. A wrong click is the same. It is easiest to deal with in the first minutes.
      - type: diagram
        diagram:
          kind: table
          title: What to do first
          rows:
            - What happened | What to do
            - You only received it | Report it, then delete it
            - You opened a link or file at work | Tell IT now
            - You typed a password | Change it, and tell IT at work
            - You gave card details | Ring your bank
            - Your files are locked | Disconnect, and phone IT
        caption: Your report also protects other people who got the same message.
      - type: example
        heading: Marcus clicks a link
        situation: Marcus follows a link and types his work password. The page goes blank. He feels foolish.
        steps:
          - He phones IT straight away, and says exactly what he did.
          - He changes his password.
          - IT signs everyone out of his account, and removes the email from 30 other inboxes.
        result: The criminal had the password for six minutes. Nothing was taken.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Report suspect messages.
          - If you were tricked, say so at once.
          - For ransomware, disconnect and phone IT.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Which two sentences are signs of phishing?
    text: Hello from the team at your parcel company. Thank you for being a customer. [Act in the next 30 minutes.] [Enter your card number and PIN here.] We hope that you have a good day.
    explanation: One creates hurry. The other asks for secret details.
    hints: [Ignore the polite parts., Look for pressure., Look for what it wants you to give.]
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each message to the trick that it uses.
    pairs:
      - You have won a phone: A prize
      - Pay or be arrested: A threat
      - Only ten minutes left: Urgency
      - Do not tell your team: Secrecy
    explanation: Each trick tries to stop you from thinking or checking.
    hints: [Notice how each one makes you feel., One is about time., One stops you from asking others.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A text says that your bank account is locked. It gives a link and a phone number. How do you check?
    options:
      - Ring the number in the text: check-by-reply
      - Tap the link and look for a logo: looks-real
      - Reply to ask: check-by-reply
      - Open your bank's own app
    explanation: Your own app is a route that the sender cannot control.
    hints:
      - Suppose that the text is false.
      - Then everything in it is false too.
      - Use something that you had before it came.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: An email from your manager's real address asks you to buy gift cards in secret, today. What do you do?
    options:
      - Ring her on her usual number
      - Buy them, as the address is real: A real account can be stolen.
      - Reply to the email to ask if she is sure: check-by-reply
      - Buy them if the spelling is good: looks-real
    explanation: The request is unusual, urgent and secret. Check it another way.
    hints:
      - Look at the request, not the sender.
      - Someone else may be using her email.
      - Choose a different route to her.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Forward a scam text to [7726|999|111]. Software that locks files for money is [ransomware|antivirus|a passkey].
    explanation: Forwarding to 7726 is free, and helps to block the sender.
    hints:
      - A scam text is not an emergency.
      - The number has four digits.
      - A ransom is money demanded to give something back.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each event to the first action.
    pairs:
      - You gave your card number: Ring your bank
      - You typed your password: Change it
      - Your files are suddenly locked: Disconnect from the network
    explanation: Protect whatever the criminal can now reach.
    hints:
      - Ask what the criminal has in each case.
      - Ask who or what can block it.
      - One of these can spread to other computers.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You open a strange attachment at work. Nothing seems to happen. What do you do?
    options:
      - Wait to see if anything changes: keep-quiet
      - Tell IT now
      - Delete it and carry on: keep-quiet
      - Ask a colleague to try it: That could infect a second computer.
    explanation: Harmful software often works without showing anything.
    hints: [Malware can be invisible., Time matters., Think who can check the computer.]
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Your work screen says, "Your files are locked. Pay £500." What should you do? Choose all that apply.
    options:
      - Turn off Wi-Fi and unplug the network cable
      - Plug in the backup drive: The backup could be locked too.
      - Phone IT
      - Pay quickly: Paying may not bring the files back.
    explanation: Stop it from spreading, and get help.
    hints: [This is ransomware., It attacks anything that it can reach., Cut its connections and get help.]
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: How can phishing reach you? Choose all that apply.
    options:
      - Only by email: It can use any kind of message.
      - By phone call
      - By text
      - By QR code
    explanation: The trick is the same on every route.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An email has the right logo and perfect spelling. What does that prove?
    options:
      - That the company sent it: looks-real
      - That its links are safe to open: looks-real
      - Nothing about who sent it
      - That IT has checked it: Filters miss some scams.
    explanation: Appearance is easy to copy.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence should make you stop and check?
    text: Thank you for the order that you placed last week. The invoice total is the same as on our quote. [Please use our new bank account from today.] Our office closes at five.
    explanation: A change of bank details is a common fraud.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Where can you forward a scam email that you get at home?
    options:
      - To everyone in your contacts: Someone might click it.
      - Back to the sender: That shows that your address is in use.
      - To your own work address: That takes the danger to work.
      - report@phishing.gov.uk
    explanation: This government service checks reports and removes scam sites.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: z5
    pool: quiz
    type: order
    difficulty: 3
    prompt: An odd payment request arrives. Put your actions in order.
    items:
      - Stop, and do not click
      - Find a number that you already trust
      - Ring and learn that it is false
      - Report the scam
    explanation: Stop, check another way, then report.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: z6
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: You have sent money to a scammer.
    text: First ring [your bank|the scammer|the ICO]. Then tell [Report Fraud|Acas|nobody].
    explanation: The bank may be able to stop the payment.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is phishing?
    options:
      - A false message that tries to trick you
      - A way to search the web faster: It is a kind of scam.
      - A way to back up your files: It is a kind of scam.
      - A fault in a Wi-Fi router: It is a message, not a fault.
    explanation: It pretends to come from someone you trust.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which is the strongest sign that an email is a scam?
    options:
      - It shows a company's logo: Real and false emails both have logos.
      - It asks for your password
      - It arrives early in the morning: The time tells you little.
      - It has a subject line: Nearly all emails do.
    explanation: Real organisations do not ask you to send a password.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: An unexpected email from a stranger has an attachment. What is safest?
    options:
      - Open it to find out what it is about: It may hold malware.
      - Reply to ask what is inside it: check-by-reply
      - Report it without opening it
      - Send it on to a friend to look at: That passes on the danger.
    explanation: Attachments can install harmful software.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: You typed your email password into a false website. What should you do first?
    options:
      - Clear your browser history: The criminal still has the password.
      - Restart the device straight away: The criminal still has the password.
      - Wait and watch: keep-quiet
      - Change that password
    explanation: Changing it makes the stolen one useless.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which two sentences are warning signs?
    text: This is a message from the IT team. We hope that you are well. [Your account will close in one hour.] We support all departments in the company. [Reply with your password.] Thank you.
    explanation: A threat with a deadline, and a request for a password, are signs of phishing.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each one a safe way to check a message?
    groups:
      Safe: [Ring the number on your bank card, Open the app yourself, Ask the sender face to face]
      Not safe: [Reply to the message, Ring the number in it, Follow its link]
    explanation: Use only routes that did not come from the message.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each event to the right contact.
    pairs:
      - A scam text on your own phone: '7726'
      - A suspect email at work: Your IT team
      - You gave away card details: Your bank
      - A scam email at home: report@phishing.gov.uk
    explanation: Quick reports protect you and others.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which of these can a criminal fake or take over? Choose all that apply.
    options:
      - The number shown on your phone
      - A supplier's email account
      - A manager's voice
      - A talk with your manager in the same room: That is why checking in person works.
    explanation: Do not rely on how a message looks or sounds.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: s5
    type: gaps
    difficulty: 3
    prompt: A ransom demand appears on your work computer.
    text: First [disconnect|back up|update] it. Then [phone IT|pay|email the sender]. Do this [at once|after lunch|if it happens again].
    explanation: Disconnecting limits the spread. IT needs to know immediately.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Careful people can be tricked, A click should be reported even if nothing shows]
      'False': [Scams always have bad spelling, A known address is always safe, Deleting the email undoes a click]
    explanation: Judge the request, and report quickly.
    hints:
      - Ask what the message wants you to do.
      - Look for pressure, or a change from the usual way.
      - Check by a route that you already trust, and report quickly.
