number: 610/4158/0
title: T Level Technical Qualification in Animal Care and Management (Level 3)
body: City & Guilds Limited
level: "3"
sector: 3
