label: Use IP addresses to find network faults
summary: Read an IP address, know what DHCP and DNS do and test a connection step by step.
builds: [networks, find-faults]
requires: [networks]
related: [troubleshooting, cloud]
glossary:
  - word: IP address
    meaning: A number that identifies a device on a network.
  - word: Subnet mask
    meaning: A setting that shows which part of an address names the network.
  - word: Bit
    meaning: One binary digit, 0 or 1.
  - word: Default gateway
    meaning: The router's address. It is the way out to other networks.
  - word: DHCP
    meaning: The service that gives out addresses automatically.
  - word: DNS
    meaning: The service that turns names into IP addresses.
  - word: Ping
    meaning: A test that asks another device to reply.
  - word: TCP
    meaning: Transmission Control Protocol. It checks that data arrives whole and in order.
  - word: NAT
    meaning: Network address translation. It lets many devices share one public IP address.
  - word: APIPA
    meaning: An address starting 169.254, which a device gives itself when DHCP does not answer.
misconceptions:
  - id: dns-dhcp
    name: Mixing up DNS and DHCP
    repair: DHCP hands out addresses to devices. DNS looks up names. Remember N for names.
  - id: any-address
    name: Any address means that it is connected
    repair: An address that starts 169.254 is one that the device gave itself. It got no answer from DHCP.
  - id: binary-decimal
    name: Counting the ones in a binary number
    repair: Each place has its own value. Add the values of the places that hold a 1.
