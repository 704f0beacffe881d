label: Back up and recover
summary: Choose a backup plan, restore data safely and play your part in disaster recovery.
builds: [servers-cloud, cyber-incidents]
related: [maintenance, cloud, digital-skills/files]
glossary:
  - word: Full backup
    meaning: A copy of everything.
  - word: Incremental backup
    meaning: A copy of what has changed since the last backup.
  - word: Differential backup
    meaning: A copy of what has changed since the last full backup.
  - word: Restore
    meaning: To bring data back from a backup.
  - word: Mirroring
    meaning: Keeping the same data on two drives at once. It is one kind of RAID.
  - word: Disaster recovery plan
    meaning: Agreed steps for bringing IT back after a major failure.
  - word: RPO
    meaning: Recovery point objective. How much recent work you can afford to lose.
  - word: RTO
    meaning: Recovery time objective. How soon a system must be working again.
misconceptions:
  - id: mirror-backup
    name: A mirror or sync is a backup
    repair: A mirror copies deletions and damage at once. A backup keeps an earlier, separate copy.
  - id: untested
    name: A success message proves the backup
    repair: Only a test restore proves that you can get the data back.
  - id: act-alone
    name: In a disaster, do whatever seems quickest
    repair: Acting alone can destroy backups or evidence. Follow the plan, and your role in it.
