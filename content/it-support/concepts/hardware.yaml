label: Support computers and their equipment
summary: Know what each part does, fix common screen and printer faults and work safely.
builds: [set-up-devices, maintain-equipment, work-safely]
requires: [troubleshooting]
related: [operating-systems, maintenance]
glossary:
  - word: CPU
    meaning: The processor. It carries out instructions.
  - word: RAM
    meaning: Memory for work in progress. It empties when the power goes off.
  - word: SSD
    meaning: Solid-state drive. Fast storage with no moving parts.
  - word: Motherboard
    meaning: The main board that connects all the parts.
  - word: Peripheral
    meaning: A device that connects to a computer, such as a printer.
  - word: Driver
    meaning: Software that lets the operating system use a device.
  - word: Static
    meaning: A small electric charge that can damage parts.
  - word: BIOS, or UEFI
    meaning: The firmware that starts a computer and loads its operating system.
  - word: Firmware
    meaning: Software that is built into a device, and controls its hardware.
  - word: GPU
    meaning: Graphics processing unit. It draws what is on the screen.
  - word: HDD
    meaning: Hard disk drive. It stores files on spinning discs, and is slower than an SSD.
  - word: PSU
    meaning: Power supply unit. It turns mains power into the low voltages that the parts use.
misconceptions:
  - id: ram-storage
    name: Memory and storage are the same
    repair: RAM holds what is open now, and empties at power off. Storage keeps saved files.
  - id: replace-first
    name: If it does not work, it is broken
    repair: Most faults are power, cables or settings. Check those before you replace anything.
  - id: unplugged-safe
    name: Unplugged means safe
    repair: A power supply can hold a dangerous charge after it is unplugged. Never open one.
