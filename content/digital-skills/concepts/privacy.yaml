label: Manage your identity and privacy
summary: Know what traces you leave online, control who sees them and use your data rights.
builds: [protect-data, social-media]
related: [communicating, data-protection/passwords, wellbeing]
glossary:
  - word: Digital footprint
    meaning: All the traces that you leave online.
  - word: Online identity
    meaning: The picture of you that your profiles and posts give.
  - word: Cookie
    meaning: A small file that a website saves on your device to remember you.
  - word: Permission
    meaning: Your agreement for an app to use something, such as your location.
  - word: Private browsing
    meaning: A browser window that does not save your history on that device.
misconceptions:
  - id: delete-gone
    name: Deleting a post removes it everywhere
    repair: Other people may have copied or shared it. Think before you post.
  - id: private-invisible
    name: Private browsing makes me invisible
    repair: It only stops that device from saving your history. Websites and the network can still see what you do.
  - id: must-accept
    name: I have to accept everything
    repair: You can refuse advertising cookies, and permissions that an app does not need.
lessons:
  - id: footprint
    title: Your digital footprint
    askedAs: who can see, posts, delete
    blocks:
      - type: explanation
        heading: What others can find
        text: |-
          Your **digital footprint** is the trail that you leave online. Some is **active**: things that you choose to post. Some is **passive**: things that are collected, such as your location and the pages that you visit.

          Employers may search for you. So may criminals, who look for birthdays, addresses and holiday dates.

          Search for your own name to see what they would find. Use **privacy settings** to choose who sees your posts. Remove old posts and tags, and close accounts that you do not use. You can keep separate accounts for work and friends.

          Anyone who sees a post can copy it. Deleting it does not remove their copies.
        plain:
          - Your digital footprint is the trail that you leave online.
          - Active means that you posted it. Passive means that it was collected.
          - Employers and criminals may look at it.
          - Search for your own name.
          - Use privacy settings, and close old accounts.
          - A deleted post may already have been copied.
        anotherWay: Think of walking over wet cement. Some marks you make on purpose, such as writing your name. Others you leave just by walking. Both can be there years later.
      - type: diagram
        diagram:
          kind: comparison
          title: Two kinds of trace
          columns:
            - heading: Active
              tone: cool
              points: [A photo that you post, A comment, A review]
            - heading: Passive
              tone: caution
              points:
                - Pages that you visit
                - Your phone's location
                - Adverts that you pause on
        caption: You can reduce both kinds.
      - type: example
        heading: Jody checks before applying
        situation: Jody is about to apply for jobs. She signs out, and searches for her name.
        steps:
          - She finds party photos that anyone can see. She changes them to friends only.
          - She removes her date of birth from her profile.
          - She closes an account that she has not used for years.
        result: An employer now finds only her work profile.
      - type: task
        heading: Look yourself up
        instruction: Search for your name and town. Then open the privacy settings of one account.
        lookFor: [You know what a stranger can see., You found the setting for who sees your posts.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - You leave both active and passive traces.
          - Check what strangers can see.
          - A post can be copied before you delete it.
  - id: control
    title: Control your data
    askedAs: accept cookies, location, tracking, settings
    blocks:
      - type: explanation
        heading: You can say no
        text: |-
          Companies collect data to run services and to aim adverts at you. You have choices.

          **Cookies** are small files that remember you. **Essential** ones make a site work, such as keeping your basket. You can **reject** advertising cookies.

          Apps ask for **permissions**, such as your camera or location. Allow only what the app needs. You can change this later in Settings.

          **Private browsing** stops your device from saving your history. Websites, and whoever runs the network, can still see your visits.

          The law gives you **rights**. You can ask for a copy of your data, have mistakes corrected and stop marketing. You can often have data deleted. If a company ignores you, complain to it, and then to the regulator, the **ICO**.
        plain:
          - Cookies remember you. You can reject advertising cookies.
          - Give an app only the permissions that it needs.
          - Private browsing hides your history only on your device.
          - You can ask a company for your data, and have it corrected.
          - You can stop marketing, and often have data deleted.
          - If a company ignores you, complain to it and then to the ICO.
        anotherWay: 'A plumber needs to see your kitchen. If he asked to read your address book too, you would say no. Ask the same of each app: does it need this to do its job?'
      - type: diagram
        diagram:
          kind: table
          title: Does the app need it?
          rows:
            - App | It asks for | Needed?
            - Maps | Location | Yes, while you use it
            - Video calls | Camera | Yes
            - Torch | Contacts | No
            - Puzzle game | Microphone | No
        caption: If you are unsure, refuse. The app can ask again when it needs to.
      - type: example
        heading: Adverts that follow Sid
        situation: Sid looked at a tent once. Now he sees tent adverts on every site.
        steps:
          - He learns that advertising cookies recorded his visit.
          - He clears the cookies in his browser's settings.
          - On new sites, he chooses to reject those that are not essential.
        result: He still sees adverts, but fewer of them follow him.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Reject cookies and permissions that are not needed.
          - Private browsing does not hide you.
          - You have rights over your data.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each trace active or passive?
    groups:
      Active: [Posting a photo, Writing a review]
      Passive: [A site records your visit, An app logs where you are]
    explanation: You choose to publish active traces. Passive ones are collected.
    hints:
      - Ask who made the record.
      - Active means that you did it on purpose.
      - Passive happens in the background.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which sentence is risky in a public post?
    text: '[Our house at 9 Park Road is empty until Sunday.] I love the seaside. The chips from the shop by the pier are the best ever. It is very sunny.'
    explanation: It tells a thief where to go, and when.
    hints: [Imagine a stranger reading it., Think what a thief wants to know., Look for a place and a time.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You delete a rude post after an hour. What is true?
    options:
      - It has gone from everywhere: delete-gone
      - Copies may still exist
      - Screenshots of it are deleted too: delete-gone
      - Nobody saw it: An hour is long enough to be seen.
    explanation: Deleting helps, but you cannot remove other people's copies.
    hints: [Think what could happen in that hour., People can take screenshots., Those are on their devices.]
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: You want employers to see a good picture of you online. What helps? Choose all that apply.
    options:
      - Remove tags from old photos
      - Clear your own browser history: That does not change what others can find.
      - Keep a separate work profile
      - Limit personal posts to friends
    explanation: Manage what is public.
    hints:
      - Think what an employer's search would show.
      - It shows public pages.
      - One action changes only your own device.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Does each app need the permission?
    groups:
      Needed: [A taxi app wants your location, A scanner app wants your camera]
      Not needed: [A calculator wants your contacts, A clock wants your photos]
    misconception: must-accept
    explanation: Allow only what the app needs for its job.
    hints: [Say what each app is for., Ask whether it could work without this., A taxi must know where you are.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A recipe site asks you to accept advertising cookies. What is true?
    options:
      - The law says that you must accept: must-accept
      - They keep viruses away: They track what you look at.
      - You can reject them
      - They hide your visit: They record it.
    explanation: Advertising cookies need your agreement.
    hints: [Think why the site has to ask., These are not the essential kind., A question can have two answers.]
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: You use private browsing on your work's Wi-Fi. What does it do?
    options:
      - It hides the visit from your employer: private-invisible
      - It hides you from the website: private-invisible
      - It blocks scam sites: It gives no such protection.
      - It keeps the visit out of your browser's history
    explanation: It affects only what your own device saves.
    hints:
      - Think where your history is kept.
      - Your visit still travels through the network.
      - Only your device forgets it.
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: What can you ask a company to do? Choose all that apply.
    options:
      - Correct your address
      - Stop sending you marketing
      - Send you a copy of your data
      - Show you a friend's data: Your rights cover only your own data.
    explanation: Data protection law gives you these rights.
    hints: [The rights are about your own data., You can see it and correct it., You can also stop some uses.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The trail that you leave online is your digital [footprint|permission|licence]. A small file that remembers you is a [cookie|pixel|tag].
    explanation: Cookies add to your footprint.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: How can you see what strangers can find about you?
    options:
      - Sign out and search for your name
      - Read your own private messages: Strangers cannot see those.
      - Look in your recycle bin: That is on your device.
      - Change your password: That shows you nothing.
    explanation: Signing out shows you the public view.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which should you keep off a public profile? Choose all that apply.
    options:
      - Your full date of birth
      - A picture of a sunset: That tells a criminal nothing useful.
      - Your home address
    explanation: These details help someone to pretend to be you.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You allowed a game to use your location, and now regret it. What can you do?
    options:
      - Nothing, as you have agreed: must-accept
      - Turn it off in Settings
      - Open a private window: private-invisible
      - Mute the game: That only stops its sound.
    explanation: You can change a permission at any time.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is false?
    text: '[Private browsing hides you from websites.] Essential cookies make a site work. Friends can copy your posts. You can close old accounts.'
    explanation: Websites can still see your visit.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: A firm keeps sending you marketing. Put your steps in order.
    items: [Tell it to stop, Complain to the firm when it carries on, Complain to the ICO]
    explanation: Start with the firm. Go to the regulator if that fails.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What is a digital footprint?
    options:
      - The size of the files on your device: That is storage.
      - A way to unlock a phone: That is a fingerprint.
      - The traces that you leave online
      - A step counter: That is a fitness tool.
    explanation: It includes what you post and what is collected.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What controls who can see your social media posts?
    options:
      - Private browsing: private-invisible
      - Antivirus software: That stops malware.
      - Flight mode: That stops your connection.
      - Privacy settings
    explanation: You can limit posts to people that you choose.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which is part of your passive footprint?
    options:
      - A site logs the pages that you view
      - You comment on a local news story: You chose to publish that.
      - You post a video of your new puppy: You chose to publish that.
      - You review a café: You chose to publish that.
    explanation: Passive traces are collected without you posting anything.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Cookie: A file that remembers you
      - Permission: What an app may use
      - Privacy settings: Who sees your posts
      - ICO: The data regulator
    explanation: Each has a part in controlling your data.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Does each action protect your privacy?
    groups:
      Protects it: [Closing unused accounts, Rejecting advertising cookies, Limiting posts to friends]
      Puts it at risk: [Allowing every permission, Posting a photo of your passport]
    explanation: Share less, with fewer people.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which two sentences give away too much in public?
    text: I passed my driving test today at the first attempt. [Here is a photo of my new licence.] My teacher was great, and always very patient. [I leave 3 Hill Street at eight each day.] I am so pleased.
    explanation: These reveal your identity, address and routine.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: You use private browsing on a college network. Who may still know which site you visited? Choose all that apply.
    options:
      - Someone who only reads your browser's history: It is not saved there.
      - The website
      - The college
    explanation: Only your device forgets the visit.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these traces.
    groups:
      Active: [A comment, A shared video, A profile that you wrote]
      Passive: [Tracking by cookies, A log of your location]
    explanation: Active traces are published by you.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
  - id: s6
    type: gaps
    difficulty: 1
    prompt: Complete your rights.
    text: You can ask for a [copy|share|licence] of your data. You can have mistakes [corrected|published|sold]. You can always stop [marketing|bills|tax].
    explanation: These rights come from data protection law.
    hints:
      - Think who could see it, now or later.
      - Ask whether they need that information.
      - Look for a setting or a right that gives you control.
