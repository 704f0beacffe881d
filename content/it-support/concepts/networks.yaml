label: Understand wired and wireless networks
summary: Name the parts of a network, and find common faults in cables and Wi-Fi.
builds: [networks, find-faults]
requires: [troubleshooting]
related: [addresses, cloud]
glossary:
  - word: LAN
    meaning: Local area network. The network in one building or site.
  - word: WAN
    meaning: Wide area network. It joins places that are far apart.
  - word: Switch
    meaning: A device that joins wired devices in one network.
  - word: Router
    meaning: A device that passes data between networks.
  - word: Access point
    meaning: A device that provides Wi-Fi.
  - word: Firewall
    meaning: Something that allows or blocks network traffic by rules.
  - word: Server
    meaning: A computer that provides something to other computers.
  - word: SSID
    meaning: The name of a Wi-Fi network.
  - word: MAC address
    meaning: The hardware address of a network adapter.
  - word: Bandwidth
    meaning: How much data a connection can carry each second.
  - word: Latency
    meaning: The delay before data arrives.
  - word: Modem
    meaning: The device that links a network to the provider's line.
  - word: ISP
    meaning: Internet service provider. The company that supplies the internet connection.
  - word: OSI model
    meaning: 'Seven layers that describe a network: physical, data link, network, transport, session, presentation and application.'
misconceptions:
  - id: wifi-internet
    name: Wi-Fi and the internet are the same
    repair: Wi-Fi only links a device to the local network. That network's own link to the internet can still fail.
  - id: switch-router
    name: A switch and a router do the same job
    repair: A switch joins devices inside one network. A router joins that network to others.
