label: Organise, store and back up files
summary: Name and arrange files so that you can find them, understand their sizes and keep a safe copy.
builds: [use-computer, keep-records]
related: [devices, documents]
glossary:
  - word: File
    meaning: One saved item, such as a letter or a photo.
  - word: Folder
    meaning: A place that holds files and other folders.
  - word: Tag
    meaning: A label that you add to a file to help you to find it.
  - word: Cloud storage
    meaning: Space for your files on a company's computers, which you reach through the internet.
  - word: Local storage
    meaning: Space on your own device, or on a drive that you plug in.
  - word: Sync
    meaning: To keep files the same on several devices.
  - word: Backup
    meaning: A spare copy, kept in a separate place.
  - word: PDF
    meaning: A kind of file that looks the same on any device.
  - word: JPEG, or JPG
    meaning: A common kind of file for photos.
  - word: Zip file
    meaning: One file that holds others, packed to take less space.
misconceptions:
  - id: any-name
    name: Any file name will do
    repair: You will forget what "doc1" holds. Say what the file is, and add its date.
  - id: same-device
    name: A copy on the same device is a backup
    repair: If the device is lost or broken, both copies go. Keep the backup somewhere separate.
  - id: number-only
    name: The bigger number is the bigger file
    repair: Look at the unit first. A GB is about 1,000 MB, and an MB is about 1,000 KB.
