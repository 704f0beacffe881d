number: 600/6036/0
title: City & Guilds Level 2 Diploma In Refrigeration, Air Conditioning and Heat Pump Systems
body: City & Guilds Limited
level: "2"
sector: 5