lessons:
  - id: parts
    title: Inside a computer
    askedAs: parts, memory or storage, slow
    blocks:
      - type: explanation
        heading: Five main parts
        text: |-
          The **CPU**, or processor, carries out instructions. **RAM**, or memory, holds whatever is open now. It empties when the power goes off.

          **Storage** keeps saved files. An **SSD** is fast and has no moving parts. An older **hard disk** spins, and is slower. If one starts clicking, it may be failing, so protect its data first.

          The **motherboard** connects everything. The **power supply** turns mains electricity into the low voltages that the parts need. Fans carry heat away.

          When you know each part's job, a symptom tells you where to look.
        plain:
          - The CPU carries out instructions.
          - RAM holds what is open now. It empties when the power goes off.
          - Storage keeps saved files. An SSD is faster than a hard disk.
          - The motherboard connects the parts.
          - The power supply gives them electricity. Fans cool them.
        anotherWay: Picture a kitchen. The CPU is the cook. RAM is the worktop, and storage is the cupboard. With a tiny worktop, the cook keeps putting things away to make room. A bigger cupboard would not help.
      - type: diagram
        diagram:
          kind: table
          title: Symptoms and likely causes
          rows:
            - Symptom | Look at
            - Slow with many apps open | RAM
            - Cannot save, as there is no space | Storage
            - Loud fan, then it turns off | Cooling
            - No lights and no sound | Power
        caption: These are starting theories. Test before you replace a part.
      - type: example
        heading: A slow laptop
        situation: Hal's laptop is quick with one app open. With ten open, it is very slow.
        steps:
          - Nia checks the storage. It is half empty.
          - She checks the memory while he works. It is 97% used.
          - He closes five apps, and it speeds up.
        result: The laptop needs more RAM for his work. A bigger drive would not have helped.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - RAM is for now, and storage is for keeping.
          - Each symptom points to a part.
          - Test before you replace.
  - id: peripherals
    title: Screens, printers and cables
    askedAs: will not print, no display, monitor
    blocks:
      - type: explanation
        heading: Follow the path
        text: |-
          A **peripheral** connects to a computer. Screens, printers and scanners are examples. Each needs **power**, a **connection** and a **driver**. A driver is software that lets the computer use the device.

          It must also be **selected**. A monitor must be set to the right input. A document must go to the right printer. A call must use the right microphone.

          Print jobs wait in a **queue**, and one stuck job can block the rest. To split a printing problem in two, print a **test page from the printer's own panel**. If that is good, look at the computer or the connection.
        plain:
          - A peripheral is a device such as a screen or printer.
          - It needs power, a connection and a driver.
          - A driver is software that lets the computer use it.
          - Check that the right device or input is selected.
          - One stuck job can block a print queue.
          - If the printer's own test page is good, look at the computer or connection.
        anotherWay: Think of a parcel's journey. It needs the right address, a van, an open road and someone at home. If it does not arrive, you check each stage in turn. A print job makes the same kind of journey.
      - type: diagram
        diagram:
          kind: table
          title: Common connections
          rows:
            - Name | Looks like | Used for
            - USB-A | A flat rectangle | Keyboards and mice
            - USB-C | Small, with round ends | Data, charging and some screens
            - HDMI | Wide, with two cut corners | Picture and sound
            - Ethernet | Square, with a clip | A wired network
        caption: Never force a plug. Not every USB-C socket can run a screen.
      - type: example
        heading: Nothing prints
        situation: Val has pressed Print five times. Nothing has come out.
        steps:
          - Omar sees that the printer has power and paper.
          - Its own test page prints well.
          - On Val's computer, the selected printer is one in another building.
        result: He cancels the five jobs, and sets the right printer as her usual one.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check power, connection, selection and driver.
          - Look for a stuck job in the queue.
          - A test page splits the problem in two.
  - id: safety
    title: Work safely
    askedAs: open the case, wrist strap, shock
    blocks:
      - type: explanation
        heading: Protect yourself, then the parts
        text: |-
          Open a computer only when you are trained and allowed to. **Shut it down and unplug it** first.

          **Never open a power supply.** It can hold a dangerous charge even when it is unplugged. It is replaced whole. Take any damaged mains lead out of use.

          A **swollen battery** can catch fire. Stop using and charging the device. Do not press it or put it in a bin. Report it.

          **Static** from your body can ruin a part without you feeling it. Technicians wear an **anti-static wrist strap**, hold parts by their edges and keep them in anti-static bags.

          Keep cables off walkways, and do not overload sockets.
        plain:
          - Open a computer only if you are trained. Unplug it first.
          - Never open a power supply.
          - Stop using damaged mains leads.
          - If a battery is swollen, stop using and charging it. Report it.
          - Static can ruin parts. Use an anti-static strap and bags.
          - Keep cables off walkways. Do not overload sockets.
        anotherWay: You may have felt a tiny shock from a door handle. To a computer chip, that is like lightning. The strap gives the charge a gentle way to leave you first.
      - type: diagram
        diagram:
          kind: scene
          title: After a rushed desk move
          backdrop: office
          things:
            - thing: cable-trailing
              note: Someone could trip.
            - thing: socket-overloaded
              note: This could overheat.
            - thing: hot-drink
              note: Keep drinks away from equipment.
            - screen-locked
            - plant
        caption: Leave every desk safer than you found it.
      - type: example
        heading: A bulging laptop
        situation: A user says that her laptop rocks on the desk. Its case is lifting.
        steps:
          - Kit suspects a swollen battery.
          - He unplugs the charger and shuts it down.
          - He does not press the case. He keeps it away from paper and people.
        result: He reports it for safe disposal, and lends her a spare.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Unplug first, and never open a power supply.
          - Stop using a swollen battery.
          - Guard parts against static.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each part to its job.
    pairs:
      - CPU: Carries out instructions
      - RAM: Holds what is open now
      - SSD: Keeps saved files
      - Motherboard: Connects the parts
    explanation: Each part has one main job.
    hints:
      - Think of the kitchen.
      - The cook does the work.
      - The worktop is for now, and the cupboard is for keeping.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: The power fails, and an unsaved letter is lost. Where was it being held?
    options:
      - In RAM
      - On the SSD: ram-storage
      - In the power supply: That holds no data.
      - In the fan: That only cools.
    explanation: RAM empties when the power goes off.
    hints: [It had not been saved., So it was not in storage., One part empties without power.]
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each symptom to the first thing to check.
    pairs:
      - Very hot, then turns off: Fans and vents
      - No lights at all: Power
      - '"Disk full" message': Storage
    explanation: The symptom suggests the part.
    hints: [Think what each part does., Heat needs to escape., A disk keeps files.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A hard disk has begun to click. Its files still open, and they have no backup. What comes first?
    options:
      - Run a long speed test on it: Heavy use could finish it off.
      - Copy the important files
      - Add more RAM: ram-storage
      - Reinstall the system: That could erase the files.
    explanation: A disk can be replaced. The data cannot.
    hints: [Clicking is a warning., The disk may stop at any time., Think what cannot be bought again.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each job to a connection.
    pairs:
      - Send a picture to a television: HDMI
      - Join a wired network: Ethernet
      - Plug in a mouse: USB
    explanation: Each plug has its own shape.
    hints:
      - One carries picture and sound.
      - One has a clip and goes to the network.
      - One is for many small devices.
  - id: q6
    type: gaps
    difficulty: 2
    prompt: A new scanner has power and is plugged in. The computer says "Unknown device".
    text: It probably needs a [driver|queue|monitor], which is a piece of [software|cable|paper].
    explanation: A driver tells the operating system how to use the device.
    hints:
      - Power and connection are fine.
      - The computer does not know how to talk to it.
      - Something must be installed.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: 'A monitor is on, and its cable is firmly in HDMI 2. It says "HDMI 1: no signal". What do you do?'
    options:
      - Order a replacement monitor: replace-first
      - Add more RAM: Memory is not the problem.
      - Change the monitor's input
      - Raise the brightness: You can already see the message.
    explanation: The monitor is looking at the wrong socket.
    hints: [Read the message closely., Compare it with where the cable is., The two numbers differ.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A printer's own test page has streaks. Where is the fault?
    options:
      - In the computer's driver: The test page does not use the computer.
      - In the network: The test page does not use the network.
      - In the user's file: The test page does not use it.
      - In the printer
    explanation: Nothing else was involved, so check the printer's ink or toner.
    hints:
      - Think what takes part in that test.
      - The page came from the printer's own panel.
      - No computer was used.
  - id: q9
    type: hazards
    difficulty: 1
    prompt: You have just set up this office. Find the hazards.
    backdrop: office
    hazards: [cable-trailing, socket-overloaded]
    safe: [screen-locked, plant, cabinet, clock]
    explanation: A loose cable can trip someone. An overloaded socket can start a fire.
    hints: [Look at the floor., Then look at the wall., Count the plugs.]
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: A desktop's power supply has failed. What should happen?
    options:
      - It is replaced as a whole unit
      - It is unplugged and then opened: unplugged-safe
      - It is opened by someone in a wrist strap: A strap protects parts. It does not protect you.
      - Its plug is given a bigger fuse: That could start a fire.
    explanation: A power supply is never opened.
    hints: [Think what can stay inside it., Unplugging does not remove that., It should stay closed.]
  - id: q11
    type: chooseSeveral
    difficulty: 2
    prompt: Which protect parts from static? Choose all that apply.
    options:
      - Laying parts on a carpet: Carpets build up static.
      - Anti-static bags
      - Holding parts by their edges
      - An anti-static wrist strap
    explanation: These stop a charge from passing through the part.
    hints:
      - Static comes from you and from fabrics.
      - Think how to touch a part least.
      - Two are made for this job.
  - id: q12
    type: chooseOne
    difficulty: 3
    prompt: A user's laptop battery is swollen. He asks to keep using it until Friday. What do you say?
    options:
      - Yes, if it stays plugged in to charge: Charging raises the risk of fire.
      - No, it must be taken out of use now
      - Yes, if he presses the case flat: Pressing it could start a fire.
      - No, put it in the bin: Batteries cause fires in bins.
    explanation: A swollen battery is a fire risk. Lend him another device.
    hints:
      - Think what a swollen battery can do.
      - Waiting does not make it safer.
      - It also needs special disposal.
  - id: z1
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Is each one inside the computer, or a peripheral?
    groups:
      Inside: [CPU, Motherboard]
      Peripheral: [Scanner, Printer]
    explanation: Peripherals connect from outside.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An old PC takes minutes to load from its hard disk. Which change helps most?
    options:
      - Fitting a bigger screen: That does not affect loading.
      - A new keyboard: That does not affect loading.
      - Fitting an SSD
      - A bigger fan: Heat is not the problem.
    explanation: An SSD reads files much faster.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Nobody's work is printing. The printer's own test page is fine. The first job in the queue says "Error". What do you try?
    options:
      - Replace the printer: replace-first
      - Change the toner cartridge: The test page was fine.
      - Send every job again: They would wait behind it.
      - Cancel the stuck job
    explanation: One stuck job can block the queue.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Open work is held in [RAM|HDMI|the fan]. Saved work is kept in [storage|RAM|the CPU].
    misconception: ram-storage
    explanation: RAM is temporary. Storage lasts.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which action is dangerous?
    text: Al shut down the PC from the Start menu. He unplugged it from the socket on the wall. [He opened up the power supply.] He held the memory by its edges.
    explanation: A power supply can hold a charge when unplugged.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A headset is silent. Which are good first checks? Choose all that apply.
    options:
      - It is selected in the app
      - The motherboard needs replacing: replace-first
      - It is plugged in
    explanation: Check the connection and the selection first.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each part to its description.
    pairs:
      - Processor: Does the calculations
      - Memory: Empties at power off
      - SSD: Storage with no moving parts
      - Power supply: Converts mains electricity
      - Driver: Software for a device
    explanation: Knowing each job helps you to find faults.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each symptom to its likely cause.
    pairs:
      - Slow only with many apps open: Too little RAM
      - Clicking, and files will not open: A failing hard disk
      - Hot, and shuts down: Blocked vents
      - Pages come out in another room: The wrong printer is selected
    explanation: Use the symptom to form your first theory.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: s3
    type: hazards
    difficulty: 1
    prompt: Find three hazards around this equipment.
    backdrop: office
    hazards: [hot-drink, cable-trailing, socket-overloaded]
    safe: [screen-locked, cabinet, bin, smoke-alarm]
    explanation: Drinks spill, cables trip people and overloaded sockets overheat.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Is each action safe?
    groups:
      Safe: [Unplugging before opening a case, Reporting a swollen battery]
      Not safe: [Taping up a split mains lead, Charging a swollen battery, Opening a power supply]
    explanation: Take damaged electrical items out of use.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: One user cannot print. Everyone else can use that printer. Which could be the cause? Choose all that apply.
    options:
      - The printer has no power: Others can print.
      - Her driver is faulty
      - The printer has no toner: Others can print.
      - She has selected another printer
      - Her computer is off the network
    explanation: The printer works, so look at her computer.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Name each connection.
    text: A plug with a clip, for a network, is [Ethernet|HDMI|USB-C]. A small plug that can charge a laptop is [USB-C|HDMI|Ethernet]. A wide plug for picture and sound is [HDMI|USB-A|Ethernet].
    explanation: You can tell them apart by shape.
    hints:
      - Think what each part is for.
      - Follow the path from the power to the result.
      - Put people's safety before the equipment.
