label: Look after a device and fix common problems
summary: Keep a device up to date, set it up to suit you and find help when something goes wrong.
builds: [use-computer, solve-problems, keep-learning]
related: [files, data-protection/passwords]
glossary:
  - word: Hardware
    meaning: The parts of a device that you can touch.
  - word: Operating system
    meaning: The main software that runs a device, such as Windows, Android or iOS.
  - word: App
    meaning: Software for one kind of task. It is short for application.
  - word: Update
    meaning: A new version of software that repairs faults.
  - word: FAQ
    meaning: Frequently asked questions. A page of short answers.
  - word: Tutorial
    meaning: A lesson that shows a task step by step.
  - word: Forum
    meaning: A website where users ask and answer questions.
  - word: Software
    meaning: The programs and apps that run on a device.
  - word: Wi-Fi
    meaning: A way to join a network, and so the internet, without a cable.
  - word: Bluetooth
    meaning: A way to link nearby devices, such as a phone and earphones, without a cable.
  - word: USB
    meaning: A common kind of plug and socket, for charging and for linking devices.
  - word: Icon
    meaning: A small picture that you press to open an app or a file.
  - word: Router
    meaning: The box that links your devices to the internet.
misconceptions:
  - id: updates-optional
    name: Updates only change how things look
    repair: Updates also repair security faults. A device can seem fine and still be unsafe without them.
  - id: big-fix-first
    name: A problem needs a big fix
    repair: Most problems have a small cause. Try quick, safe checks before you reset or replace anything.
  - id: trust-popup
    name: A pop-up warning must be real
    repair: Web pages can show false warnings. Get updates only from Settings or your official app store.