lessons:
  - id: plans
    title: A backup that works
    askedAs: 3-2-1, how often, types
    blocks:
      - type: explanation
        heading: Three, two, one
        text: |-
          A common rule is **3-2-1**. Keep **three** copies of the data, on **two** kinds of storage, with **one** in another place. Keep one **offline** too, where ransomware cannot reach it.

          A **full** backup copies everything. An **incremental** copies what changed since the last backup. It is quick, but a restore needs the full backup and **every** incremental since. A **differential** copies what changed since the last full one. A restore needs the full backup and only the **latest** differential.

          **Mirrored** drives protect against one drive failing. They are not a backup, because a deletion happens on both.

          **Test a restore** regularly.
        plain:
          - Keep three copies, on two kinds of storage, with one in another place.
          - Keep one copy offline.
          - A full backup copies everything.
          - An incremental copies changes since the last backup. To restore, you need all of them and the full one.
          - A differential copies changes since the last full backup. You need only the latest and the full one.
          - Mirrored drives are not a backup.
          - Test that you can restore.
        anotherWay: On Sunday you photocopy your whole notebook. That is a full backup. Each day after, you copy only that day's new page. Those are incrementals. To rebuild the notebook, you need Sunday's copy and every page since.
      - type: diagram
        diagram:
          kind: chart
          title: One full backup and three incrementals
          style: bar
          unit: GB
          points:
            - label: Sun
              value: 100
            - label: Mon
              value: 10
            - label: Tue
              value: 15
            - label: Wed
              value: 10
        caption: The incrementals are small, because each holds only one day's changes.
      - type: example
        heading: A drive fails on Wednesday morning
        situation: A firm makes a full backup on Sunday night, and an incremental on each other night.
        steps:
          - Noor restores Sunday's full backup.
          - She adds Monday's incremental.
          - She adds Tuesday's incremental.
        result: The data is back as it was on Tuesday night.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Keep three copies, two kinds, one elsewhere.
          - Incrementals need the full backup too.
          - Only a test restore proves a backup.
  - id: recovery
    title: When disaster comes
    askedAs: ransomware, fire, get it back
    blocks:
      - type: explanation
        heading: Follow the plan
        text: |-
          A fire, flood or cyber attack can stop everything. A **disaster recovery plan** says who leads, who to contact and **which systems come back first**. Keep a copy that you can read when the systems are down, and practise it.

          It sets two targets. The **recovery point objective (RPO)** is how much recent work can be lost. It decides how often you back up. The **recovery time objective (RTO)** is how soon the system must be back.

          In first line support, you usually **report, log and keep users informed**. Do not act alone. Never connect a backup to a system that may be infected.
        plain:
          - A disaster recovery plan says who does what, and in which order.
          - Keep a copy outside your systems, and practise it.
          - RPO is how much recent work can be lost.
          - RTO is how soon the system must be back.
          - Your part is usually to report, log and inform users.
          - Never connect a backup to an infected system.
        anotherWay: Think of a video game. RPO is how far back your last save was. RTO is how long the game takes to load again. A plan sets a limit for each.
      - type: diagram
        diagram:
          kind: numberLine
          title: Hours before and after a failure
          from: -4
          to: 4
          step: 1
          marks:
            - at: 0
              label: Failure
          zones:
            - from: -3
              to: 0
              label: Work lost
              tone: caution
            - from: 0
              to: 2
              label: Time down
              tone: cool
        caption: The RPO limits the work lost before the failure. The RTO limits the time down after it.
      - type: example
        heading: A flooded server room
        situation: A pipe bursts at a delivery firm. Eli is first to hear.
        steps:
          - He keeps out of the room, because water and electricity can kill.
          - He rings the recovery lead, using the printed plan.
          - He logs calls, and tells users when the next update will be.
        result: The team restores the orders system first, as the plan says. It is back within its RTO.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The plan sets roles and order.
          - RPO is work lost. RTO is time down.
          - Report, log and inform.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each backup to what it copies.
    pairs:
      - Full: Everything
      - Incremental: Changes since the last backup of any kind
      - Differential: Changes since the last full backup
    explanation: They trade the time to back up against the time to restore.
    hints:
      - Start with the easiest.
      - An increment is one small step.
      - The other always looks back to the full copy.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A server has two mirrored drives. A user deletes a folder. What happens?
    options:
      - It stays safe on the second drive: mirror-backup
      - The server stops: Deleting is a normal action.
      - It moves to the cloud: Mirroring does not do that.
      - It is deleted from both drives
    explanation: A mirror copies every change at once.
    hints: [Think what a mirror does., Both drives are always the same., That includes mistakes.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: What proves that a backup works?
    options:
      - Restoring files from it
      - A message that says "Success": untested
      - Its large size: untested
      - Its high price: Cost proves nothing.
    explanation: A backup is useful only if it can be restored.
    hints: [Think what a backup is for., Messages can be wrong., Try the thing that you will need to do.]
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: There is a full backup on Sunday, and a differential on each other night. Which do you need, to restore to Wednesday night? Choose all that apply.
    options:
      - Wednesday's
      - Sunday's
      - Tuesday's: Wednesday's differential holds those changes too.
      - Monday's: Wednesday's differential holds those changes too.
    explanation: You need the full backup and the latest differential.
    hints:
      - You always need the full one.
      - These are differentials, not incrementals.
      - Each holds all the changes since Sunday.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: How much work can be lost is the [RPO|RTO|SLA]. How soon a system must be back is the [RTO|RPO|VPN].
    explanation: P is for the point that you go back to. T is for the time to recover.
    hints: [Look at the middle letters., T is for time., P is the point that you return to.]
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: What is first line's usual part in a disaster? Choose all that apply.
    options:
      - Logging what happens
      - Keeping users informed
      - Restoring whichever system seems best: act-alone
      - Reporting it quickly
    explanation: The recovery lead decides the order, using the plan.
    hints: [Recall what Eli did., He did not repair anything., He kept information moving.]
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A shop can afford to lose one hour of orders at most. It backs up each night. What must change?
    options:
      - Buy a server that restores faster: That shortens the time down, not the work lost.
      - Back up at least every hour
      - Back up each week: That would lose more.
      - Nothing at all: It could lose a whole day.
    explanation: Backups must be at least as frequent as the RPO.
    hints: [Imagine a failure at 5 pm., Work out how much would be lost., Compare that with one hour.]
  - id: q8
    type: chooseOne
    difficulty: 2
    prompt: Ransomware is spreading. A colleague wants to plug in the offline backup now. What do you say?
    options:
      - Do it quickly, before it spreads: act-alone
      - Do it, but for one folder: The whole backup could still be locked.
      - Wait until the systems are known to be clean
      - Delete the backup: It may be the only good copy.
    explanation: The ransomware could lock the backup too.
    hints: [Think why that copy is still safe., It is not connected., Think what happens when it is.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Bringing data back from a backup is a [restore|mirror|patch].
    explanation: Test one regularly.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A firm keeps its only backup on a shelf above the server. What is the main risk?
    options:
      - The backup will be too slow to use: Being near does not slow it.
      - It will copy deletions at once: That describes a mirror.
      - There is no risk: They share one room.
      - One fire could destroy both
    explanation: Keep one copy in another place.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: z3
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put these in the order that you restore them.
    items:
      - Sunday's full backup
      - Monday's incremental
      - Tuesday's incremental
    explanation: Start with the full backup, and add changes in order.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A system's RTO is 4 hours. It fails at 10:00 and is back at 15:00. Was the target met?
    options:
      - No, it was an hour late
      - Yes, with an hour to spare: It was down for five hours.
      - Yes, if no data was lost: That is the RPO.
      - No, it was 5 hours late: It was due back at 14:00.
    explanation: It was down for five hours, and the limit was four.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What does a disaster recovery plan hold? Choose all that apply.
    options:
      - Who to blame: It is about recovery.
      - Who leads
      - Which systems come back first
      - Who to contact
    explanation: It settles these things before they are needed.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a weakness?
    text: '[Our recovery plan is stored only on the main server.] We back up all of our files every night, after closing. One copy is offline. We test a restore from our backups at least once a month.'
    explanation: The plan could not be read when the server was down.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Type the numbers in the common backup rule.
    text: Keep [3 or three] copies, on [2 or two] kinds of storage, with [1 or one] in another place.
    explanation: This is the 3-2-1 rule.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: s2
    type: chooseSeveral
    difficulty: 3
    prompt: There is a full backup on Friday, and an incremental on each other night. Which do you need, to restore to Sunday night? Choose all that apply.
    options:
      - The Monday after: That is later than you want.
      - The Thursday before: Friday's full backup holds that data.
      - Sunday's
      - Saturday's
      - Friday's
    explanation: You need the full backup and every incremental up to that point.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each danger to the protection that is made for it.
    pairs:
      - One drive fails, and work must not stop: Mirrored drives
      - The building burns: A copy in another place
      - Ransomware spreads on the network: An offline copy
      - Backups fail without warning: Test restores
    explanation: No single measure covers every danger.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: s4
    type: tap
    difficulty: 2
    prompt: Which two habits are unsafe?
    text: We keep three copies of our data. One copy is kept at our other office in another town. [We have never tried a restore.] We practise the plan each year. [We count the mirror as our backup for payroll.]
    explanation: Backups need testing, and a mirror is not a backup.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: s5
    type: sort
    difficulty: 3
    prompt: Is each one about the RPO or the RTO?
    groups:
      RPO: [Lose no more than 15 minutes of sales, How often to back up]
      RTO: [Be working again in 2 hours, How fast a restore must be]
    explanation: RPO is about data lost. RTO is about time down.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
  - id: s6
    type: sort
    difficulty: 2
    prompt: A major attack has begun. Sort these actions for first line support.
    groups:
      Do: [Tell the recovery lead, Log times and events, Update users]
      Do not: [Plug in the offline backup, Wipe servers on your own]
    misconception: act-alone
    explanation: Follow the plan, and protect backups and evidence.
    hints:
      - Imagine that the main copy has just gone.
      - Ask what is left, and how old it is.
      - Follow the plan, and protect the backups.
