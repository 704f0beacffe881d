label: Communicate online
summary: Write a clear email, choose the right way to reach someone and share files and calls with care.
builds: [use-computer, write-clearly]
related: [privacy, wellbeing, files]
glossary:
  - word: Cc
    meaning: Copy. For people who only need to know. Everyone can see their addresses.
  - word: Bcc
    meaning: Blind copy. Other people cannot see these addresses.
  - word: Attachment
    meaning: A file that is sent with an email.
  - word: Forward
    meaning: To send an email that you received on to someone new.
  - word: Mute
    meaning: To turn off your microphone.
  - word: Contacts
    meaning: Your saved list of names, numbers and addresses.
misconceptions:
  - id: reply-all
    name: Reply all is the normal way to reply
    repair: Reply all goes to everyone in To and Cc. Use it only when they all need your answer.
  - id: one-tone
    name: One style suits every message
    repair: Match your words to the reader. Work and official messages need full, polite sentences.
  - id: public-private
    name: A post is like a private message
    repair: Many people can see and copy a post. Send personal details by a private route.
lessons:
  - id: email
    title: Send a good email
    askedAs: attach a photo, reply all, subject
    blocks:
      - type: explanation
        heading: The right people, and a clear subject
        text: |-
          An email has three address boxes. **To** is for people who must act. **Cc** is for people who only need to know. **Bcc** hides addresses from everyone else. Save addresses in your **contacts**, so that you do not mistype them.

          Write a **subject** that says what it is about. Then greet the reader, make your point and give your name. Use full, polite sentences for work. Capitals look like shouting.

          The paperclip button adds a file, called an **attachment**.

          **Reply** goes only to the sender. **Reply all** goes to everyone in To and Cc too. **Forward** sends it to someone new.
        plain:
          - To is for people who must act. Cc is for people who need to know.
          - Bcc hides addresses.
          - The subject says what the email is about.
          - Use polite, full sentences for work.
          - The paperclip adds a file.
          - Reply goes to the sender. Reply all goes to everyone. Forward goes to someone new.
        anotherWay: Imagine a meeting. To is the person you are speaking to. Cc is the people listening at the table. Reply is a quiet word with one person. Reply all is standing up to tell the room.
      - type: diagram
        diagram:
          kind: document
          title: A clear email
          style: email
          heading: Holiday request for 3 to 7 May
          from: Lena Novak
          to: Mr Grant
          text: |-
            Dear Mr Grant,

            Please may I take 3 to 7 May as holiday? I have attached the form.

            Could you let me know by Friday?

            Thank you, Lena
        caption: The subject gives the topic. The message says what she needs, and by when.
      - type: example
        heading: Paul answers the rota email
        situation: Paul's manager emails the rota to 25 staff. Paul has a hospital visit on one of his days.
        steps:
          - Only his manager needs to know, so he chooses Reply.
          - He says which shift he needs to change.
          - He checks the To box before he sends it.
        result: His manager changes the shift. The other 24 people do not learn his private news.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - To acts, Cc knows and Bcc is hidden.
          - Write a clear subject.
          - Use Reply all only when everyone needs it.
  - id: choose
    title: Messages, calls and sharing
    askedAs: video call, Zoom, WhatsApp, camera, cannot hear
    blocks:
      - type: explanation
        heading: Choose the way that fits
        text: |-
          Use **email** when it is formal, or you need a record. Use a **message** for something short. Use a **video call** to discuss or show something. A **post** on social media is for news that anyone may see.

          Before a video call, test your camera and sound. Check what is behind you. **Mute** when you are not speaking. Close private windows before you **share your screen**. You can turn on captions, or type in the chat.

          To work on a file together, **share a link** to it. Everyone then sees the same version. Choose who can **view**, **comment** or **edit**. Give only what each person needs.
        plain:
          - Email is for formal things and records. A message is for short things.
          - A video call is for discussing or showing. A post is for public news.
          - On a call, mute when you are not speaking.
          - Close private windows before you share your screen.
          - Share a link, so that everyone has the same version of a file.
          - Choose who can view, comment or edit.
        anotherWay: An email is a letter. A message is a note on the fridge. A video call is a visit. A post is a sign in your front window. You already know what you would put on each.
      - type: diagram
        diagram:
          kind: table
          title: What people can do with a shared file
          rows:
            - Setting | Read | Add notes | Change it
            - View | Yes | No | No
            - Comment | Yes | Yes | No
            - Edit | Yes | Yes | Yes
        caption: Share private files with named people. "Anyone with the link" can be passed on.
      - type: example
        heading: Yasmin plans a fair
        situation: Yasmin is organising a school fair.
        steps:
          - She emails the council for permission, so that she has a record.
          - She holds a video call to discuss ideas with four helpers.
          - She shares the job list with them, and lets them edit it.
          - She posts the date on the school's public page.
        result: Each message reaches the right people in a way that suits it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Match the way to the purpose.
          - Mute, and check before you share a screen.
          - Give only the access that is needed.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each box to its use.
    pairs:
      - To: The person who must act
      - Cc: Someone who only needs to know
      - Bcc: Addresses that must be hidden
      - Subject: What the email is about
    explanation: Each box tells the reader something different.
    hints: [One box is not for addresses., The B stands for blind., Cc means a copy.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A manager emails 60 staff to ask for their uniform sizes. How do you answer?
    options:
      - Reply all: reply-all
      - Forward it to your team: The manager would not get it.
      - Put all 60 people in Cc: They do not need your size.
      - Reply
    explanation: Only the manager needs your answer.
    hints: [Think who needs your size., It is just one person., Choose what goes only to the sender.]
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence does not suit an email to a landlord?
    text: The kitchen tap has leaked since Monday. I have attached a photo. [SORT IT OUT NOW.] I am at home on Friday.
    misconception: one-tone
    explanation: Capitals look like shouting. "Please could you repair it this week?" is firm and polite.
    hints: [Imagine each sentence spoken aloud., Look at how each is typed., One sounds like shouting.]
  - id: q4
    type: gaps
    difficulty: 3
    prompt: You ask a supplier for a price. Your manager wants to see the email, and the supplier should know that.
    text: Put the supplier in [To|Cc|Bcc]. Put your manager in [Cc|To|Bcc].
    explanation: The supplier must act. Your manager only needs to know, and is not hidden.
    hints: [Ask who must act., Ask who only needs to know., Nobody needs to be hidden here.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each purpose to the best way.
    pairs:
      - Make a formal complaint: Email
      - Tell a friend that you are outside: Message
      - Discuss a plan face to face from home: Video call
      - Advertise a sale to everyone: Public post
    explanation: Think how formal, how quick and how public it is.
    hints: [One needs a record., One is very short., One is meant for anyone to see.]
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What should you do for a work video call? Choose all that apply.
    options:
      - Mute when you are not speaking
      - Test your sound first
      - Close private windows before you share
      - Post the joining link in public: Strangers could join.
    explanation: These keep the call clear and private.
    hints: [Think what others will hear., Think what they will see., Think who should be able to join.]
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You complain on a shop's public page. It needs your address to send a refund. What do you do?
    options:
      - Use the contact form on its own website
      - Add the address under your post: public-private
      - Post it, and delete it later: Someone may already have copied it.
      - Post a photo of your bill: public-private
    explanation: Personal details need a private route.
    hints: [Think who can read the page., An address is personal., Choose a way that only the shop can see.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You want a friend to add notes to your CV, but not to change its words. How do you share it?
    options:
      - With her, to edit: She could change the words.
      - With her, to comment
      - With her, to view: She could not add notes.
      - With anyone, to comment: Your CV is private.
    explanation: Comment allows notes but not changes.
    hints:
      - 'There are two choices: who, and what they can do.'
      - Only one person needs it.
      - She needs more than reading, and less than changing.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A file sent with an email is an [attachment|address|update]. To pass an email to someone new, [forward|reply to|mute] it.
    explanation: Look for the paperclip and the Forward button.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Which is the best subject for an email?
    options:
      - Hello, please read this message: It does not give the topic.
      - URGENT: It does not say what is urgent.
      - Broken boiler at 6 Elm Road
      - A question: It is too general.
    explanation: The reader knows the topic before opening it.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: People on a call can see you, but cannot hear you. What do you check first?
    options:
      - The camera: They can see you.
      - The joining link: You have already joined.
      - Your background: That does not affect sound.
      - The mute button
    explanation: You may still be muted.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Who does each message suit?
    groups:
      A close friend: [Running late lol, See ya at 6]
      An employer:
        - I am sorry, I will be ten minutes late
        - Thank you for your reply
    misconception: one-tone
    explanation: Match your words to your reader.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Four people keep emailing different versions of one list. What would work better?
    options:
      - One shared file that all can edit
      - Using Reply all for every version: There would still be many versions.
      - Posting the list in public: public-private
      - Sending photos of it: Nobody could edit those.
    explanation: With a shared file, there is only one version.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: An email has Ann in To, Bo in Cc and Cy in Bcc. Whose addresses can Ann see? Choose all that apply.
    options:
      - Cy's: Bcc is hidden.
      - Bo's
      - The sender's
    explanation: Only Bcc hides an address.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which button usually adds a file to an email?
    options:
      - A bin: That deletes.
      - A paperclip
      - A magnifying glass: That searches.
      - A flag: That marks an email.
    explanation: The paperclip adds an attachment.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why would you use Bcc?
    options:
      - To send the email more quickly: It makes no difference to speed.
      - To attach a much larger file: It is an address box.
      - To hide people's addresses
      - To mark the message as urgent: It does not do that.
    explanation: People cannot see who is in Bcc.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which is the best way to send a formal request and keep a record?
    options:
      - A voice call: It leaves no written record.
      - A public post: public-private
      - An emoji: one-tone
      - An email
    explanation: An email is private, dated and saved.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Why should you mute during a large video meeting?
    options:
      - To cut background noise
      - To hide your face from others: That is the camera.
      - To leave the meeting: You stay in it.
      - To record it: Mute does not record.
    explanation: Others can then hear the speaker.
  - id: m5
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Staff must read a shared rota, but must not alter it. Which setting is right?
    options:
      - Named staff can edit: They could alter it.
      - Named staff can view
      - Anyone at all can edit: Strangers could alter it.
      - Only you can open it: Staff could not read it.
    explanation: View allows reading only.
  - id: m6
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Who gets your answer if you choose Reply all?
    options:
      - Only the person who sent it: That is Reply.
      - Everyone in your contacts: It uses only this email's addresses.
      - The sender, and everyone in To and Cc
      - Only the people in Bcc: They are hidden from you.
    explanation: Use it only when they all need your answer.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each button to what it does.
    pairs:
      - Reply: Answers the sender
      - Reply all: Answers the whole group
      - Forward: Sends it to someone new
      - Paperclip: Adds a file
    explanation: Check who will get it before you send.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: s2
    type: order
    difficulty: 1
    prompt: Put this email in order.
    items:
      - Dear Ms Ali,
      - I am writing about my bill, which seems too high.
      - Please could you check it?
      - Thank you, Jo Kerr
    explanation: Greet, explain, ask and sign.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each person to the access that they need.
    pairs:
      - Only reads the plan: View
      - Suggests ideas in notes: Comment
      - Rewrites parts of it: Edit
    explanation: Give only what each person needs.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Should each one be public or private?
    groups:
      A public post:
        - A shop's opening hours
        - The date of a fair
      A private route: [Your account number, A sick note, Your home address]
    explanation: Anyone can copy a public post.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: s5
    type: tap
    difficulty: 3
    prompt: Which two actions were mistakes?
    text: Max tested his camera first. He muted his microphone while other people were speaking. He typed a question in the chat, so that he did not interrupt. [He shared his screen with his bank page open.] [He used Reply all to tell his manager about his illness.]
    explanation: Both showed private things to the whole group.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: You email 30 parents who do not know each other.
    text: Put their addresses in [Bcc|Cc|To]. Put the topic in the [subject|attachment|contacts]. Write in [full sentences|capitals|slang].
    explanation: This keeps addresses private and the message clear.
    hints:
      - Think who needs the message.
      - Ask who else will see it.
      - Choose the way and the words that suit that reader.
