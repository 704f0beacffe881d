number: 610/0065/2
title: City & Guilds Level 2 Diploma in Light Vehicle Maintenance and Repair Principles
body: City & Guilds Limited
level: "2"
sector: 4
