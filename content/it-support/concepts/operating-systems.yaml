label: Support operating systems and apps
summary: Set up software properly, and use system tools and logs to find out what is wrong.
builds: [set-up-devices, find-faults]
requires: [hardware]
related: [maintenance, troubleshooting]
glossary:
  - word: Operating system
    meaning: The software that manages a computer's hardware, files, apps and users.
  - word: Image
    meaning: A standard copy of a system and its apps, used to set up many computers.
  - word: Licence
    meaning: Permission to use software.
  - word: Process
    meaning: A program that is running.
  - word: Log
    meaning: A list of events, each with its time.
  - word: Safe mode
    meaning: A way to start with only the basic drivers and services.
  - word: BSOD, or blue screen
    meaning: The Windows stop screen, after an error that the system cannot recover from. Note its stop code.
  - word: Cache
    meaning: A store of recently used data, kept so that it loads faster next time.
misconceptions:
  - id: any-download
    name: Any download will do
    repair: Unofficial downloads can hold malware or break a licence. Use your employer's approved source.
  - id: every-error
    name: Every error in a log matters
    repair: Healthy computers log errors too. Look for ones that match the time and the symptom.
  - id: reinstall-first
    name: Reinstalling is the first fix
    repair: Reinstalling is slow and can lose data. Use the system's tools to find the cause first.