lessons:
  - id: ip
    title: IP addresses
    askedAs: mask, gateway, IPv4, IPv6
    blocks:
      - type: explanation
        heading: A street and a house number
        text: |-
          Each device on a network needs its own **IP address**. The common kind, **IPv4**, is four numbers with dots between them, such as 192.168.1.20. Each number is from **0 to 255**. The newer kind, IPv6, is much longer.

          One part names the **network**, and the rest names the **device**. The **subnet mask** shows where they split. With the mask 255.255.255.0, the first three numbers are the network.

          Devices on the same network can talk directly. For anything else, they use the **default gateway**, which is the router's address.
        plain:
          - Each device needs its own IP address.
          - An IPv4 address is four numbers, each from 0 to 255.
          - One part names the network. The rest names the device.
          - With the mask 255.255.255.0, the first three numbers are the network.
          - The default gateway is the router. It leads to other networks.
        anotherWay: The network part is like a street name, and the last number is the house. Neighbours share the street, but no two share a house number. The gateway is the road out to other streets.
      - type: diagram
        diagram:
          kind: table
          title: With the mask 255.255.255.0
          rows:
            - Device | Network part | Device part
            - Router | 192.168.1 | 1
            - Laptop | 192.168.1 | 20
            - Printer | 192.168.1 | 50
        caption: The network part is the same. Each device part is different.
      - type: example
        heading: A printer from another office
        situation: A printer is moved to a new office. Nobody can reach it. The mask is 255.255.255.0.
        steps:
          - The PCs have addresses that start 192.168.1.
          - The printer still has 192.168.7.50.
          - Its third number is different, so it is set for another network.
        result: Jo gives it a free address that starts 192.168.1. Now it prints.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - An IPv4 address is four numbers from 0 to 255.
          - The mask shows the network part.
          - The gateway is the way out.
  - id: binary
    title: Why it stops at 255
    askedAs: binary, bits, byte
    blocks:
      - type: explanation
        heading: Counting with on and off
        text: |-
          Computers store numbers as **bits**. A bit is **0 or 1**, like a switch that is off or on. This is **binary**.

          Each place has a value. Start at the right with 1, and **double** it each time that you move left: 1, 2, 4, 8, 16, 32, 64, 128.

          To read a binary number, **add the values of the places that hold a 1**.

          Eight bits make a **byte**. Each number in an IPv4 address is one byte. With all eight bits on, the total is **255**. That is why no part of an address can be higher.
        plain:
          - A bit is 0 or 1.
          - The place on the right is worth 1. Each place to the left is worth double.
          - Add the values of the places that hold a 1.
          - Eight bits make a byte.
          - The largest number in one byte is 255.
        anotherWay: Imagine eight coins worth 1, 2, 4, 8, 16, 32, 64 and 128. You have one of each. A 1 means "use this coin", and a 0 means "leave it". You can make any amount up to 255.
      - type: diagram
        diagram:
          kind: table
          title: The byte 11000000
          rows:
            - 128 | 64 | 32 | 16 | 8 | 4 | 2 | 1
            - 1 | 1 | 0 | 0 | 0 | 0 | 0 | 0
        caption: The places worth 128 and 64 are on. 128 + 64 = 192.
      - type: example
        heading: Reading 1010
        situation: Kim reads the short binary number 1010.
        diagram:
          kind: table
          title: Four places
          rows:
            - 8 | 4 | 2 | 1
            - 1 | 0 | 1 | 0
        steps:
          - She writes the place values above the bits.
          - There is a 1 under the 8, and a 1 under the 2.
          - 'She adds them: 8 + 2 = 10.'
        result: Binary 1010 is the number 10.
      - type: question
        questionIds: [q5, q6, q7, read-byte]
      - type: recap
        points: [Place values double from right to left., Add the places that hold a 1., One byte holds 0 to 255.]
  - id: testing
    title: DHCP, DNS and ping
    askedAs: 169.254, find my IP, no internet, commands
    blocks:
      - type: explanation
        heading: Test from near to far
        text: |-
          **DHCP** gives each device its address automatically. If a Windows PC gets no answer, it gives itself one that starts **169.254**. So check its connection, and then the DHCP service.

          **DNS** turns a name, such as a website's, into an IP address. If addresses work but names do not, suspect DNS.

          Three typed commands help. **ipconfig** shows a Windows PC's settings. **ping** asks another device to reply. **nslookup** asks DNS about a name.

          Test from near to far, and stop at the first failure. Some devices are set to ignore ping, so silence is a clue and not proof.
        plain:
          - DHCP gives each device an address.
          - An address that starts 169.254 means that DHCP did not answer.
          - DNS turns names into addresses.
          - ipconfig shows the PC's settings.
          - ping asks another device to reply. nslookup tests DNS.
          - Test from near to far.
        anotherWay: DHCP is a hotel receptionist, who gives you a room number when you arrive. DNS is the contacts list on your phone. You choose a name, and it finds the number.
      - type: diagram
        diagram:
          kind: steps
          title: From near to far
          steps:
            - label: Check the address
              detail: Use ipconfig
            - label: Ping the gateway
              detail: This tests the local network
            - label: Ping an outside address
              detail: This tests the internet link
            - label: Look up a name
              detail: This tests DNS
        caption: The first step that fails shows where to look.
      - type: example
        heading: No websites
        situation: No websites will open on Pat's PC.
        steps:
          - ipconfig shows a normal address, so DHCP worked.
          - The gateway replies to ping, so the LAN works.
          - An outside address replies, so the internet link works.
          - nslookup gets no answer.
        result: The fault is DNS. Someone had typed in a wrong DNS setting.
      - type: question
        questionIds: [q8, q9, q10, q11]
      - type: recap
        points:
          - DHCP gives addresses. DNS looks up names.
          - 169.254 means no answer from DHCP.
          - Test from near to far.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which is a valid IPv4 address?
    options:
      - Address 10.8.4.25
      - Address 192.168.300.2: No number can be above 255.
      - Address 192.168.140: It needs four numbers.
      - Address 10.1.2.3.4: It has five numbers.
    explanation: It has four numbers, each from 0 to 255.
    hints: [Count the numbers., There must be four., Then check that none is too large.]
  - id: q2
    type: match
    difficulty: 1
    prompt: Match each setting to its job.
    pairs:
      - IP address: Identifies this device
      - Subnet mask: Shows which part is the network
      - Default gateway: Leads to other networks
    explanation: A device needs all three to reach other networks.
    hints: [A gate is a way out., An address says where one thing is., A mask covers part of something.]
  - id: q3
    type: chooseSeveral
    difficulty: 3
    prompt: A PC is 10.0.5.12, with the mask 255.255.255.0. Which are on the same network? Choose all that apply.
    options:
      - A server at 10.1.5.12: Its second number is different.
      - A printer at 10.0.5.80
      - A router at 10.0.5.1
      - A laptop at 10.0.6.12: Its third number is different.
    explanation: With this mask, the first three numbers must match.
    hints: [Use the mask to find the network part., It is the first three numbers., Ignore the last number.]
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Two PCs on one network are given the same IP address. What happens?
    options:
      - They both run twice as fast as before: An address does not add speed.
      - Their connections become unreliable
      - They share their files: An address does not share files.
      - Nothing changes: The network cannot tell them apart.
    explanation: This is an address conflict. Each device needs its own.
    hints: [Think of two houses with one number., Imagine delivering the post., Data has the same problem.]
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A single 0 or 1 is a [bit|byte|mask]. Eight of them make a [byte|bit|gateway].
    explanation: An IPv4 address has four bytes.
    hints: [One word means a very small piece., The other is a group., The shorter word is the smaller thing.]
  - id: q6
    type: number
    difficulty: 2
    prompt: What number is binary 0110?
    diagram:
      kind: table
      title: The bits and their values
      rows:
        - 8 | 4 | 2 | 1
        - 0 | 1 | 1 | 0
    answer: 6
    sum: 4 + 2
    mistakes:
      - '2': binary-decimal
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Find each 1
          - label: Add
      steps: [Read the value above each bit that is on., Add those values.]
    explanation: 4 + 2 = 6.
    hints: [Look only at the places that hold a 1., Read the values above them., Add 4 and 2.]
  - id: q7
    type: order
    difficulty: 2
    prompt: Put these binary numbers in order, from the smallest.
    items: [Binary 0001, Binary 0011, Binary 0100, Binary 1000]
    explanation: They are 1, 3, 4 and 8.
    hints:
      - The places are worth 8, 4, 2 and 1.
      - Work out each number.
      - A 1 further left is worth more.
  - id: q8
    type: match
    difficulty: 1
    prompt: Match each command to what it does.
    pairs:
      - ipconfig: Shows this PC's address
      - ping: Asks a device to reply
      - nslookup: Asks DNS about a name
    explanation: These three find most network faults.
    hints:
      - '"Config" means settings.'
      - One has "look up" in its name.
      - One is like calling out and waiting for an echo.
  - id: q9
    type: chooseOne
    difficulty: 2
    prompt: A PC's address is 169.254.8.31. What does that tell you?
    options:
      - It is connected normally: any-address
      - DNS has given it the wrong name: dns-dhcp
      - It got no answer from DHCP
      - It has a virus: This address is not a sign of that.
    explanation: The PC gave itself this address. Check its connection first.
    hints:
      - Look at the first two numbers.
      - The PC chose this address itself.
      - Think which service should have given it one.
  - id: q10
    type: order
    difficulty: 2
    prompt: Put these tests in order, from near to far.
    items:
      - Check the PC's own address
      - Ping the gateway
      - Ping an outside address
    explanation: Each test goes one step further.
    hints: [Start at the device., The router is in the building., The internet is furthest.]
  - id: q11
    type: chooseOne
    difficulty: 3
    prompt: A PC can reach a server by its IP address, but not by its name. What do you suspect?
    options:
      - DHCP: dns-dhcp
      - The cable: The server can be reached.
      - The switch: The server can be reached.
      - DNS
    explanation: The path works. Only looking up the name fails.
    hints: [The connection itself works., Only the name fails., Recall which service deals with names.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Addresses are given out by [DHCP|DNS|ping]. Names are looked up by [DNS|DHCP|the mask].
    misconception: dns-dhcp
    explanation: Remember N for names.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Which device's address is the default gateway?
    options:
      - The router's
      - The printer's: A printer does not lead to other networks.
      - The PC's own: The gateway is another device.
      - A website's: The gateway is on your own network.
    explanation: The router is the way out of the local network.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Every PC can ping the gateway. None can reach any outside address. Where is the fault likely to be?
    options:
      - Each PC's own network cable: They can reach the gateway.
      - The link to the internet
      - DNS: Addresses fail too, not just names.
      - The switch: The local network works.
    explanation: The first failure is beyond the gateway.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which number makes this IPv4 address impossible?
    text: The four parts are 172, 16, [260] and 9.
    explanation: One byte cannot hold more than 255.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
templates:
  - id: read-byte
    difficulty: 3
    let: a = 0..1; b = 0..1; c = 0..1; d = 0..1; f = 0..1
    if: a + b + c + d + f >= 2
    prompt: What number does this byte show?
    diagram:
      kind: table
      title: The bits and their values
      rows:
        - 128 | 64 | 32 | 16 | 8 | 4 | 2 | 1
        - $a | $b | $c | 0 | $d | 0 | $f | 0
    working:
      - Add the values that are on in the left half: left = a * 128 + b * 64 + c * 32
      - Add the values that are on in the right half: right = d * 8 + f * 2
      - Add the two halves: left + right
    mistakes:
      - a + b + c + d + f: binary-decimal
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each term to its job.
    pairs:
      - DHCP: Gives out addresses
      - DNS: Turns names into addresses
      - Gateway: The way to other networks
      - Ping: Tests for a reply
    explanation: Each can be tested separately.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: s2
    type: number
    difficulty: 2
    prompt: What number is binary 1101?
    answer: 13
    sum: 8 + 4 + 1
    mistakes:
      - '3': binary-decimal
    scaffold:
      diagram:
        kind: steps
        title: The method
        steps:
          - label: Write the place values
          - label: Add
      steps:
        - Start at the right, and double each time.
        - Add the values of the bits that are on.
    explanation: 8 + 4 + 1 = 13.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: s3
    type: sort
    difficulty: 2
    prompt: A PC is 192.168.3.10, with the mask 255.255.255.0. Sort these addresses.
    groups:
      Same network: ['192.168.3.1', '192.168.3.200']
      Another network: ['192.168.4.10', '192.168.30.10', '10.168.3.10']
    explanation: The first three numbers must match.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: s4
    type: match
    difficulty: 3
    prompt: Match each result to the likely fault.
    pairs:
      - The address starts 169.254: No answer from DHCP
      - Addresses work, but names fail: DNS
      - The gateway replies, but nothing outside does: The internet link
      - Two devices have one address: An address conflict
    explanation: Each result points to one part of the path.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Type the missing numbers.
    text: A byte has [8 or eight] bits. The largest number that it can hold is [255].
    explanation: That is why each part of an IPv4 address stops at 255.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Choose the command for each job.
    text: To see a PC's address, use [ipconfig|ping|nslookup]. To see if the router answers, use [ping|ipconfig|nslookup]. To test DNS, use [nslookup|ipconfig|DHCP].
    explanation: Work from the device outwards.
    hints:
      - Look at each part of the address or result.
      - Recall which service does which job.
      - Work outwards from the device.