lessons:
  - id: updates
    title: Set it up and keep it updated
    askedAs: updates, wifi, settings, bigger text, install
    blocks:
      - type: explanation
        heading: The system and its apps
        text: |-
          **Hardware** is what you can touch, such as a screen. The **operating system** is the software that runs the whole device. Windows, Android and iOS are examples. **Apps** do particular jobs, such as email or maps.

          Both the system and its apps need **updates**. These repair faults that criminals could use. Update the system in **Settings**, and apps in your **app store**. Turn on automatic updates. Never trust a web page that pops up and offers one.

          Settings can also make a device easier to use. Look under **Accessibility** for larger text, captions, reading aloud and typing by voice.
        plain:
          - Hardware is the parts that you can touch.
          - The operating system runs the device. Windows, Android and iOS are examples.
          - An app does one kind of job.
          - Updates repair faults and keep you safe.
          - Get updates from Settings or your app store, not from a pop-up.
          - Accessibility settings give larger text, captions, reading aloud and voice typing.
        anotherWay: Think of a kitchen. The room, with its power and water, is the operating system. The kettle and toaster are apps. An update is a free visit from someone who repairs them and fits a better lock.
      - type: diagram
        diagram:
          kind: steps
          title: Update the operating system
          steps:
            - label: Get ready
              detail: Save your work, plug in and join Wi-Fi
            - label: Open Settings
              detail: Search for the word update
            - label: Download and install
              detail: Do not switch off
            - label: Restart
              detail: This finishes the update
        caption: Menus differ between devices. The search box in Settings finds the right page.
      - type: example
        heading: Maureen sets up her tablet
        situation: Maureen finds small text tiring. A web page also says, "Your tablet is out of date! Tap here."
        steps:
          - She closes that page without tapping its button.
          - She opens Settings, checks for updates and turns on automatic updates.
          - She opens Accessibility and makes the text larger.
        result: Her tablet is safer and easier to read.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The operating system runs the device, and apps do jobs.
          - Update both, from Settings or the app store.
          - Change the settings to suit you.
  - id: fixing
    title: Fix it, or find out how
    askedAs: frozen, not working, restart, error message
    blocks:
      - type: explanation
        heading: Try the small things first
        text: |-
          When something stops working, read any **error message** and note its words. Then check the simple things. Is it plugged in? Is the sound muted? Is Wi-Fi on, and flight mode off?

          Next, close the app and open it again. If that fails, **restart** the device. This clears many faults, and keeps your saved files. A **factory reset** is different: it erases everything.

          Still stuck? Search for the **device's name and the exact message**. Start with the maker's help pages.

          The same sources teach new skills. An **FAQ** gives short answers. A **tutorial** shows each step. In a **forum**, other users reply. Choose help that matches your version.
        plain:
          - Note the words of any error message.
          - Check power, mute, Wi-Fi and flight mode.
          - Reopen the app. Then restart the device.
          - A restart keeps your saved files. A factory reset erases them.
          - Search for the device's name and the exact message.
          - An FAQ has short answers. A tutorial shows steps. A forum has replies from users.
          - Choose help that matches your version.
        anotherWay: 'When a lamp goes out, you check the switch and then the bulb. You do not start by rewiring the house. Use the same order with a device: the easiest check comes first.'
      - type: diagram
        diagram:
          kind: table
          title: Common problems
          rows:
            - Problem | Try first
            - No sound | Check mute and volume
            - No internet | Check Wi-Fi and flight mode
            - An app is frozen | Close it and reopen it
            - Storage is full | Remove files and apps that you do not need
            - Forgotten password | Use the reset link
        caption: Try one thing at a time, so that you know what worked.
      - type: example
        heading: Idris cannot print
        situation: Idris's printer shows "Error E3".
        steps:
          - He checks that it has power and paper.
          - He searches for his printer's model and "Error E3".
          - The maker's page says that paper is stuck. It has a short video tutorial.
          - He pauses the video after each step, and copies it.
        result: The printer works. He saves the page for next time.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check simple things, then restart.
          - Search for the exact message.
          - Use tutorials that match your version.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these parts of a device.
    groups:
      Hardware: [Keyboard, Screen]
      Operating system: [Windows, Android]
      App: [Maps, Calculator]
    explanation: You touch hardware. The operating system runs it. Apps do particular jobs.
    hints:
      - Start with the things that you can touch.
      - An app does one kind of job.
      - What is left runs the whole device.
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each need to a setting.
    pairs:
      - Words look too small: Larger text
      - I cannot hear videos: Captions
      - Spelling slows me down: Voice typing
      - I prefer to listen: Read aloud
    explanation: These settings are built in to most devices, and are free.
    hints: [Take one need at a time., Captions show speech as words., One setting writes what you say.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Your phone works well. It offers a system update in Settings. Why install it?
    options:
      - It only changes the colours: updates-optional
      - It repairs security faults
      - It makes the screen stronger: Software cannot change hardware.
      - It gives you free mobile data: Your phone plan sets your data.
    explanation: You cannot see security faults, but criminals can use them.
    hints:
      - A fault is not always visible.
      - An update changes software only.
      - Think about keeping criminals out.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A web page flashes, "Your browser is unsafe! Download this update now." What do you do?
    options:
      - Download it, as updates matter: trust-popup
      - Ring the help number that it shows: trust-popup
      - Close it, and check in Settings
      - Turn off all updates: Real updates keep you safe.
    explanation: Real updates come through Settings or your app store.
    hints:
      - Notice where the message is.
      - Anyone can put a warning on a web page.
      - Recall where real updates come from.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each problem to the first thing to try.
    pairs:
      - A video is silent: Check mute
      - No websites will load: Check Wi-Fi
      - There is no room for photos: Remove unused apps
      - One app has frozen: Close and reopen it
    explanation: A quick check solves most everyday problems.
    hints: [Think what each problem is about., Websites need a connection., Room means storage.]
  - id: q6
    type: order
    difficulty: 2
    prompt: An app keeps freezing. Put these fixes in order, from the smallest to the biggest.
    items: [Close and reopen the app, Restart the device, Do a factory reset]
    misconception: big-fix-first
    explanation: Start small. A factory reset erases everything, so get advice and back up first.
    hints: [Ask how much each one affects., One affects only the app., One erases all your files.]
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Your Nova 5 tablet shows "Error 41". Which search will help most?
    options:
      - Why is my tablet not working: This is too general.
      - Best new tablets: big-fix-first
      - Error: This matches millions of pages.
      - Nova 5 error 41
    explanation: The name and the exact message lead to the right help page.
    hints: [A search needs exact details., It should say which device., It should also say which fault.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You want to learn to make a chart in your spreadsheet app. Which will help most?
    options:
      - The maker's tutorial for your version
      - A popular video from twelve years ago: The menus will have changed.
      - The FAQ about prices: That does not teach the task.
      - A forum about a different app: The steps will be different.
    explanation: A tutorial shows each step, and the right version matches your screen.
    hints: [You need to see steps., The steps must match your screen., Check both the app and its age.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: iOS is an [operating system|app|update]. A mouse is [hardware|software|a setting].
    explanation: The operating system is software. Hardware can be touched.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Where is it safe to get updates? Choose all that apply.
    options:
      - A pop-up on a website: trust-popup
      - A link in a surprise text: It may install malware.
      - The device's Settings
      - The official app store
    explanation: Use only the routes built in to your device.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: z3
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each kind of help to what it gives.
    pairs:
      - FAQ: Short answers to common questions
      - Tutorial: A task shown step by step
      - Forum: Replies from other users
    explanation: Choose the kind that suits your question.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: After a flight, your phone has no calls or mobile data. What do you try first?
    options:
      - Do a factory reset: big-fix-first
      - Turn off flight mode
      - Buy a new SIM card for it: big-fix-first
      - Delete some photos: Storage does not affect the signal.
    explanation: Think what changed, and check that first.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence is false?
    text: '[A restart erases your saved files.] Apps need updates from time to time. Updates can be set to happen automatically. Text can be made larger in the settings.'
    explanation: A restart keeps saved files. A factory reset erases them.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps of a system update in order.
    items: [Find the update in Settings, Download it, Install it, Restart to finish]
    explanation: Save your work and plug in before you begin.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which of these is an operating system?
    options:
      - A web browser: That is an app.
      - Wi-Fi: That is a kind of connection.
      - Android
      - A touchscreen: That is hardware.
    explanation: Android runs the whole device.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is the easiest way to keep apps up to date?
    options:
      - Open each app at least once a day: That does not update it.
      - Keep the battery fully charged: Charging does not update apps.
      - Accept update pop-ups on websites: trust-popup
      - Turn on automatic updates
    explanation: The device then updates them for you.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A laptop plays a video with no sound. What should you check first?
    options:
      - The volume setting
      - The screen brightness: That affects only the picture.
      - The free storage: The video is already playing.
      - The price of repair: big-fix-first
    explanation: The sound may simply be muted.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A tutorial's menus look different from yours. What is the likely reason?
    options:
      - Your device has a virus: Menus differ between versions.
      - It is for another version
      - Your internet is too slow: Speed does not change menus.
      - Your keyboard is faulty: That would not change menus.
    explanation: Search again, and include your version.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each one hardware or software?
    groups:
      Hardware: [Printer, Webcam, Battery]
      Software: [Windows, An email app, A browser]
    explanation: Hardware can be touched. Software is the instructions that run on it.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each task to the place to do it.
    pairs:
      - Turn on captions: Accessibility settings
      - Update a phone app: The app store
      - Look up an error: The maker's help pages
      - Ask other users: A forum
    explanation: Knowing where to look solves most problems.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two actions were unwise?
    text: Pam's laptop was slow. She closed the apps that she was not using. [She installed a cleaner from a pop-up.] She restarted the laptop. [She turned off updates for good.] She read the help page on the maker's website.
    explanation: Pop-ups can carry malware, and updates keep a device safe.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: A tablet will not load any website. Which are good first checks? Choose all that apply.
    options:
      - Wi-Fi is on
      - The volume is up: Sound does not affect the internet.
      - Flight mode is off
      - A factory reset: big-fix-first
    explanation: Check the connection before anything bigger.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: A [restart|factory reset|tutorial] clears many faults and keeps your files. A [factory reset|restart|caption] erases them. An [update|FAQ|app store] repairs security faults.
    explanation: Know what each one does before you use it.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What should you do before a big update? Choose all that apply.
    options:
      - Remove your screen lock: That is not needed, and is less safe.
      - Plug in the charger
      - Save your work
      - Join Wi-Fi
    explanation: An update needs power, data and a restart.
    hints:
      - Think which part of the device is involved.
      - Start with what is quick and safe.
      - Use the device's own settings and the maker's help.
