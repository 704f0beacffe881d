title: An introduction to knowledge statements 1 to 23 of the Information communications technician standard (ST0973)
statements:
  - number: 'K1'
    says: Ways to back up and store data.
    taughtIn: [backups]
    assessedBy: [backups.s1, backups.s2, backup-plan]
  - number: 'K2'
    says: Reading and using technical guides.
    taughtIn: [service-desk]
    assessedBy: [service-desk.z4, user-guide]
  - number: 'K3'
    says: Diagnosing a fault and finding its root cause.
    taughtIn: [troubleshooting]
    assessedBy: [troubleshooting.s4, troubleshooting.s6, monday-queue]
  - number: 'K4'
    says: Network addresses, and binary.
    taughtIn: [addresses]
    assessedBy: [addresses.s2, addresses.s3, map-network]
  - number: 'K5'
    says: What cloud services are.
    taughtIn: [cloud]
    assessedBy: [cloud.s2, cloud.s3]
  - number: 'K6'
    says: Virtual networks.
    taughtIn: [cloud]
    assessedBy: [cloud.q5, cloud.s1]
  - number: 'K7'
    says: Supporting people of different cultures and needs.
    taughtIn: [helping-users]
    assessedBy: [helping-users.z4, helping-users.s4]
  - number: 'K8'
    says: Choosing words for technical and other listeners.
    taughtIn: [helping-users]
    assessedBy: [helping-users.s3, user-guide]
  - number: 'K9'
    says: Maintenance that prevents faults.
    taughtIn: [maintenance]
    assessedBy: [maintenance.q1, maintenance.s3]
  - number: 'K10'
    says: Security through people, products and processes.
    taughtIn: [accounts, data-protection/passwords, data-protection/phishing]
    assessedBy: [accounts.s1, accounts.s6, urgent-reset]
  - number: 'K11'
    says: The parts of a physical network.
    taughtIn: [networks]
    assessedBy: [networks.q1, networks.s2]
  - number: 'K12'
    says: Recording work in tickets.
    taughtIn: [service-desk]
    assessedBy: [service-desk.s2, service-desk.s3, monday-queue]
  - number: 'K13'
    says: The law on electrical waste.
    taughtIn: [maintenance]
    assessedBy: [maintenance.s4, laptop-clinic]
  - number: 'K14'
    says: Operating systems, hardware and devices.
    taughtIn: [hardware, operating-systems]
    assessedBy: [hardware.s1, operating-systems.z1, inspect-device]
  - number: 'K15'
    says: Remote working, and managing mobile devices securely.
    taughtIn: [cloud, helping-users]
    assessedBy: [cloud.s5, helping-users.s5, no-connection]
  - number: 'K16'
    says: Printers and other peripherals.
    taughtIn: [hardware]
    assessedBy: [hardware.s5, hardware.s6]
  - number: 'K17'
    says: Virtual machines.
    taughtIn: [cloud]
    assessedBy: [cloud.q4, cloud.z4]
  - number: 'K18'
    says: Disaster recovery, and your part in it.
    taughtIn: [backups]
    assessedBy: [backups.s5, backups.s6, urgent-reset]
  - number: 'K19'
    says: Test plans.
    taughtIn: [maintenance]
    assessedBy: [maintenance.q4, maintenance.s5]
  - number: 'K20'
    says: Asset registers.
    taughtIn: [maintenance]
    assessedBy: [maintenance.q5, maintenance.z3, inspect-device]
  - number: 'K21'
    says: Updates and upgrades.
    taughtIn: [maintenance]
    assessedBy: [maintenance.q3, maintenance.s2]
  - number: 'K22'
    says: Logs and system tools.
    taughtIn: [operating-systems]
    assessedBy: [operating-systems.s1, operating-systems.s3]
  - number: 'K23'
    says: Wired and wireless networks.
    taughtIn: [networks]
    assessedBy: [networks.s4, networks.s5, map-network]
