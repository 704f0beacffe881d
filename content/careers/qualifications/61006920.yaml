number: 610/0692/0
title: T Level Technical Qualification in Maintenance, Installation and Repair for Engineering and Manufacturing (Level 3)
body: City & Guilds Limited
level: "3"
sector: 4