lessons:
  - id: install
    title: Set up a system and its apps
    askedAs: Windows, Linux, Mac, install
    blocks:
      - type: explanation
        heading: The layer in the middle
        text: |-
          The **operating system**, or OS, sits between apps and hardware. It shares out memory, stores files and controls who can do what. Windows, macOS and Linux run computers. Android and iOS run phones.

          Workplaces set up computers from an **image**: a standard copy of the OS and apps. Every computer then starts the same. Putting on an image **erases what was there**, so save the user's data first.

          Before you install an app, check three things. Is it **approved**, and from a trusted source? Is there a **licence** for this user? Does the computer meet its **system requirements**?
        plain:
          - The operating system manages hardware, files, apps and users.
          - An image is a standard copy of the system and apps.
          - Putting on an image erases the computer. Save the data first.
          - Install only approved apps, from a trusted source.
          - Check that there is a licence.
          - Check that the computer meets the app's requirements.
        anotherWay: The OS is like a hotel manager. Apps are the guests. They do not take rooms for themselves. They ask the manager, who gives each one space and keeps them out of each other's rooms.
      - type: diagram
        diagram:
          kind: steps
          title: What happens when you save
          steps:
            - label: The user
              detail: Presses Save
            - label: The app
              detail: Asks the operating system
            - label: The operating system
              detail: Checks permission, and uses a driver
            - label: The hardware
              detail: Stores the file
        caption: A fault can be in any of these layers.
      - type: example
        heading: Can it be installed?
        situation: A designer asks for a video app. It needs 16 GB of RAM and 20 GB of free storage.
        steps:
          - Tess finds it on the approved list, with a spare licence.
          - The laptop has 200 GB free, which is enough.
          - It has 8 GB of RAM, which is not enough.
        result: Tess arranges a memory upgrade first. Every requirement must be met.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The OS manages hardware for the apps.
          - An image erases what was there.
          - Check approval, licence and requirements.
  - id: tools
    title: Look inside with system tools
    askedAs: task manager, slow, crash, frozen, event viewer, slow computer, slow pc
    blocks:
      - type: explanation
        heading: Let the computer tell you
        text: |-
          Windows has tools that show what is happening. Other systems have similar ones.

          - **Task Manager** shows each running program, or **process**, and how much CPU and memory it uses. It can end a frozen app, but unsaved work is lost.
          - **Device Manager** shows hardware and drivers.
          - **Event Viewer** shows **logs**: lists of events with their times.

          Log entries are marked **information**, **warning** or **error**. Healthy computers have some errors. Look at the **time of the fault**, and just before it.

          **Safe mode** starts only the basics. If the fault disappears there, suspect an added driver or app.
        plain:
          - Task Manager shows what is running, and can end a frozen app.
          - Device Manager shows hardware and drivers.
          - Event Viewer shows logs of what happened.
          - Read the log at the time of the fault, and just before it.
          - Safe mode starts only the basics.
          - If safe mode works, suspect an added driver or app.
        anotherWay: 'Task Manager is like a car''s dashboard: it shows what is happening now. A log is like a diary: it shows what happened earlier, when you were not there.'
      - type: diagram
        diagram:
          kind: table
          title: Part of a log
          rows:
            - Time | Level | Event
            - 08:02 | Error | Clock could not sync
            - 14:29 | Warning | Disk is almost full
            - 14:30 | Error | Accounts app could not write a file
            - 14:45 | Information | User signed out
        caption: The user says that the accounts app crashed at about half past two.
      - type: example
        heading: Reading a log
        situation: An accounts app crashed at about 14:30. Rob opens Event Viewer.
        steps:
          - He goes to that time. The app could not write a file.
          - One minute earlier, a warning says that the disk is almost full.
          - He ignores a clock error from 08:02. It does not fit the time or the symptom.
        result: Rob frees some space and tests the app. He does not need to reinstall it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Task Manager shows now. Logs show the past.
          - Match log entries to the time and symptom.
          - Safe mode helps to rule things out.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one an operating system or an app?
    groups:
      Operating system: [Linux, macOS, Android]
      App: [A web browser, A spreadsheet]
    explanation: An operating system runs the device. Apps run on it.
    hints:
      - An app does one kind of job.
      - An operating system runs everything else.
      - You can use a computer with no spreadsheet.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A user sends you a link to a free copy of an expensive app. What do you do?
    options:
      - Ask for it through the approved route
      - Install it, as it saves money: any-download
      - Install it if a virus scan finds nothing: It would still have no licence.
      - Tell her to install it: any-download
    explanation: Work software needs approval, a licence and a trusted source.
    hints: [Ask why it is free., Think about both malware and the law., Recall the three checks.]
  - id: q3
    type: gaps
    difficulty: 2
    prompt: You are about to put a new image on a user's laptop.
    text: First save the user's [data|drivers|wallpaper], because the drive will be [erased|enlarged|cooled].
    explanation: An image replaces everything on the drive.
    hints:
      - An image is a complete, standard copy.
      - It takes the place of what was there.
      - Think what cannot be replaced.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: An app needs Windows, 8 GB of RAM and 50 GB free. Which computer can run it?
    diagram:
      kind: table
      title: Four computers
      rows:
        - Name | System | RAM | Free
        - Ash | Windows | 4 GB | 300 GB
        - Elm | macOS | 16 GB | 200 GB
        - Oak | Windows | 8 GB | 90 GB
        - Yew | Windows | 16 GB | 20 GB
    options:
      - Ash: It has too little RAM.
      - Oak
      - Elm: It has the wrong operating system.
      - Yew: It has too little free space.
    explanation: Only Oak meets all three requirements.
    hints: [Check one column at a time., Cross out any that fail., Meeting a requirement exactly is enough.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each question to a tool.
    pairs:
      - What is using the memory now?: Task Manager
      - What happened last night?: Event Viewer
      - Does the webcam have a driver?: Device Manager
    explanation: Each tool answers a different question.
    hints:
      - Look at each tool's name.
      - A webcam is a device.
      - Past events are in a log.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You are about to end a frozen app. What should you tell the user?
    options:
      - All their saved files will be erased: Saved files stay.
      - The app must then be reinstalled: reinstall-first
      - Unsaved work may be lost
      - Their password will change: It is not affected.
    explanation: Ending a process throws away what it held in memory.
    hints:
      - Think where open work is held.
      - The app will not get a chance to save.
      - Files on the drive are safe.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A PC crashes when it starts normally. It works in safe mode. What is the likely cause?
    options:
      - The mains socket in the wall: That would affect safe mode too.
      - The cable to the monitor: That would affect safe mode too.
      - A wrong password at sign-in: That does not cause crashes.
      - An added driver or app
    explanation: Safe mode leaves out the extras, so one of those is likely.
    hints: [Think what is different in safe mode., The hardware is the same., Less software is loaded.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A video call dropped at 11:20. Which log entry is most useful?
    diagram:
      kind: table
      title: The log
      rows:
        - Time | Level | Event
        - 07:15 | Error | Printer not found
        - 11:19 | Warning | Wi-Fi signal lost
        - 11:20 | Information | Clock checked
        - 15:40 | Error | Update failed
    options:
      - Wi-Fi signal lost
      - Printer not found: every-error
      - Update failed: every-error
      - Clock checked: The time fits, but it would not end a call.
    explanation: It fits both the time and the symptom.
    hints: [Start at the time of the fault., Look just before it too., Ask which event could end a call.]
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What does an operating system do? Choose all that apply.
    options:
      - Converts mains electricity: That is the power supply.
      - Manages files
      - Shares out memory
      - Controls what users may do
    explanation: It manages the computer for apps and users.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Why do workplaces set up computers from an image?
    options:
      - It removes the need for licences: Licences are still needed.
      - Each one starts with the same setup
      - It adds more RAM: Software cannot add hardware.
      - It keeps the old files: It erases them.
    explanation: Standard computers are quicker to set up and to support.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A PC is slow right now. What is the best first step?
    options:
      - Reinstall the operating system: reinstall-first
      - Fix every error in its log: every-error
      - Look in Task Manager
      - Order a new PC: Find the cause first.
    explanation: It shows what is using the CPU and memory.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A running program is a [process|licence|log]. A list of past events is a [log|process|driver].
    explanation: Task Manager shows processes. Event Viewer shows logs.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: z5
    pool: quiz
    type: order
    difficulty: 2
    prompt: A user presses Print. Put the layers in the order that the job passes through.
    items: [The app, The operating system and driver, The printer]
    explanation: The operating system sits between apps and hardware.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which step was wrong?
    text: Eve checked that the app was approved. She found a spare licence. [She downloaded it from an advert on a forum.] She tested it with the user before she left the desk.
    misconception: any-download
    explanation: Use only a trusted source.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each tool to its use.
    pairs:
      - Task Manager: End a frozen app
      - Event Viewer: Read past errors
      - Device Manager: Check a driver
      - Safe mode: Start with only the basics
    explanation: Choose the tool that answers your question.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What do you check before you install an app at work? Choose all that apply.
    options:
      - It is approved
      - The computer meets its requirements
      - That the log has no errors at all: every-error
      - The user's password: You never need it.
      - There is a licence
    explanation: Approval, licence and requirements come first.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: s3
    type: tap
    difficulty: 3
    prompt: A laptop shut down at 15:10. Which two log entries are most useful?
    text: At 08:00, an update failed. At 11:30, a printer was added. [At 15:05, the fan stopped.] [At 15:09, the CPU was too hot.] At 15:30, the user signed in. At 16:00, the clock was checked.
    explanation: They come just before the fault, and they explain it.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [An image erases the drive, Healthy computers log some errors]
      'False': [Ending a task saves its work, Safe mode loads every app, Any copy of an app is fine at work]
    explanation: Know what each tool does before you use it.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: s5
    type: gaps
    difficulty: 3
    prompt: An app needs 16 GB of RAM and 40 GB free. A PC has 8 GB of RAM and 500 GB free.
    text: The PC has enough [storage|memory]. It needs more [memory|storage|licences]. You should [upgrade it first|install anyway|delete files].
    explanation: Free storage does not make up for too little RAM.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
  - id: s6
    type: sort
    difficulty: 1
    prompt: Where does each operating system usually run?
    groups:
      Computers: [Windows, macOS, Linux]
      Phones: [Android, iOS]
    explanation: A service desk often supports all five.
    hints:
      - Think what you need to find out.
      - Choose the tool or check that shows it.
      - Match the evidence to the symptom.
