number: 610/0971/4
title: T Level Technical Qualification in Engineering, Manufacturing, Processing and Control (Level 3)
body: City & Guilds Limited
level: "3"
sector: 4
