label: Support cloud services and remote working
summary: Explain cloud services and virtual machines, and help people to work safely away from the office.
builds: [servers-cloud, support-users]
requires: [networks]
related: [accounts, backups]
glossary:
  - word: Cloud service
    meaning: Computing that you rent from a provider and reach through the internet.
  - word: SaaS
    meaning: Software as a service. A finished app that you sign in to.
  - word: PaaS
    meaning: Platform as a service. A place to run your own code.
  - word: IaaS
    meaning: Infrastructure as a service. Rented servers that you manage.
  - word: Virtual machine
    meaning: A computer made in software, which runs on a real one.
  - word: Hypervisor
    meaning: The software that runs virtual machines.
  - word: VLAN
    meaning: A separate network made by settings on shared switches.
  - word: VPN
    meaning: Virtual private network. An encrypted link across the internet.
  - word: MDM
    meaning: Mobile device management. A tool that sets up and protects devices from a distance.
misconceptions:
  - id: provider-does-all
    name: The cloud provider looks after everything
    repair: The provider runs the equipment. You still manage your own users, access and data.
  - id: vpn-internet
    name: A VPN gives you the internet
    repair: A VPN runs over an internet connection. That connection must work first.
lessons:
  - id: services
    title: The cloud and virtual machines
    askedAs: where it is, Azure, VM
    blocks:
      - type: explanation
        heading: Someone else's computers
        text: |-
          A **cloud service** runs in a provider's data centre. You rent it, and reach it through the internet. It can grow quickly, but you depend on the connection and the provider.

          With **SaaS**, you rent a finished app, such as web email. With **PaaS**, you rent a place to run your own code. With **IaaS**, you rent servers and manage them yourself. In all three, **you still manage your users and data**.

          Most cloud servers are **virtual machines**: computers made in software. A **hypervisor** lets one real computer, the **host**, run several. Each has its own operating system. They share the host's memory, and stop if it fails.
        plain:
          - A cloud service is rented, and reached through the internet.
          - SaaS is a finished app. PaaS runs your code. IaaS is rented servers.
          - You always manage your own users and data.
          - A virtual machine is a computer made in software.
          - A hypervisor runs several of them on one real computer, the host.
          - If the host fails, they stop.
        anotherWay: IaaS is renting an empty kitchen. PaaS is a kitchen with staff, where you bring the recipe. SaaS is ordering the finished meal. In each case, you decide who sits at your table.
      - type: diagram
        diagram:
          kind: table
          title: Who manages what?
          rows:
            - Part | IaaS | PaaS | SaaS
            - Users and data | You | You | You
            - The app | You | You | Provider
            - Operating system | You | Provider | Provider
            - Hardware | Provider | Provider | Provider
        caption: From left to right, the provider does more.
      - type: example
        heading: Email is down
        situation: Nobody can open the firm's cloud email.
        steps:
          - Lia checks other websites. They work.
          - She tries the email on mobile data. It fails there too.
          - She opens the provider's status page, which reports a fault.
        result: Lia cannot fix it herself. She tells staff, and gives them a time for the next update.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The cloud is rented computing.
          - You always manage users and data.
          - Virtual machines share one real host.
  - id: remote
    title: Virtual networks and mobile devices
    askedAs: work from home, lost phone
    blocks:
      - type: explanation
        heading: Safe from anywhere
        text: |-
          Networks can be virtual too. A **VLAN** splits one set of switches into separate networks. It can keep tills apart from guests. A **virtual switch** joins virtual machines inside a host.

          A **VPN** makes an encrypted link across the internet, from a device to the work network. The internet connection must work first.

          **Mobile device management**, or **MDM**, looks after phones and laptops from a distance. Once a device is **enrolled**, MDM can install apps, require a PIN and send updates. If the device is lost, MDM can **lock or wipe** it. On a worker's own phone, wipe only the work data.
        plain:
          - A VLAN splits one physical network into separate ones.
          - A virtual switch joins virtual machines.
          - A VPN is an encrypted link to work, across the internet.
          - The internet must work before a VPN can.
          - MDM sets up and protects devices from a distance.
          - It can lock or wipe a lost device. On a personal phone, wipe only work data.
        anotherWay: The internet is a public road. A VPN is a locked van that drives along it to your office. Nobody can see inside the van. But if the road is closed, the van cannot move.
      - type: diagram
        diagram:
          kind: steps
          title: Reaching office files from home
          steps:
            - label: Home Wi-Fi
              detail: The laptop joins it
            - label: The internet
              detail: Check that a website opens
            - label: The VPN
              detail: Sign in, with a second step
            - label: Office files
              detail: Now they can be reached
        caption: Each step needs the one before it.
      - type: example
        heading: No shared drive at home
        situation: Gil is at home. He cannot open the office's shared drive.
        steps:
          - Ria asks him to open a news website. It works.
          - She asks what the VPN app shows. It says "Disconnected".
          - He connects, and approves the sign-in on his phone.
        result: The drive opens. Ria sends him the steps for next time.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - A VLAN separates. A VPN connects securely.
          - Check the internet before the VPN.
          - MDM protects enrolled devices.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each kind of service to an example.
    pairs:
      - SaaS: Web email that you sign in to
      - PaaS: A place to run your own code
      - IaaS: A rented server that you manage
    explanation: They differ in how much the provider does.
    hints:
      - S is for software.
      - P is for a platform to build on.
      - I is for infrastructure, such as servers.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: A computer made in software is a [virtual machine|host|switch]. The software that runs it is a [hypervisor|firewall|driver].
    explanation: The hypervisor shares out the host's hardware.
    hints:
      - Virtual means made in software.
      - The host is the real computer.
      - The second word is like "supervisor".
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A worker leaves. Who must close her account on the firm's cloud app?
    options:
      - The cloud provider: provider-does-all
      - The internet company: It only supplies the connection.
      - The firm
      - Nobody: She could still sign in.
    explanation: The customer always manages its own users.
    hints:
      - Think who knows that she has left.
      - Recall who manages users and data.
      - It is the same for every kind of service.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Four virtual servers stop at the same moment. All other servers are fine. What do you suspect first?
    options:
      - Four separate software faults: Those are unlikely to happen together.
      - One user's laptop: That would not stop servers.
      - The office printer: That does not run servers.
      - The host that they share
    explanation: Virtual machines depend on their host.
    hints: [They failed together., Look for what they have in common., Think what they run on.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each need to a tool.
    pairs:
      - Reach office files from home: VPN
      - Keep guests apart from tills: VLAN
      - Lock a lost phone: MDM
    explanation: Each solves a different problem.
    hints: [One manages mobile devices., One is a kind of local network., One is a private link.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A home worker's VPN will not connect. No websites open either, on any device. What do you check first?
    options:
      - Her home internet
      - The VPN's settings: vpn-internet
      - The office file server: She has not got that far.
      - Her printer: That is not in the path.
    explanation: A VPN needs a working internet connection.
    hints: [Follow the path in order., Websites do not need the VPN., Find the first step that fails.]
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What can MDM do to an enrolled phone? Choose all that apply.
    options:
      - Wipe it if it is lost
      - Require a PIN
      - Install work apps
      - Mend a cracked screen: It manages only software and settings.
    explanation: MDM applies settings from a distance.
    hints: [It works through the internet., It can change software and settings., It cannot touch the hardware.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A worker leaves. Her own phone has work email and her family photos. What should be removed?
    options:
      - Everything on the phone: The photos are hers.
      - Only the work data
      - Nothing, as it is her phone: Work data must not leave with her.
      - Only the family photos: Those are not the firm's.
    explanation: Protect the firm's data without harming hers.
    hints: [Think who owns the phone., Think who owns each kind of data., MDM can treat them separately.]
  - id: z1
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What do you need in order to use a cloud service?
    options:
      - A server in your own office: The provider has the servers.
      - A fibre cable to each desk: Any connection will do.
      - An internet connection
      - A hypervisor: The provider runs that.
    explanation: Cloud services are reached through the internet.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A firm rents an IaaS server. Who patches its operating system?
    options:
      - The provider: provider-does-all
      - Each user: Users do not manage servers.
      - Nobody: It needs patches like any server.
      - The firm
    explanation: With IaaS, the provider manages only the equipment beneath it.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: An encrypted link to work is a [VPN|VLAN|host]. A finished app that you rent is [SaaS|IaaS|MDM].
    explanation: Both are common in remote work.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What is true of virtual machines on one host? Choose all that apply.
    options:
      - They keep running on it if it loses power: They depend on the host.
      - Each has its own operating system
      - They share the host's memory
    explanation: They are separate in software, but share hardware.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: z5
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps for working from home in order.
    items:
      - Join the home Wi-Fi
      - Connect the VPN
      - Open the office's shared drive
    explanation: Each step needs the one before.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A cloud app fails for everyone, at home and at work. Other sites work. What do you check?
    options:
      - The provider's status page
      - Each user's network cable: They would not all fail together.
      - The office switch: Home workers do not use it.
      - The asset register: That lists equipment.
    explanation: The provider is the one thing that they all share.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Host: The real computer
      - Hypervisor: Runs virtual machines
      - VLAN: A separate network on shared switches
      - VPN: An encrypted link over the internet
      - MDM: Manages devices remotely
    explanation: Most of these use software to do a job that once needed hardware or a visit.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: s2
    type: sort
    difficulty: 2
    prompt: A firm uses SaaS email. Who does each job?
    groups:
      The firm:
        - Adds new users
        - Decides who sees a mailbox
        - Closes leavers' accounts
      The provider: [Replaces failed disks, Patches the servers]
    explanation: The customer manages users and access.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: s3
    type: order
    difficulty: 2
    prompt: Put these in order, from the one where you manage most to the one where you manage least.
    items: [Your own server room, IaaS, PaaS, SaaS]
    explanation: At each step, the provider takes on more.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which two sentences are false?
    text: '[A VPN works with no internet connection.] One physical host can run several virtual machines at once. MDM can require a PIN. A VLAN keeps one kind of network traffic apart from another. [The provider decides which of your staff have access.]'
    explanation: A VPN needs the internet, and access is always your job.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: s5
    type: chooseSeveral
    difficulty: 3
    prompt: A work phone is left on a train. It is enrolled in MDM. What should happen? Choose all that apply.
    options:
      - Wait a week in case it is found: Its data is at risk now.
      - Update the asset register
      - Lock it remotely
      - Report it as a security incident
      - Remove it from MDM first: You could then no longer lock it.
    explanation: Protect the data, report it and record it.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
  - id: s6
    type: gaps
    difficulty: 2
    prompt: A home worker can open websites, but not office files.
    text: Her internet is [working|down]. Check her [VPN|router|monitor] next. It gives an [encrypted|open|unlimited] link to the office.
    explanation: Find the first step in the path that fails.
    hints: [Ask where the thing really runs., Think what it depends on., Ask who manages that part.]
