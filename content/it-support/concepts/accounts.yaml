label: Manage accounts and access
summary: Give each person only the access that they need, and check identity before you reset anything.
builds: [manage-accounts, secure-systems, check-identity]
requires: [data-protection/passwords]
related: [data-protection/phishing, data-protection/breaches, cloud]
glossary:
  - word: Authentication
    meaning: Proving who you are.
  - word: Permission
    meaning: What an account is allowed to do.
  - word: Least privilege
    meaning: Giving only the access that a job needs.
  - word: Administrator
    meaning: An account that can change a whole system. It is often called admin.
  - word: Social engineering
    meaning: Tricking a person into giving access.
  - word: Encryption
    meaning: Scrambling data, so that it can be read only with a key.
  - word: Active Directory
    meaning: Microsoft's system for managing an organisation's users, computers and permissions.
misconceptions:
  - id: admin-fix
    name: Admin rights are a quick fix
    repair: Extra rights let mistakes and malware do more harm. Give only the access that the task needs.
  - id: skip-check
    name: Urgent or senior callers can skip the check
    repair: Criminals pretend to be senior and in a hurry. Check everyone in the same way.
  - id: product-enough
    name: Security is a product that you buy
    repair: Tools work only with trained people and good processes. You need all three.
lessons:
  - id: access
    title: The right access
    askedAs: admin rights, leaver, groups
    blocks:
      - type: explanation
        heading: Only what the job needs
        text: |-
          **Authentication** proves who someone is. **Permissions** decide what they can then do.

          Follow **least privilege**: give only the access that the job needs. A stolen account can then do less harm. Get approval from the data's owner first. Give permissions to **groups**, such as Sales, and put people in the groups.

          When someone changes job, remove their old access. When they leave, **disable** their account at once.

          An **administrator** account can change everything. Use yours only for admin tasks, and never for email or browsing. Being able to open a file does not mean that you may.
        plain:
          - Authentication proves who you are. Permissions say what you can do.
          - Give only the access that the job needs, with approval.
          - Give permissions to groups, and put people in the groups.
          - Remove old access when someone changes job.
          - Disable the account when someone leaves.
          - Use an admin account only for admin tasks.
        anotherWay: A hotel key card opens your room and the gym. It does not open other rooms, and it stops working when you leave. The master key stays locked away until it is needed.
      - type: diagram
        diagram:
          kind: table
          title: Joiners, movers and leavers
          rows:
            - Who | What you do
            - Joiner | Make their own account, and add approved groups
            - Mover | Add the new groups, and remove the old ones
            - Leaver | Disable the account, and collect devices
        caption: Disabling blocks sign-in, but keeps the data that the firm may need.
      - type: example
        heading: A move to Marketing
        situation: Tom moves from Payroll to Marketing.
        steps:
          - Ivy checks that the request is approved.
          - She adds him to the Marketing group.
          - She removes him from the Payroll group.
          - She records both changes in the ticket.
        result: Tom can do his new job. He can no longer see everyone's pay.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Give the least access that is needed.
          - Use groups, with approval.
          - Remove access when people move or leave.
  - id: identity
    title: Resets and security
    askedAs: locked out, forgot password, check who is calling
    blocks:
      - type: explanation
        heading: People, products and processes
        text: |-
          Security needs three things. **People** are trained to notice tricks. **Products** include firewalls and antivirus. **Processes** are agreed steps, such as identity checks.

          **Encryption** is a key product. It scrambles a drive, so a thief cannot read it without the key.

          Criminals ring service desks and pretend to be staff. This is **social engineering**. So **check identity before every reset** of a password or second step. Follow your process, such as ringing back on the number in the staff record. A name or birthday is not proof.

          Never ask for a user's password. Give a temporary one that they must change. Report anything suspicious at once.
        plain:
          - Security needs people, products and processes.
          - Encryption stops a thief from reading a drive.
          - Criminals pretend to be staff, to get a reset.
          - Check identity before every reset.
          - Ring back on the number in the staff record.
          - Never ask for a password. Give a temporary one that must be changed.
          - Report anything suspicious at once.
        anotherWay: A strong lock is a product. Locking up each night is a process. Not handing the key to a stranger depends on a person. The best lock fails if either of the others does.
      - type: diagram
        diagram:
          kind: steps
          title: A safe password reset
          steps:
            - label: Check identity
              detail: Use the agreed process
            - label: Set a temporary password
              detail: Make a new one each time
            - label: The user changes it
              detail: Only they know the new one
            - label: Record it
              detail: Leave the password out
        caption: Use the same steps for everyone, however senior.
      - type: example
        heading: The director is in a hurry
        situation: A caller says, "I am the finance director. I have a new phone. Reset my sign-in now!"
        steps:
          - Raj says, "I can help. First I will ring you on the number that we hold."
          - The caller shouts, and gives a different number.
          - Raj keeps to the process. The real director answers, and knows nothing about it.
        result: Raj reports the attempt to the security team straight away.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Security needs people, products and processes.
          - Check identity before every reset.
          - Never ask for a password.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each person to the right action.
    pairs:
      - A joiner: Create an account
      - A mover: Swap old groups for new
      - A leaver: Disable the account
    explanation: Access should always match the present job.
    hints:
      - A joiner has nothing yet.
      - A leaver needs nothing now.
      - A mover's needs have changed.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A user needs one approved app. He asks for admin rights so that he can install it. What do you do?
    options:
      - Give him admin rights to save time: admin-fix
      - Install the app for him
      - Lend him your admin password: Never share a login.
      - Refuse the app: It is approved, and he needs it.
    explanation: He needs the app, not control of the computer.
    hints:
      - Separate what he needs from what he asks for.
      - Recall least privilege.
      - Someone else can do the installing.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Jan signs in, but a folder says "Access denied".
    text: Her [authentication|permission|encryption] worked. She lacks [permission|a password|a driver] for that folder.
    explanation: Signing in proves who she is. It does not open everything.
    hints: [She got past the sign-in., So the system knows who she is., The next check is what she may do.]
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A friend in Sales asks you to add her to the HR folder "for a project". What do you do?
    options:
      - Add her, because you know and trust her: It is not your decision.
      - Copy the files for her instead: That gives the same access with no record.
      - Ask the folder's owner to approve it
      - Add her for one day: It still needs approval.
    explanation: The data's owner decides who needs it.
    hints:
      - You are able to do it.
      - Ask whether you are the one to decide.
      - Think who is responsible for that data.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these parts of security.
    groups:
      People: [Staff who spot scams]
      Product: [A firewall, Antivirus software]
      Process: [Steps for checking identity, A checklist for leavers]
    misconception: product-enough
    explanation: All three are needed.
    hints: [A product is a tool., A process is a set of steps., The rest is about human skill.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which is the best check of a caller's identity?
    options:
      - Ask for name and date of birth: Criminals can find these out.
      - Ring a number that they give you: That only reaches the same caller.
      - Listen to their voice: Voices can be copied.
      - Ring the number in the staff record
    explanation: It uses something that the caller cannot choose.
    hints:
      - Suppose that the caller is a criminal.
      - Think what they could find out or fake.
      - Use something that you already hold.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A laptop is stolen while it is switched off. What stops the thief from reading its drive?
    options:
      - Encryption
      - A firewall: That filters network traffic.
      - Antivirus: That looks for malware.
      - An asset tag: That only identifies it.
    explanation: Without the key, the data is unreadable.
    hints:
      - The thief can take the drive out.
      - No software on it will be running.
      - The data itself must be scrambled.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: A caller fails the identity check. He says that he is a director and will have you dismissed. What do you do? Choose all that apply.
    options:
      - Tell him which answers were wrong: That helps him to try again.
      - Politely refuse the reset
      - Report the call
      - Reset it just this once: skip-check
    explanation: Pressure is a warning sign. Keep to the process.
    hints: [He has not proved who he is., Threats are a common trick., He may ring a colleague next.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Giving only the access that is needed is least [privilege|priority|process]. Tricking a person for access is social [engineering|media|encryption].
    explanation: Both ideas matter every day on a service desk.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which account should a technician use to read email?
    options:
      - An administrator account: One bad link could then harm everything.
      - A standard account
      - A shared team account: Nobody could tell who did what.
      - A leaver's account: That should be disabled.
    explanation: Keep admin accounts for admin tasks.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: z3
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put a password reset in order.
    items:
      - Check the user's identity
      - Set a temporary password
      - The user chooses a new password
    explanation: Identity always comes first.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A worker has had four jobs in the firm, and can still open the files for all of them. What was missed?
    options:
      - Giving her full administrator rights: admin-fix
      - Encrypting the drive in her laptop: That does not change permissions.
      - Removing old access at each move
      - Resetting her password at each move: That does not change permissions.
    explanation: Movers should lose the access that they no longer need.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Why give permissions to groups? Choose all that apply.
    options:
      - It removes the need for approval: Approval is still needed.
      - People in one job get the same access
      - It is easy to change when someone moves
    explanation: Groups keep access simple and consistent.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence should a technician never say?
    text: '[Please tell me your current password.] I will ring you back on your work number. You will need to choose a new one. I have updated the ticket.'
    explanation: A technician never needs a user's password.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Authentication: Proving who you are
      - Permission: What you may do
      - Encryption: Scrambling data
      - Least privilege: No more access than is needed
    explanation: These are the basic ideas of access control.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each one good practice?
    groups:
      Good:
        - Disabling a leaver's account that day
        - Getting the owner's approval
      Poor:
        - One login for a whole team
        - Browsing with an admin account
        - The same temporary password for everyone
    explanation: Keep access personal, approved and small.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two actions were wrong?
    text: A caller asked for her password to be reset. [Lee accepted her job title as proof.] He opened a ticket. [He sent the new password to a number that she gave him.] He noted the time of the call in the ticket.
    misconception: skip-check
    explanation: Both relied on what the caller said.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which are signs of social engineering? Choose all that apply.
    options:
      - Waiting while you follow the process: Genuine users usually do.
      - Pressure to skip a check
      - Threats about your job
      - Refusing a call back
    explanation: Criminals try to hurry you past the process.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: A receptionist needs to read the room diary and edit the visitor list. Which access should he get? Choose all that apply.
    options:
      - Edit the visitor list
      - Administrator rights: admin-fix
      - Edit the room diary: He needs only to read it.
      - Read the payroll folder: His job does not need it.
      - Read the room diary
    explanation: Give exactly what the job needs.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each failure to the part of security that was missing.
    pairs:
      - Staff were never taught about scams: People
      - Laptops had no antivirus: Product
      - There were no agreed steps for leavers: Process
    explanation: A gap in any one can let an attacker in.
    hints:
      - Ask who this really is, and what their job needs.
      - Think what harm the access could do.
      - Follow the same process for everyone.