lessons:
  - id: organise
    title: Names and folders
    askedAs: save, where it went, downloads, rename, make a folder
    blocks:
      - type: explanation
        heading: A place for each file
        text: |-
          A **file** is one saved item. A **folder** holds files. A folder inside another is a **subfolder**. Go from general to exact: Home, then Bills, then Gas. This is a **hierarchy**.

          Give each file a name that says **what it is and when**, such as "Gas bill 2027-01". Then you can search for it.

          The letters after the dot show its type. A **.docx** is a document, an **.xlsx** is a spreadsheet and a **.jpg** is a photo. A **.pdf** keeps its layout on any device.

          **Move** puts a file somewhere else. **Copy** makes a second one. A **tag** is a label, such as "urgent", that finds files across different folders.
        plain:
          - A file is one saved item. A folder holds files.
          - Put exact folders inside general ones.
          - Name a file with what it is and its date.
          - 'The ending shows the type: .docx is a document, .xlsx is a spreadsheet and .jpg is a photo.'
          - Move changes where a file is. Copy makes a second file.
          - A tag is a label that works across folders.
        anotherWay: A supermarket has a food area, then a dairy aisle, then a cheese shelf. Each packet has a clear label. You find one item among thousands in a minute. Folders and names do that for files.
      - type: diagram
        diagram:
          kind: tree
          title: Folders inside folders
          root: Files
          branches:
            - label: Home
              next:
                - label: Bills
                - label: Health
            - label: Work
              next:
                - label: Payslips
                - label: Rotas
        caption: Each step makes the choice smaller.
      - type: example
        heading: Tariq finds his payslips
        situation: Tariq needs three payslips. They are among 200 downloads, with names such as "scan4".
        steps:
          - He makes a folder called Work, and a subfolder called Payslips.
          - He renames each one, such as "Payslip 2026-11".
          - He moves them into the subfolder.
        result: With the year first, they sort into date order. Next time he finds them in seconds.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Go from general folders to exact ones.
          - Name a file with what and when.
          - Move keeps one file. Copy makes two.
  - id: storage
    title: Sizes and places
    askedAs: cloud, GB, MB, full, memory stick
    blocks:
      - type: explanation
        heading: How big, and where?
        text: |-
          File sizes use three main units. A **kilobyte (KB)** is small. A **megabyte (MB)** is about 1,000 KB. A **gigabyte (GB)** is about 1,000 MB. Look at the unit before the number.

          **Local storage** is on your device, or on a drive that you plug in. It works without the internet.

          **Cloud storage** keeps files on a company's computers. Sign in to the same account, and you can reach them from any device with internet. Changes **sync**, so each device shows the same version.

          Email often limits files to about 25 MB. For a bigger file, share a cloud link, or **compress** it to make it smaller.
        plain:
          - An MB is about 1,000 KB. A GB is about 1,000 MB.
          - Local storage is on your device or a drive. It needs no internet.
          - Cloud storage is reached through the internet, from any device.
          - Sync keeps the files the same on each device.
          - If a file is too big to email, share a link or compress it.
        anotherWay: Local storage is like cash in your pocket. It always works, but it is only in one place. The cloud is like a bank account. You can reach it from anywhere, if you can connect and prove who you are.
      - type: diagram
        diagram:
          kind: table
          title: Typical sizes
          rows:
            - Item | About
            - A short letter | 30 KB
            - A phone photo | 4 MB
            - A film | 2 GB
            - A phone's whole storage | 128 GB
        caption: Videos fill a device much faster than documents do.
      - type: example
        heading: Will it send?
        situation: Lucy wants to email a 2 GB video. The limit is 25 MB.
        steps:
          - The units differ, so she changes GB to MB.
          - 2 × 1,000 = 2,000 MB. That is far more than 25 MB.
          - She uploads the video to her cloud storage.
        result: She emails a link to it instead.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - 'KB, MB, GB: each is about 1,000 times the last.'
          - The cloud works across devices.
          - Share big files with a link.
  - id: backup
    title: Keep a spare copy
    askedAs: lose everything, deleted, back up
    blocks:
      - type: explanation
        heading: A backup lives somewhere else
        text: |-
          Devices get lost, stolen and broken. A **backup** is a spare copy in a **separate place**.

          For a **local backup**, plug in an external drive and copy your folders to it. Then unplug it, and keep it apart from the device.

          For a **cloud backup**, turn on backup in your device's settings. It can run by itself each day.

          Syncing is not quite the same. If you delete a synced file, it goes from every device. Look in the **recycle bin** quickly, as it may keep files for only about 30 days.

          Test your backup by opening a file from it. Getting files back is called **restoring**.
        plain:
          - A backup is a spare copy in a separate place.
          - You can copy files to an external drive. Unplug it afterwards.
          - You can turn on automatic cloud backup.
          - Deleting a synced file deletes it on every device.
          - The recycle bin keeps deleted files for a short time.
          - Restoring means getting files back. Test that you can.
        anotherWay: A spare door key is no use on the same key ring. You leave it with a neighbour. You also try it once, to be sure that it turns.
      - type: diagram
        diagram:
          kind: steps
          title: Back up to a drive
          steps:
            - label: Plug in the drive
            - label: Copy your folders
              detail: Copy them. Do not move them.
            - label: Open one file
              detail: Check that the copy works
            - label: Eject the drive
              detail: Keep it somewhere else
        caption: A backup holds only what you had on that day, so repeat it often.
      - type: example
        heading: A phone in the sink
        situation: Bev's phone falls in water and will not start. It held six years of photos.
        steps:
          - Last year, she turned on daily cloud backup.
          - She signs in to the same account on a new phone.
          - She chooses to restore from the backup.
        result: She gets back everything up to last night.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Keep a backup in a separate place.
          - Make it automatic if you can.
          - Test that you can restore a file.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which is the most useful file name?
    options:
      - New document final copy 2: any-name
      - Rent receipt 2027-01
      - Important thing to keep: any-name
      - Scan0048: any-name
    explanation: It says what the file is, and when.
    hints: [Imagine looking for it next year., You should not need to open it., Look for what and when.]
  - id: q2
    type: order
    difficulty: 2
    prompt: Put these in order, from the outer folder to the file.
    items: [Photos, Holidays, Wales 2026, Beach.jpg]
    explanation: A hierarchy goes from general to exact.
    hints:
      - Start with the most general.
      - Each one fits inside the one before.
      - A file has an ending after a dot.
  - id: q3
    type: match
    difficulty: 1
    prompt: Match each file to its type.
    pairs:
      - Letter.docx: Document
      - Budget.xlsx: Spreadsheet
      - Garden.jpg: Photo
    explanation: The ending tells the device which app to use.
    hints:
      - Look after the dot.
      - '"doc" starts a longer word.'
      - The names give clues too.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Files for your tax form are in five folders. You want to list them together without moving or copying them. What do you use?
    options:
      - A new subfolder: You would have to move or copy them.
      - A PDF: That is a type of file.
      - A tag
      - The bin: That removes them.
    explanation: Give each the same tag, and search for it.
    hints: [The files must stay where they are., They need something in common., Think of a label.]
  - id: q5
    type: order
    difficulty: 2
    prompt: Put these sizes in order, from the smallest.
    items: [900 KB, 5 MB, 300 MB, 2 GB]
    misconception: number-only
    explanation: KB is the smallest unit here, and GB is the largest.
    hints: [Look at the units first., KB comes before MB., Compare numbers only when the units match.]
  - id: q6
    type: sort
    difficulty: 1
    prompt: Is each one local or cloud storage?
    groups:
      Local:
        - A memory stick
        - A laptop's own drive
      Cloud:
        - An online drive that you sign in to
        - Photos kept on a company's computers
    explanation: Local storage is with you. Cloud storage is reached through the internet.
    hints:
      - Ask whether you can hold it.
      - Ask whether it needs the internet.
      - The cloud is someone else's computers.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You start a letter on a library computer. You want to finish it on your phone. Where do you save it?
    options:
      - On the library's desktop: Your phone cannot reach it, and others could read it.
      - In the library's Downloads: It would stay on that computer.
      - In the computer's recycle bin: That is for deleted files.
      - In your cloud storage
    explanation: Both devices can reach your cloud account. Sign out before you leave.
    hints:
      - Two devices need the same file.
      - You will not have the library's computer with you.
      - Choose a place that both can reach.
  - id: q8
    type: number
    difficulty: 3
    prompt: A photo is 5 MB. About how many fit in 2 GB? Use 1 GB = 1,000 MB.
    answer: 400
    unit: photos
    sum: 2 * 1000 / 5
    mistakes:
      - '200': That is for 1 GB.
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Match the units
          - label: Divide
      steps: [Change the GB into MB., Divide by the size of one photo.]
    explanation: 2 GB is 2,000 MB. 2,000 ÷ 5 = 400.
    hints:
      - The units must match first.
      - 2 GB is 2,000 MB.
      - Find how many fives are in that.
  - id: q9
    type: chooseOne
    difficulty: 1
    prompt: Which is a real backup of a laptop's files?
    options:
      - A copy on a drive kept elsewhere
      - A copy in another folder on the laptop: same-device
      - A copy on the laptop's desktop: same-device
      - A list of the file names: A list does not hold the files.
    explanation: It survives if the laptop is lost.
    hints: [Imagine that the laptop is stolen., Ask what you would still have., It must be in a separate place.]
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: You deleted a file by mistake a minute ago. Where do you look first?
    options:
      - The app store: That holds apps.
      - The recycle bin
      - A search engine: That searches the web, not your files.
      - Your sent email: It is there only if you sent it.
    explanation: Deleted files usually wait there for a while.
    hints:
      - It may not be gone yet.
      - Think where paper goes when you throw it away.
      - A device has the same thing.
  - id: q11
    type: order
    difficulty: 2
    prompt: Put the steps of a local backup in order.
    items:
      - Plug in the drive
      - Copy the folders to it
      - Open a copied file to test it
      - Eject the drive and store it
    explanation: Test the copy before you put the drive away.
    hints: [The drive must be connected first., You can test only after you copy., Putting it away is last.]
  - id: q12
    type: chooseSeveral
    difficulty: 3
    prompt: Ola's last backup was on 1 March. Her laptop breaks on 20 March. What can she restore? Choose all that apply.
    options:
      - A photo saved in February
      - A letter first saved on 10 March: It did not exist when the backup was made.
      - A CV saved in January
    explanation: A backup holds only what was there at the time.
    hints: [A backup is a copy made on one day., Compare each date with that day., Later files are not in it.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A folder inside another is a [subfolder|tag|backup]. Getting files back from a backup is [restoring|syncing|compressing].
    explanation: Subfolders organise files. Restoring brings them back.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A form accepts files up to 2 MB. Which one fits?
    options:
      - A video of 1 GB: number-only
      - A photo of 6 MB: That is three times the limit.
      - A scan of 800 KB
      - A leaflet of 20 MB: That is ten times the limit.
    explanation: 800 KB is less than 1 MB.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Your phone and laptop sync their photos. You delete one on the phone. What happens on the laptop?
    options:
      - It stays there as a backup: Sync copies deletions too.
      - It is made smaller: Sync does not compress it.
      - It is renamed: Sync keeps both the same.
      - It is deleted there too
    explanation: Sync makes every device match.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What are benefits of cloud storage? Choose all that apply.
    options:
      - Files survive if your phone is lost
      - It needs no password: You sign in to reach it.
      - You can reach files from several devices
      - It never needs the internet: It needs a connection to sync.
    explanation: The files are kept away from any one device.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: z5
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each action to its result.
    pairs:
      - Copy: There are two files
      - Move: The file is in a new place
      - Compress: The file is smaller
      - Rename: The file has a new title
    explanation: Use copy for backups, and move for tidying.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which habit puts Jon's files at risk?
    text: Jon names all of his files by their subject and date. [He keeps his only backup in his laptop bag.] He uses subfolders. He tags urgent files.
    explanation: If the bag is stolen, he loses both copies.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which unit is the largest?
    options:
      - Gigabyte
      - Megabyte: A gigabyte is about 1,000 of these.
      - Kilobyte: This is smaller than a megabyte.
      - Byte: This is the smallest.
    explanation: The order is byte, KB, MB, GB.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What is a limit of cloud storage?
    options:
      - It works on only one device: It works on many.
      - It needs the internet to sync
      - It cannot hold photos or videos: It holds any kind of file.
      - It has no folders: It has folders too.
    explanation: With no connection, you have only the files already on your device.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Which subfolder of Home is the best place for a water bill?
    options:
      - Recipes: You would not look for it there.
      - New folder: any-name
      - Bills
      - Stuff: any-name
    explanation: A folder's name should describe what is in it.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which backup would survive a fire in your home?
    options:
      - A drive beside the computer: It would burn too.
      - A second folder: same-device
      - A memory stick in the desk: It would burn too.
      - One in cloud storage
    explanation: It is kept in a different building.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 2
    prompt: Put these files in order of size, from the smallest.
    items: [A note of 40 KB, A form of 700 KB, A photo of 3 MB, A clip of 90 MB, A film of 1 GB]
    explanation: Compare units first, and then numbers.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: s2
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Folder: Holds files
      - Tag: A label for searching
      - Sync: Keep devices the same
      - Backup: A spare copy
    explanation: These tools help you to find and keep files.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: s3
    type: sort
    difficulty: 1
    prompt: Is each file name helpful?
    groups:
      Helpful: [Car insurance 2027, Rota 2027-03, CV Jo Hill 2027]
      Unhelpful: [Untitled 3, Final final, IMG2291]
    explanation: A helpful name says what and when.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Would each copy survive if your laptop were stolen?
    groups:
      'Yes':
        - A cloud backup
        - A drive at your sister's house
      'No': [A second folder on it, Its recycle bin, A stick left plugged in to it]
    explanation: A backup must be separate from the device.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: s5
    type: number
    difficulty: 3
    prompt: Each video is 200 MB. How many fit in 3 GB? Use 1 GB = 1,000 MB.
    answer: 15
    unit: videos
    sum: 3 * 1000 / 200
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Match the units
          - label: Divide
      steps: [Change the GB into MB., Divide by the size of one video.]
    explanation: 3,000 ÷ 200 = 15.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
  - id: s6
    type: order
    difficulty: 2
    prompt: Put this path in order, from the outer folder to the file.
    items: [Documents, Money, Bank statements, March 2027.pdf]
    explanation: Each folder is more exact than the last.
    hints:
      - Think where the file really is.
      - Imagine needing it a year from now.
      - With sizes, look at the unit before the number.