lessons:
  - id: parts
    title: The parts of a network
    askedAs: switch or router, hub
    blocks:
      - type: explanation
        heading: From your desk to the internet
        text: |-
          A network lets devices share things. A **LAN** covers one site. A **WAN** joins sites that are far apart.

          - A **switch** joins wired devices within the LAN.
          - An **access point** lets devices join by Wi-Fi.
          - A **router** links the LAN to other networks, such as the internet.
          - A **firewall** allows or blocks traffic by rules.
          - A **server** provides something, such as shared files.

          At home, one box does the first four jobs. At work they are often separate. So **who is affected** tells you which one to check.
        plain:
          - A LAN covers one site. A WAN joins distant sites.
          - A switch joins wired devices.
          - An access point provides Wi-Fi.
          - A router links your network to other networks.
          - A firewall allows or blocks traffic.
          - A server provides things such as files.
        anotherWay: Think of post in an office block. The switch is the post room, which carries letters between desks. The router is the van that takes post to other buildings. The firewall is the guard who checks what comes in and out.
      - type: diagram
        diagram:
          kind: steps
          title: From a laptop to a website
          steps:
            - label: Laptop
            - label: Access point
              detail: Receives the Wi-Fi signal
            - label: Switch
              detail: Carries it across the building
            - label: Router and firewall
              detail: Check it and send it out
            - label: The internet
        caption: A break at any step stops the website from loading.
      - type: example
        heading: Files work, but websites do not
        situation: Nobody in an office can open websites. They can all print, and open files on the office server.
        steps:
          - Printing and files use the LAN, so the switch is working.
          - Only things outside the building fail.
          - That points to the router, the firewall or the internet line.
        result: Ade escalates with that evidence. He does not waste time on each laptop.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A switch works inside a network. A router works between networks.
          - Wi-Fi is not the internet.
          - Use what still works to find the break.
  - id: links
    title: Cables and Wi-Fi
    askedAs: weak signal, slow wifi, ethernet
    blocks:
      - type: explanation
        heading: Two ways to connect
        text: |-
          An **Ethernet** cable is fast and steady. A copper one can run up to **100 metres**. **Fibre** uses light, and goes much further. A small **link light** by the socket shows a connection. With no light, check the cable and both ends.

          **Wi-Fi** uses radio, so people can move about. Distance, thick walls and microwave ovens weaken it. The **2.4 GHz** band reaches further. The **5 GHz** band is faster, over a shorter range.

          A Wi-Fi network's name is its **SSID**. It should be protected with **WPA2 or WPA3** encryption. A **guest network** gives visitors the internet, but keeps them away from work printers and files.
        plain:
          - A copper Ethernet cable is steady, and can be up to 100 metres long. Fibre goes further.
          - No link light means no connection. Check the cable.
          - Distance, walls and microwave ovens weaken Wi-Fi.
          - 2.4 GHz reaches further. 5 GHz is faster.
          - The SSID is the network's name. Protect it with WPA2 or WPA3.
          - A guest network gives only the internet.
        anotherWay: A cable is like a private phone line. Wi-Fi is like talking across a room. Talking is easier, but it fails if you are far away, behind a wall or in a noisy crowd.
      - type: diagram
        diagram:
          kind: comparison
          title: Which connection?
          columns:
            - heading: Cable
              tone: cool
              points: [Steady speed, Fixed in one place, Good for tills and desktops]
            - heading: Wi-Fi
              tone: good
              points: [Speed varies, You can move about, Good for tablets and phones]
        caption: If a device never moves, a cable is usually better.
      - type: example
        heading: Online, but no printer
        situation: Sue can open websites. She cannot reach the printer or shared files. Her colleagues can.
        steps:
          - Only Sue is affected, so Ben looks at her laptop.
          - He asks her to read out the Wi-Fi name.
          - It is the guest network.
        result: She joins the staff network, and everything works.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Cables are steady. Wi-Fi is flexible.
          - Check the link light.
          - Check which network the user has joined.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each device to its job.
    pairs:
      - Switch: Joins wired devices in a LAN
      - Router: Links different networks
      - Access point: Provides Wi-Fi
      - Firewall: Blocks unwanted traffic
    explanation: Each has one main job.
    hints: [Think of the post in an office block., A route leads somewhere else., A wall keeps things out.]
  - id: q2
    type: order
    difficulty: 2
    prompt: A tablet opens a website. Put the path in order.
    items: [Tablet, Access point, Switch, Router, Internet]
    explanation: The data crosses the LAN, then leaves through the router.
    hints: [A tablet uses Wi-Fi., It must cross the building next., The router is the way out.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A laptop shows a full Wi-Fi signal. What does that prove?
    options:
      - The internet is working: wifi-internet
      - It has a strong link to the access point
      - Every website is working: wifi-internet
      - The router is working: The signal comes from the access point.
    explanation: The signal covers only the first step of the path.
    hints:
      - Think where the signal comes from.
      - That is one step in the path.
      - It says nothing about later steps.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Wi-Fi has gone in one room. Wired PCs there work, and so does Wi-Fi elsewhere. What do you suspect?
    options:
      - The building's main router: Everyone would lose the internet.
      - The internet line: Everyone would be affected.
      - That room's access point
      - The file server: That does not provide Wi-Fi.
    explanation: It is the only part that just those devices share.
    hints: [List what still works., Only wireless devices are affected., They are all in one place.]
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A Wi-Fi network's name is its [SSID|LAN|WPA3]. A cable that carries light is [fibre|copper|HDMI].
    explanation: You choose an SSID when you join Wi-Fi. Fibre suits long distances.
    hints: [The name is a kind of ID., Metal carries electricity., Thin glass carries light.]
  - id: q6
    type: chooseSeveral
    difficulty: 1
    prompt: What can weaken Wi-Fi? Choose all that apply.
    options:
      - Distance
      - Thick walls
      - A microwave oven
      - A long password: A password does not affect the signal.
    explanation: Wi-Fi is radio, so it can be blocked or disturbed.
    hints:
      - Wi-Fi travels through the air.
      - Think what makes a voice hard to hear.
      - Some machines give off radio waves.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: A desktop has no network, and its link light is off. What do you check first?
    options:
      - The browser's settings: The light shows a physical problem.
      - The user's password: That does not affect the light.
      - The website: The PC is not connected at all.
      - The cable
    explanation: No link light means no physical connection.
    hints: [Think what the light shows., It is beside the socket., Start with what plugs in there.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Two buildings are 400 metres apart. They need one fast, steady cable between them. What do you choose?
    options:
      - Fibre
      - Copper Ethernet: Its limit is 100 metres.
      - USB: That reaches only a few metres.
      - HDMI: That is for screens.
    explanation: Fibre carries data much further than copper.
    hints: [Look at the distance., Recall the limit for copper., One cable uses light.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The network in one school is a [LAN|WAN|SSID]. A network that joins shops in ten towns is a [WAN|LAN|switch].
    explanation: Local means one site. Wide means far apart.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: An office needs sockets for eight more wired PCs on its LAN. What does it need?
    options:
      - A second router: switch-router
      - A switch
      - An access point: That is for Wi-Fi.
      - A server: That does not add sockets.
    explanation: A switch joins wired devices in one network.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A home worker's calls break up in the loft, but are fine beside the router. What is the likely cause?
    options:
      - A fault on the internet line: That would affect both places.
      - A broken webcam on the laptop: It works downstairs.
      - A weak Wi-Fi signal
      - A wrong account password: She would not connect at all.
    explanation: Distance and floors weaken the signal.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: z4
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Which connection suits each device best?
    groups:
      Cable: [A server, A fixed till]
      Wi-Fi:
        - A visitor's phone
        - A tablet on a ward round
    explanation: Use cables for things that stay still.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What does a firewall do?
    options:
      - It keeps a server room cool: It is not about heat.
      - It makes Wi-Fi reach further: That needs an access point.
      - It stores shared files: That is a server.
      - It allows or blocks traffic by rules
    explanation: It controls what passes in and out.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What is true of a guest network? Choose all that apply.
    options:
      - Staff should use it for shared printers: It cannot reach them.
      - It keeps them away from work files
      - It gives visitors the internet
    explanation: It separates visitors from work systems.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - LAN: One site's network
      - WAN: A network across distant sites
      - SSID: A Wi-Fi name
      - WPA3: Wi-Fi encryption
      - Server: Provides files or services
    explanation: These terms appear in many tickets.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: s2
    type: match
    difficulty: 3
    prompt: Match each fault to the first suspect.
    pairs:
      - One PC has no link light: Its cable
      - All wired PCs on one floor are off the network: That floor's switch
      - The LAN works, but nobody has internet: The router
      - Wi-Fi is missing in one hall: An access point
    explanation: Look at what the affected devices share.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Type the missing number.
    text: A copper Ethernet cable can run up to [100] metres.
    explanation: For longer runs, use fibre.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: s4
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Walls weaken Wi-Fi, Fibre goes further than copper]
      'False':
        - A full signal proves that the internet works
        - A switch provides Wi-Fi
        - Guests should join the staff network
    explanation: Know what each part does, and does not do.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the sentences about Wi-Fi.
    text: The band that reaches further is [2.4 GHz|5 GHz]. The signal comes from [an access point|a firewall|a server]. It is protected by [WPA3|SSID|LAN].
    explanation: The 5 GHz band is faster, but has a shorter range.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A wired PC can open files on the office server, but no websites. Which must be working? Choose all that apply.
    options:
      - The internet line: Nothing outside has been reached.
      - The office server
      - Its switch
      - Its network cable
    explanation: Reaching the server proves the local path.
    hints:
      - Picture the path that the data takes.
      - Ask which part the affected people share.
      - What still works tells you which parts are fine.
