type: staged
title: No connection
concepts: [networks, addresses, cloud]
minutes: 6
situation: You support a small firm of surveyors. Dina rings to say, "The internet is broken."
stages:
  - id: scope
    text: Dina uses a desktop PC with a network cable.
    choices:
      - best: Ask whether anyone else is affected.
        follows: Everyone else is fine, so you look at her PC.
        next: address
      - wrong: Restart the office router straight away.
        follows: You cut off 20 people who were working normally.
        next: outage
  - id: outage
    text: The router is back. Your manager asks what happened. Dina still has no connection.
    next: address
    choices:
      - best: Say what you did, and record it.
        follows: Your manager thanks you. You now look at Dina's PC.
      - wrong: Say that the provider must have had a fault.
        follows: The router's log shows the restart. You have lost time and trust.
  - id: address
    text: You ask her to run ipconfig, and to read out the result.
    diagram:
      kind: table
      title: Her settings
      rows:
        - Setting | Value
        - IPv4 address | 169.254.20.7
        - Default gateway | None
    next: home
    choices:
      - best: Check where her cable is plugged in.
        follows: After a desk move, it is in an old switch that leads nowhere. In the right socket, she gets a normal address.
      - wrong: Change her DNS setting to a different server.
        follows: Nothing changes. She has no answer from DHCP, because her cable is in the wrong socket.
      - wrong: Reinstall her browser.
        follows: Nothing changes. Her cable turns out to be in the wrong socket.
  - id: home
    text: Next, Karl rings from home. Websites and cloud email work, but the office drive does not.
    next: phone
    choices:
      - best: Ask whether his VPN is connected.
        follows: It is not. He connects, and the drive opens.
      - wrong: Tell him to ring his internet company.
        follows: His internet works. He rings back an hour later, and you find that his VPN is off.
      - fair: Check the office server.
        follows: It is fine. Then you find that his VPN is off.
  - id: phone
    text: Karl adds, "I left my work phone in a taxi last night."
    choices:
      - best: Lock it with MDM, and report it.
        follows: The data is protected, and the right people can judge the risk.
      - unsafe: Tell him to wait a week in case it is handed in.
        follows: Clients' details are at risk all week, and nobody knows.
      - wrong: Just order a new one.
        follows: The old phone still has access to his email.
