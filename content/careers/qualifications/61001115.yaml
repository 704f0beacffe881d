number: 610/0111/5
title: T Level Technical Qualification in Management and Administration (Level 3)
body: City & Guilds Limited
level: "3"
sector: 15
