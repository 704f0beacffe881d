number: 610/0066/3
title: City & Guilds Level 3 Diploma in Light Vehicle Maintenance and Repair Principles
body: City & Guilds Limited
level: "3"
sector: 4
