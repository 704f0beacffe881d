number: 610/2933/6
title: T Level Technical Qualification in Agriculture Land Management and Production (Level 3)
body: City & Guilds Limited
level: "3"
sector: 3
