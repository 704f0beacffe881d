title: First Steps in IT Support
description: Learn the work of a service desk. Help users, find faults in computers and networks, and keep accounts and data safe.
level: 2
sector: 6
names: [it support, help desk, helpdesk, service desk, tech support, first line support]
serves:
  - qualifications: [IT Support, ICT Systems Support]
    covers: part
    lacks: It teaches the basic knowledge. The qualification has more units, and practical work that a centre assesses.
    needs: [practicalTraining]
  - jobs: [IT support technician]
    covers: part
    lacks: It teaches the basic knowledge. You also need practice with real equipment and users.
    needs: [workplace]
sources:
  - { title: 'Information communications technician apprenticeship standard (ST0973), version 1.2', publisher: Skills England }
  - { title: 'Cyber Essentials: requirements for IT infrastructure', publisher: National Cyber Security Centre }
  - { title: Mitigating malware and ransomware attacks, publisher: National Cyber Security Centre }
  - { title: Secure sanitisation of storage media, publisher: National Cyber Security Centre }
  - { title: Dispose of business or commercial waste, publisher: GOV.UK }
checkedOn: 2027-01-09
modules:
  - id: desk
    title: The service desk
    concepts: [service-desk, helping-users, troubleshooting]
    assessments: [monday-queue, user-guide]
  - id: computers
    title: Computers and software
    requires: [desk]
    concepts: [hardware, operating-systems, maintenance]
    assessments: [laptop-clinic, inspect-device]
  - id: connections
    title: Networks and the cloud
    requires: [desk]
    concepts: [networks, addresses, cloud]
    assessments: [no-connection, map-network]
  - id: security
    title: Security and recovery
    requires: [connections]
    concepts: [data-protection/passwords, data-protection/phishing, accounts, backups]
    assessments: [urgent-reset, backup-plan]
