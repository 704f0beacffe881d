number: 600/0660/2
title: City & Guilds Level 2 Certificate in Cycle Mechanics
body: City & Guilds Limited
level: "2"
sector: 4
