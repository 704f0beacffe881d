label: Maintain and track equipment
summary: Test and roll out updates, keep an asset register and dispose of old equipment lawfully.
builds: [maintain-equipment, set-up-devices, keep-records]
requires: [operating-systems]
related: [backups, hardware]
glossary:
  - word: Patch
    meaning: A small update that repairs a fault.
  - word: Upgrade
    meaning: A move to a newer version, or to better hardware.
  - word: Test plan
    meaning: A list of checks, each with the result that you expect.
  - word: Roll back
    meaning: To undo a change.
  - word: End of support
    meaning: The date when a maker stops providing fixes.
  - word: Asset register
    meaning: A list of equipment, with who has each item.
  - word: WEEE
    meaning: Waste electrical and electronic equipment. The law controls its disposal.
misconceptions:
  - id: all-at-once
    name: Update everything at once
    repair: An update can break something. Try it on a few computers first, and have a way back.
  - id: works-so-safe
    name: If it still works, it is safe
    repair: Software with no patches keeps its security faults, even though it runs normally.
  - id: delete-wipes
    name: Deleting files removes the data
    repair: Deleted files can often be recovered. A drive must be securely wiped or destroyed.
lessons:
  - id: updates
    title: Prevent faults
    askedAs: updates, patching
    blocks:
      - type: explanation
        heading: Test, then roll out
        text: |-
          **Preventive maintenance** stops faults before they happen. It includes clearing vents, checking free space and installing **patches**, which are small repairs to software. **Corrective maintenance** mends what has already failed.

          Install critical and high-risk patches quickly. The UK's Cyber Essentials scheme says within **14 days**. After **end of support**, a product gets no more patches, so it needs an **upgrade**.

          Any change can break something. Get approval, and try it on a small **pilot group** first. Use a **test plan**, which lists each check and its **expected result**. Know how to **roll back**, or undo, the change.
        plain:
          - Preventive maintenance stops faults. Corrective maintenance mends them.
          - A patch is a small repair to software.
          - Install critical and high-risk patches within 14 days.
          - After end of support, there are no more patches.
          - Try a change on a few computers first.
          - A test plan lists checks and expected results.
          - Know how to undo the change.
        anotherWay: Before you use a new cleaner on a whole carpet, you try it on one hidden corner. If the colour runs, you have lost very little. The pilot group is your hidden corner.
      - type: diagram
        diagram:
          kind: table
          title: A test plan after an update
          rows:
            - Test | Expected | Actual | Result
            - Sign in | Desktop opens | Desktop opens | Pass
            - Open email | Inbox shows | Inbox shows | Pass
            - Print a label | One label | Blank label | Fail
        caption: Write the expected result first. A test passes only if the actual result matches.
      - type: example
        heading: An update for 200 laptops
        situation: Zain has approval to roll out an update.
        steps:
          - He installs it on five laptops, from different teams.
          - His test plan shows that label printing fails.
          - He rolls back, finds a newer printer driver and tests again.
        result: Every test passes, so he updates the rest. Only five people ever saw the fault.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Prevent faults, and patch promptly.
          - Pilot a change with a test plan.
          - Have a way to roll back.
  - id: assets
    title: From delivery to disposal
    askedAs: old computers, wipe, throw away, get rid of, old laptop
    blocks:
      - type: explanation
        heading: Know what you have
        text: |-
          An **asset register** lists each device. It holds the tag number, model, serial number, user, location and warranty date. Update it whenever a device arrives, moves or leaves. You cannot patch or protect a laptop that you do not know about.

          Old equipment still holds data. Deleted files can often be recovered. So a drive must be **securely wiped or destroyed**.

          Electrical waste is called **WEEE**. It holds harmful materials, and useful ones. It must **not go in general waste**. Reuse it if you can, or use an **authorised waste carrier**. Keep the paperwork.
        plain:
          - An asset register lists each device and who has it.
          - Update it whenever a device arrives, moves or leaves.
          - Deleting files is not enough. Securely wipe or destroy the drive.
          - WEEE means waste electrical and electronic equipment.
          - It must not go in general waste.
          - Use an authorised waste carrier, and keep the paperwork.
        anotherWay: A library knows every book that it owns, who has borrowed it and when it was withdrawn. An asset register is the library catalogue for equipment.
      - type: diagram
        diagram:
          kind: steps
          title: The life of a laptop
          steps:
            - label: Receive
              detail: Tag it, and add it to the register
            - label: Issue
              detail: Record who has it
            - label: Maintain
              detail: Patch and repair it
            - label: Wipe
              detail: Remove the data securely
            - label: Reuse or recycle
              detail: Keep the paperwork, and update the register
        caption: The register changes at each stage.
      - type: example
        heading: Ten old laptops
        situation: A man with a van offers to take ten old laptops for free. He has no paperwork.
        steps:
          - Ola refuses. Her employer is responsible for both the data and the waste.
          - She has the drives securely wiped.
          - She books an authorised carrier, and keeps the hazardous waste paperwork.
        result: She marks each laptop as disposed of in the register, with the date.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points: [Keep the register up to date., Wipe drives securely., Electrical waste needs an authorised carrier.]
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each job preventive or corrective?
    groups:
      Preventive: [Clearing dust from vents each term, Checking free space each week]
      Corrective: [Replacing a dead drive, Mending a cracked screen]
    explanation: Preventive work comes before a fault. Corrective work comes after.
    hints:
      - Ask whether something has already failed.
      - To prevent is to stop it happening.
      - Regular checks come before a fault.
  - id: q2
    type: order
    difficulty: 2
    prompt: Put the steps of a safe update in order.
    items:
      - Write a test plan and get approval
      - Install it on a pilot group
      - Run the tests
      - Roll it out to everyone
    explanation: Plan, pilot, test and then roll out.
    hints: [Planning comes first., A few computers come before all of them., Test before you go further.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A PC's operating system is past its end of support. It runs well. What is the risk?
    options:
      - There is none while it runs well: works-so-safe
      - It will stop on that date: It keeps running, without patches.
      - Its files will be deleted: The files stay.
      - New security faults will not be fixed
    explanation: With no patches, each new weakness stays open.
    hints:
      - Think what the maker stops providing.
      - Criminals keep finding weak points.
      - Nobody will repair them.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A test expects "Total shows £50". After an update, the app opens with no error and shows £5. What do you record?
    options:
      - Fail, with the actual result
      - Pass, because there was no error: The result does not match.
      - Pass, after changing the expected result: That hides the fault.
      - Nothing yet: The team needs to know.
    explanation: A test passes only when the actual and expected results match.
    hints:
      - Compare the two amounts.
      - An error message is not the only kind of failure.
      - Record what really happened.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in an asset register? Choose all that apply.
    options:
      - The serial number
      - When its warranty ends
      - The user's password: Passwords are never recorded.
      - Who has the device
    explanation: It says what each device is, and where.
    hints: [It is a list of equipment., Think what you need if one is lost or breaks., Leave out secrets.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: An old PC is going to a charity. Its files have been deleted. Is the data safe?
    options:
      - Yes, if the recycle bin was emptied: delete-wipes
      - No, the drive needs a secure wipe
      - Yes, because it is going to a charity: Anyone might use it next.
      - Yes, if it has a password to sign in: The drive can be read in another computer.
    explanation: Deleted files can often be recovered.
    hints: [Think what deleting really does., The data can stay on the drive., Something stronger is needed.]
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the rule.
    text: A broken monitor is [WEEE|general waste|a patch]. It should be collected by an authorised [waste carrier|user|pilot group].
    explanation: Electrical waste must be handled separately.
    hints:
      - A monitor is electrical.
      - It cannot go in an ordinary bin.
      - Think who is allowed to take waste away.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A maker warns that one laptop model has a dangerous battery. How do you find who has one?
    options:
      - Wait for users to report faults: Someone could be hurt first.
      - Walk round and look at the desks: You would miss people at home.
      - Search the asset register
      - Read the test plan: That lists checks, not devices.
    explanation: An accurate register gives the answer in seconds.
    hints:
      - You need every one, quickly.
      - You need models and names together.
      - One record holds both.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Patch: A small repair to software
      - Upgrade: A move to a newer version
      - Roll back: Undo a change
    explanation: These are three kinds of change.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Why is an update tried on a pilot group?
    options:
      - It is safer to do everyone together: all-at-once
      - It avoids the need for approval: Approval is still needed.
      - It makes the update smaller: The update is the same.
      - Any fault affects only a few people
    explanation: Problems are found while they are small.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: When should the asset register change? Choose all that apply.
    options:
      - A user opens an app: The device has not changed.
      - A PC is recycled
      - A new laptop arrives
      - A phone goes to another user
    explanation: Update it when a device arrives, moves or leaves.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which step was a mistake?
    text: Dan got approval from his manager for the update. [He installed it on all 300 PCs before testing.] He told the users. He recorded the change.
    misconception: all-at-once
    explanation: He should have used a pilot group.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: z5
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: A test passes when the [actual|first|longest] result matches the [expected|cheapest|previous] result.
    explanation: Decide what should happen before you test.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Where should a broken work keyboard go?
    options:
      - Into electrical recycling
      - Into the general waste bin: It is electrical waste.
      - Into the paper recycling bin: It needs separate treatment.
      - To anyone who calls with a van: The carrier must be authorised.
    explanation: Even small electrical items are WEEE.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put the life of a device in order.
    items: [Tag and register it, Issue it to a user, Maintain it, Wipe it securely, Recycle it]
    explanation: The data is removed before it leaves.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Type the missing number.
    text: Cyber Essentials says to install critical and high-risk patches within [14 or fourteen] days.
    explanation: Criminals use known faults quickly.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each tool to the problem that it prevents.
    pairs:
      - Pilot group: A bad update reaches everyone
      - Asset register: Nobody knows who has a laptop
      - Secure wipe: A buyer recovers old files
      - Clearing vents: A PC overheats
    explanation: Each is a kind of prevention.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two actions were wrong?
    text: Mo collected six old PCs from the accounts office. He checked their asset tags. [He only deleted the files before they left.] [He put the cables and mice in general waste.] He updated the register to show that they had gone.
    explanation: Drives need a secure wipe, and all electrical waste is WEEE.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: What should be ready before a big update? Choose all that apply.
    options:
      - Every user's password: You never need these.
      - A way to roll back
      - Approval
      - A waste transfer note: That is for disposal.
      - A test plan
    explanation: Plan how to check it, and how to undo it.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Updates can cause faults, Unsupported software gets no patches]
      'False': [Software that runs must be safe, Deleted files cannot be recovered, A test passes if no error shows]
    explanation: Check, and do not assume.
    hints:
      - Think what could go wrong later.
      - Ask what record or test would prevent it.
      - Protect the data at every stage.
