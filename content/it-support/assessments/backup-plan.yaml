type: portfolio
title: Plan backups for a small business
concepts: [backups, cloud]
minutes: 30
task: |-
  A vet's surgery keeps its bookings and records on one server. It can afford to lose one hour of work. It must be running again within four hours.

  Write or draw a one-page backup and recovery plan. Then copy one unimportant file of your own to another place, and practise restoring it.
evidenceIdeas:
  - Your plan, as a file or photo.
  - A screenshot of your restored file.
reflectionPrompts:
  - Where are the copies, and why?
  - How does the plan meet the two targets?
  - How would the surgery know that it works?
rubric:
  - id: copies
    title: The copies
    description: Explains where the data is kept.
    marks: 2
    keyPoints:
      - essential: One copy is in another place.
      - One copy is offline, or protected from ransomware.
    nextStep: Say what would survive a fire, and what would survive ransomware.
    mistakes:
      - wrong: Rely only on mirrored drives.
        follows: A deletion or ransomware would damage both at once.
  - id: targets
    title: The targets
    description: Links the plan to the surgery's needs.
    marks: 2
    keyPoints: [Backs up at least every hour., Says how it can be restored within four hours.]
    nextStep: Use the one hour for how often, and the four hours for how fast.
  - id: test
    title: Testing
    description: Shows how the plan is proved.
    marks: 1
    keyPoints: [Plans regular test restores.]
    nextStep: Say how often a restore is tested.
goodAnswer: |-
  There are three copies: the server, a cloud backup and a drive that is unplugged and kept elsewhere. The cloud copy survives a fire. The unplugged drive is safe from ransomware.

  A full backup runs each night, with an incremental every hour. A printed plan says who restores the bookings to a spare computer, which should take two hours. They would time a test restore each month. I restored my own file, and it opened.
